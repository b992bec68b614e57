import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { textGrowth } from '../constants/theme';

const Growth = createContext(undefined);

/** The most that text may grow here, if there is a limit. */
export const usePinnedGrowth = () => useContext(Growth);

/** For a dialog or sheet, which is a page of its own even when a pinned part opens it. */
export const Unpinned = ({ children }) => <Growth value={undefined}>{children}</Growth>;

/** A View that stays put while the page scrolls. Its text grows only so far, or it would leave the page no room. */
export default function Pinned({ as: Frame = View, ...frame }) {
  return (
    <Growth value={textGrowth.pinned}>
      <Frame {...frame} />
    </Growth>
  );
}
