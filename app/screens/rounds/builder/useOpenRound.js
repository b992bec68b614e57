import useIsWide from '../../../components/ui/useIsWide';
import { goTo } from '../../../services/navigation.service';
import { selectRound } from '../../../stores/board';

const inPanel = (roundId) => selectRound(roundId, 'list');
const onScreen = (roundId) => goTo('Round', { roundId });

/** Gives a function that shows a round: in the board's panel at a desk, and as a screen on a phone. */
export default function useOpenRound() {
  return useIsWide() ? inPanel : onScreen;
}
