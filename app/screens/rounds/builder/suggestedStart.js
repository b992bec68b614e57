import { setHours } from 'date-fns/setHours';
import { isOpenStop } from '../../../../domain/rounds/stops.js';
import { serverNow } from '../../../sync/core/clock';

const USUAL_HOUR = 8;
const STEP_MS = 5 * 60_000;

/** When a new round could leave: once its first window is open, the driver's other rounds are over, and now is past. */
export function suggestedStart({ day, rounds }, tasks, driverId) {
  const firstOpening = Math.min(...tasks.map(({ windowStart }) => Date.parse(windowStart)));
  // A window that opens with the day, or before it, says nothing of when work begins.
  const opening =
    firstOpening > Date.parse(day.from) || day.isToday ? firstOpening : setHours(day.from, USUAL_HOUR);
  const busyUntil = rounds
    .filter((round) => round.driverId === driverId && round.stops.some(isOpenStop))
    .map(({ endAt }) => Date.parse(endAt));
  const now = Math.floor(serverNow() / 60_000) * 60_000;
  return new Date(Math.max(now, Math.ceil(Math.max(opening, ...busyUntil) / STEP_MS) * STEP_MS));
}
