import Button from '../../../components/ui/Button';
import { countWords } from '../../../components/ui/words';
import { clearTicks } from '../../../stores/board';
import { idsToAppend, notYetIn, roundsHolding } from './joiningStops';
import useRoundActions from './useRoundActions';

export const needsFooter = (round, board) =>
  round.state === 'draft' || notYetIn(round, board.ticked).length > 0;

/** What comes next for a round: taking in the ticked tasks, and being sent. */
export default function RoundFooter({ round, board, ...button }) {
  const actions = useRoundActions();
  const joining = notYetIn(round, board.ticked);

  async function addTicked() {
    if (await actions.addStops(round, idsToAppend(round, joining), roundsHolding(joining, board.rounds)))
      clearTicks();
  }

  return (
    <>
      {joining.length > 0 && (
        <Button
          {...button}
          variant="secondary"
          icon="add"
          title={`Add ${countWords(joining.length, 'ticked task')}`}
          onPress={addTicked}
        />
      )}
      {round.state === 'draft' && (
        <Button
          {...button}
          icon="paper-plane"
          title={`Send to ${round.driverName}`}
          disabled={round.stops.every(({ skip }) => skip)}
          loading={actions.isPending}
          onPress={() => actions.send(round)}
        />
      )}
    </>
  );
}
