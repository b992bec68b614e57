import { isActive, isOpen } from '../tasks/statuses.js';
import { presence } from './arrival.js';
import { silenceReason } from './freshness.js';

export const isReporting = (row, nowMs) => Boolean(row) && !silenceReason(row, nowMs);

export const isUnseenSinceSent = (task, row) => !row?.at || row.at < task.sentAt;

/**
 * Whether a task can have an ETA, given its driver's position row. Not on site, nor where it would be a guess.
 * A round's stop also has one before it is accepted, and before its driver first reports.
 */
export function canEstimate(task, row, nowMs) {
  if (task.approximate) return false;
  const waitsInRound = Boolean(task.roundId) && isOpen(task) && !task.startedAt;
  if (!isReporting(row, nowMs)) return waitsInRound && isUnseenSinceSent(task, row);
  return (waitsInRound || isActive(task)) && presence(task, row, nowMs) !== 'on_site';
}
