import { countWords } from '../../components/ui/words';
import { useRoundEditor } from '../../services/roundEditor.service';
import { useRounds } from '../../services/rounds.service';
import { showToast } from '../../stores/toasts';
import { noteSkipped } from '../rounds/builder/skippedStops';
import useBoardDay, { boundsOf } from '../tracking/board/useBoardDay';

/** The action that sends the draft rounds which a driver column has filled, while there are any. */
export default function useSendRounds({ state, roundIds }) {
  const editor = useRoundEditor();
  const { from } = boundsOf(useBoardDay().today);
  const enabled = state === 'committed' && roundIds.length > 0;
  const rounds = useRounds({ from }, { enabled }).data ?? [];
  const drafts = rounds.filter(
    (round) => enabled && round.state === 'draft' && round.stops.length > 0 && roundIds.includes(round.id),
  );
  if (drafts.length === 0) return null;

  const named = countWords(drafts.length, 'round');
  // After a failure, another try goes on from that round.
  const sent = [];
  async function run() {
    for (const round of drafts.slice(sent.length)) sent.push(noteSkipped(await editor.send(round)));
    const left = sent.flatMap(({ skipped }) => skipped).length;
    if (left === 0) showToast(`${named} sent`, { tone: 'success' });
    else
      showToast(`${named} sent, without ${countWords(left, 'stop')}. Each round says why.`, {
        tone: 'warning',
      });
  }
  return {
    title: `Send ${named}`,
    icon: 'paper-plane-outline',
    question: {
      tone: 'info',
      title: `Send ${countWords(drafts.flatMap(({ stops }) => stops).length, 'stop')} to their drivers?`,
      message: 'Each round goes as it stands on the board. Imported stops are in the order of the file.',
    },
    run,
  };
}
