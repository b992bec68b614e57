import { formatSpan } from '../../../../domain/tracking/wording.js';
import { formatClock, formatDistance } from '../../../components/tasks/formatting';
import { countWords } from '../../../components/ui/words';

export const minutesWords = (minutes) => (minutes < 0.5 ? '0 min' : formatSpan(Math.round(minutes) * 60_000));

export const hoursOf = ({ startAt, endAt }) => `${formatClock(startAt)}–${formatClock(endAt)}`;

export const titleOf = ({ driverName, state }) => `${driverName}’s ${state === 'draft' ? 'draft' : 'round'}`;

/** "08:00–12:40 · 15 stops · 42.3 km" */
export const summaryOf = (round) =>
  [hoursOf(round), countWords(round.stops.length, 'stop'), formatDistance(round.distanceKm)].join(' · ');

export const missedWords = ({ missedWindows }) =>
  missedWindows ? `${countWords(missedWindows, 'window')} missed` : null;

/** What Best order has won: "2 more windows met. 4 min more driving." */
export function gainWords({ savedMinutes, missedWindows, missedBefore }) {
  const minutes = Math.abs(savedMinutes);
  const driving = `${minutes < 1 ? 'Under 1 min' : minutesWords(minutes)} ${savedMinutes < 0 ? 'more' : 'less'} driving.`;
  const met = missedBefore - missedWindows;
  return met > 0 ? `${countWords(met, 'more window')} met. ${driving}` : driving;
}

export const overloadWords = (load, capacity) =>
  capacity != null && load > capacity ? `A load of ${load} is over the vehicle’s ${capacity}` : null;
