import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { textGrowth } from '../../constants/theme';

const Growth = createContext(undefined);

/** The most that text may grow here, if there is a limit. */
export const usePinnedGrowth = () => useContext(Growth);

/** Lifts the limit for what scrolls by itself, such as a dialog that a pinned part opens. */
export const Unpinned = ({ children }) => <Growth value={undefined}>{children}</Growth>;

/** A View that stays put while the page scrolls. Its text grows only so far, or it would leave the page no room. */
export default function Pinned({ as: Frame = View, ...frame }) {
  return (
    <Growth value={textGrowth.pinned}>
      <Frame {...frame} />
    </Growth>
  );
}
