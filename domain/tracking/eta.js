import { isActive } from '../tasks/statuses.js';
import { presence } from './arrival.js';
import { silenceReason } from './freshness.js';

export const isReporting = (row, nowMs) => Boolean(row) && !silenceReason(row, nowMs);

/**
 * Whether a task can have an ETA, given its driver's position row. Not on site, nor where it would be a guess.
 * A round's stop has one before it is accepted, when there may be no row.
 */
export function canEstimate(task, row, nowMs) {
  if (task.approximate) return false;
  if (task.status === 'assigned' && task.roundId) return !row || isReporting(row, nowMs);
  return isActive(task) && isReporting(row, nowMs) && presence(task, row, nowMs) !== 'on_site';
}
