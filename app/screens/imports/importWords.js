import { parseISO } from 'date-fns/parseISO';
import { ROW_STATE_LABELS } from '../../../domain/imports/fields.js';
import { formatDay } from '../../components/tasks/formatting';
import { countWords } from '../../components/ui/words';
import { tones } from '../../constants/theme';

const standing = (label, tone) => ({ label, tone, look: tones[tone] });

/** Where a row can stand, with what needs the dispatcher first. */
export const STANDINGS = {
  error: standing(ROW_STATE_LABELS.error, 'danger'),
  check: standing(ROW_STATE_LABELS.check, 'warning'),
  leftAlone: standing('Left alone', 'neutral'),
  ready: standing(ROW_STATE_LABELS.ready, 'success'),
  imported: standing('Imported', 'info'),
  skipped: standing(ROW_STATE_LABELS.skipped, 'neutral'),
};

export function standingOf({ state, committed, outcome }) {
  if (state === 'ready' && outcome === 'leftAlone') return STANDINGS.leftAlone;
  return committed ? STANDINGS.imported : STANDINGS[state];
}

export const STAGE_WORDS = {
  reading: 'Reading the orders and finding their addresses',
  committing: 'Making the tasks',
  undoing: 'Withdrawing the tasks',
};

export const dayWords = (day) => formatDay(parseISO(day)).replace(/^\D+$/, (near) => near.toLowerCase());

export const rowName = ({ line, task }) => task?.title ?? `Line ${line}`;

/** What importing the row does, where that is not simply a new task. */
export function outcomeWords({ outcome, committed }) {
  if (outcome === 'updated') return committed ? 'It updated its task.' : 'It updates a task that exists.';
  return outcome === 'unchanged' ? 'Its task exists, and nothing has changed.' : null;
}

export const reasonsOf = (row) =>
  [
    row.confirmed && 'Confirmed.',
    ...row.problems.map(({ message }) => message),
    outcomeWords(row),
    ...row.notes,
  ]
    .filter(Boolean)
    .join(' ');

const listed = (...parts) => parts.filter(Boolean).join(', ');

/** "140 new tasks, 3 updated", of an Import or of what it `expected`. */
export const tallyWords = ({ created, updated, unchanged, leftAlone }) =>
  listed(
    created && countWords(created, 'new task'),
    updated && `${updated} updated`,
    unchanged > leftAlone && `${unchanged - leftAlone} unchanged`,
    leftAlone && `${leftAlone} already accepted and left alone`,
  );

export const countLeft = ({ counts }) => counts.check + counts.error;

export const leftWords = ({ counts, waiting }) =>
  listed(
    counts.error && `${counts.error} wrong`,
    counts.check && `${counts.check} to check`,
    waiting && `${waiting} ready to import`,
  );

export const undoneWords = ({ withdrawn, kept }) =>
  listed(`${countWords(withdrawn, 'task')} withdrawn`, kept && `${kept} already accepted and kept`);
