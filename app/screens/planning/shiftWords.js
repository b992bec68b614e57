import { formatClock } from '../../components/tasks/formatting';

export const hasNoTimeLeft = ({ freeAt, endAt }) => Boolean(freeAt) && freeAt >= endAt;

/** What to know before a driver is given a round, if anything. */
export function noteOn(shift) {
  if (hasNoTimeLeft(shift)) return 'No time left';
  if (shift.invited) return 'Only invited';
  return shift.freeAt > shift.startAt ? `From ${formatClock(shift.freeAt)}` : null;
}

export const capacityOf = ({ capacity, vehicle }) => capacity ?? vehicle?.capacity ?? null;
