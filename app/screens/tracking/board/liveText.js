import { presence } from '../../../../domain/tracking/arrival.js';
import { canEstimate } from '../../../../domain/tracking/eta.js';
import { SILENCE_LABELS, isStale, silenceReason } from '../../../../domain/tracking/freshness.js';
import { lateByMs, riskOf } from '../../../../domain/tracking/punctuality.js';
import { describePunctuality, formatSpan } from '../../../../domain/tracking/wording.js';
import { isActive, isOpen } from '../../../../domain/tasks/statuses.js';
import { momentWords } from '../../../components/ui/words';

export const formatAge = (time, now) => `${formatSpan(now - Date.parse(time))} ago`;

const line = (tone, icon, text) => ({ tone, icon, text });

const ARRIVAL_LINES = {
  on_site: (time) => line('success', 'location-outline', `On site since ${time}`),
  left: (time) => line('neutral', 'location-outline', `Arrived ${time}, since left`),
  unknown: (time) => line('neutral', 'location-outline', `Arrived ${time}, no position since`),
};

function whereabouts(task, row, now, eta) {
  if (!task.seenAt && !isActive(task)) return line('neutral', 'eye-off-outline', 'Not yet seen');
  if (!isActive(task)) return line('neutral', 'eye-outline', `Seen ${momentWords(task.seenAt)}`);
  if (task.arrivedAt) return ARRIVAL_LINES[presence(task, row, now)](momentWords(task.arrivedAt));
  if (eta && canEstimate(task, row, now))
    return line('neutral', 'time-outline', `ETA about ${momentWords(eta)}`);
  // The warning beside it gives the reason.
  if (riskOf(task, row, now, eta)) return null;
  const silence = task.approximate ? 'Approximate address' : row && SILENCE_LABELS[silenceReason(row, now)];
  return silence ? line('neutral', 'help-circle-outline', `No ETA · ${silence}`) : null;
}

const RISK_LABELS = { ...SILENCE_LABELS, not_accepted: 'Not accepted' };

/** That a task is late or at risk, as a `{tone, icon, text}`; or null. A finished task needs no `row` or `now`. */
export function taskWarning(task, row, now, eta) {
  const lateMs = lateByMs(task, now);
  if (lateMs > 0) return line('danger', 'alarm-outline', describePunctuality(lateMs));
  const risk = riskOf(task, row, now, eta);
  return (
    risk && line('warning', 'warning-outline', ['At risk', RISK_LABELS[risk]].filter(Boolean).join(' · '))
  );
}

/** How a task is going, as up to two `{tone, icon, text}`, the warning first. */
export const taskOutlook = (task, row, now, eta) =>
  [taskWarning(task, row, now, eta), isOpen(task) && whereabouts(task, row, now, eta)].filter(Boolean);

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
