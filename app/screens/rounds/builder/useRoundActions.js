import { openTaskIds, withStopsAt } from '../../../../domain/rounds/stops.js';
import { countWords } from '../../../components/ui/words';
import { useRoundEditor } from '../../../services/roundEditor.service';
import { useRoundEdits } from '../../../stores/roundEdits';
import { showToast } from '../../../stores/toasts';
import { gainWords, missedWords, summaryOf, titleOf } from './roundWords';
import { noteSkipped } from './skippedStops';
import useOpenRound from './useOpenRound';

// On the timeline, a task outside a round is its own stop.
const taskOf = (stop) => stop.task ?? stop;

function positionBefore(round, taskId, beforeId) {
  const others = openTaskIds(round).filter((id) => id !== taskId);
  return others.includes(beforeId) ? others.indexOf(beforeId) : others.length;
}

/** The round that a stop went to is not the one on show, so its new totals are said. */
export function announceMove(stop, to, { round, skipped }) {
  if (skipped.length > 0)
    return showToast(skipped[0].message, { tone: 'warning', title: `“${stop.title}” was not moved` });
  const missed = missedWords(round);
  showToast([summaryOf(round), missed].filter(Boolean).join(' · '), {
    tone: missed ? 'warning' : 'success',
    title: `“${stop.title}” is in ${titleOf(to)}`,
  });
}

/** Changes that take one gesture. Each resolves to its result, or says why it failed and resolves to nothing. */
export default function useRoundActions() {
  const editor = useRoundEditor();
  const openRound = useOpenRound();

  async function attempt(change) {
    // Until the last change is answered, the version to build on is not known.
    if (useRoundEdits.getState().pending > 0) return undefined;
    return change().then(noteSkipped, (error) => void showToast(error.message, { tone: 'danger' }));
  }

  const placeStop = (round, stop, position) =>
    attempt(() => editor.change(round, { taskIds: withStopsAt(round, [stop.id], position) }));

  return {
    isPending: editor.isPending,
    canUndo: editor.canUndo,
    takePlaceOf: (stop, other) => placeStop(stop.round, stop, openTaskIds(stop.round).indexOf(other.id)),
    createWith: (stop, fields) =>
      attempt(() => editor.create({ ...fields, taskIds: [stop.id] }, { dragged: taskOf(stop) })),
    discard: (round) => attempt(() => editor.discard(round)),
    removeStop: (round, stop, options) => attempt(() => editor.removeStops(round, [stop.id], options)),
    addStops: (round, taskIds, from) => attempt(() => editor.addStops(round, taskIds, { from })),

    /** Puts a stop before the one with `beforeId`, or last, unless its round has changed since it was picked up. */
    async moveStop(stop, to, beforeId) {
      const from = stop.round;
      if (beforeId === stop.id) return undefined;
      if (from?.id === to.id) return placeStop(from, stop, positionBefore(from, stop.id, beforeId));
      const position = positionBefore(to, stop.id, beforeId);
      const result = await attempt(() =>
        editor.addStops(to, [stop.id], { position, from, dragged: taskOf(stop) }),
      );
      if (result) announceMove(stop, to, result);
      return result;
    },

    async putInBestOrder(round) {
      const best = (await attempt(() => editor.putInBestOrder(round)))?.best;
      if (best?.isBetter) showToast(gainWords(best), { tone: 'success', title: 'Stops reordered' });
      else if (best) showToast('No better order was found.');
    },

    async send(round) {
      const count = (await attempt(() => editor.send(round)))?.round.stops.length;
      if (count > 0)
        showToast(`${countWords(count, 'stop')} sent to ${round.driverName}.`, { tone: 'success' });
    },

    /** What is undone may be in another round than the one on show, which then gives way to it. */
    async undo(shownId) {
      const last = useRoundEdits.getState().undos.at(-1);
      const result = last && (await attempt(editor.undo));
      if (result?.round && !last.rounds.some(({ id }) => id === shownId)) openRound(result.round.id);
    },
  };
}
