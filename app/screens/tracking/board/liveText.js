import { isOnSite } from '../../../../domain/tracking/arrival.js';
import { estimateArrival, punctuality } from '../../../../domain/tracking/eta.js';
import { SILENCE_LABELS, isStale, silenceReason } from '../../../../domain/tracking/freshness.js';
import { isActive, isOpen } from '../../../../domain/tasks/statuses.js';
import { formatClock } from '../../../components/tasks/formatting';
import { momentWords } from '../../../components/ui/words';

const MINUTE_MS = 60_000;

/** "45 s", "12 min", "3 h 5 min", "2 d" */
export function formatSpan(ms) {
  const minutes = Math.floor(ms / MINUTE_MS);
  if (minutes < 1) return `${Math.max(0, Math.floor(ms / 1000))} s`;
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  return `${Math.floor(minutes / (24 * 60))} d`;
}

export const formatAge = (time, now) => `${formatSpan(now - Date.parse(time))} ago`;

const line = (tone, icon, text) => ({ tone, icon, text });

function whereabouts(task, row, now) {
  if (!task.seenAt && !isActive(task)) return line('neutral', 'eye-off-outline', 'Not yet seen');
  if (!isActive(task)) return line('neutral', 'eye-outline', `Seen ${momentWords(task.seenAt)}`);
  if (isOnSite(task, row))
    return line('success', 'location-outline', `On site since ${formatClock(task.arrivedAt)}`);
  if (task.arrivedAt)
    return line('neutral', 'location-outline', `Arrived ${formatClock(task.arrivedAt)}, since left`);
  const estimate = estimateArrival(task, row, now);
  if (estimate) return line('neutral', 'time-outline', `ETA about ${formatClock(estimate.at)}`);
  const silence = task.approximate ? 'Approximate address' : row && SILENCE_LABELS[silenceReason(row, now)];
  return silence ? line('neutral', 'help-circle-outline', `No ETA · ${silence}`) : null;
}

function warning(task, row, now) {
  const verdict = punctuality(task, row, now);
  if (verdict === 'at_risk') return line('warning', 'warning-outline', 'At risk');
  return verdict && line('danger', 'alarm-outline', `Late${lateBy(now - Date.parse(task.windowEnd))}`);
}

const lateBy = (ms) => (ms < MINUTE_MS ? '' : ` by ${formatSpan(ms)}`);

/** How an open task is going, as up to two `{tone, icon, text}`, the warning first. */
export const taskOutlook = (task, row, now) =>
  isOpen(task) ? [warning(task, row, now), whereabouts(task, row, now)].filter(Boolean) : [];

/** How far a driver's position can be trusted: its `age`, and the `trouble` behind a missing or stale one. */
export function driverSignal(row, now) {
  if (!row) return { tone: 'neutral', age: null, trouble: null };
  const reason = silenceReason(row, now);
  const trouble = [isStale(row, now) && 'Stale', SILENCE_LABELS[reason]].filter(Boolean).join(' · ');
  return {
    tone: reason ? (reason === 'sharing_off' ? 'warning' : 'danger') : 'success',
    age: row.at ? formatAge(row.at, now) : null,
    trouble: trouble || null,
  };
}
