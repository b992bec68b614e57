// How a driver's day stands: the `drivers` of `GET /estimates`.
import { isOpen } from '../tasks/statuses.js';
import { SILENCE_LABELS } from './freshness.js';
import { formatSpan } from './wording.js';

// An estimate is no better than this.
const ON_TIME_WITHIN_MINUTES = 5;

/** The statuses of a stop that the driver has been to. */
export const VISITED_STATUSES = ['completed', 'failed'];

/** `done` includes those that `failed`. A rejected or expired task is no stop. */
export function countStops(tasks) {
  const done = tasks.filter(({ status }) => VISITED_STATUSES.includes(status));
  const failed = done.filter(({ status }) => status === 'failed').length;
  return { done: done.length, failed, total: done.length + tasks.filter(isOpen).length };
}

export const isBehind = ({ behindMinutes }) => behindMinutes >= ON_TIME_WITHIN_MINUTES;

const uncapitalised = (text) => text[0].toLowerCase() + text.slice(1);

function describeDelay(minutes) {
  if (Math.abs(minutes) < ON_TIME_WITHIN_MINUTES) return 'on time';
  return `${formatSpan(Math.abs(minutes) * 60_000)} ${minutes > 0 ? 'behind' : 'ahead'}`;
}

/** "6 of 11 done, 12 min behind, finishing about 16:40". It needs only `done` and `total`. */
export function describeProgress(progress, formatTime) {
  const { done, total, failed, behindMinutes, finishAt, silence, positionAt } = progress;
  if (total === 0) return 'No stops';
  const count = `${done} of ${total} done`;
  if (done === total) return failed ? `${count}, ${failed} failed` : count;
  if (silence && positionAt) return `${count}, no position since ${formatTime(positionAt)}`;
  if (silence) return `${count}, ${uncapitalised(SILENCE_LABELS[silence])}`;
  return [
    count,
    typeof behindMinutes === 'number' && describeDelay(behindMinutes),
    finishAt && `finishing about ${formatTime(finishAt)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "6/11 +12 min", where there is no room for more. */
export function describeBriefly(progress) {
  const count = `${progress.done}/${progress.total}`;
  if (isBehind(progress)) return `${count} +${formatSpan(progress.behindMinutes * 60_000)}`;
  return progress.silence && !progress.finishAt ? `${count} no ETA` : count;
}
