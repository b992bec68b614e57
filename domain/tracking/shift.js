import { holdsTask } from '../accounts/access.js';
import { isActive } from '../tasks/statuses.js';

/** Whether one of `periods` holds the moment. A period is `{from, to}` in epoch ms, open while `to` is null. */
export const covers = (periods, at) => periods.some(({ from, to }) => from <= at && at <= (to ?? Infinity));

/**
 * Whether a driver is on shift: sharing is on, and they are working on a task.
 * Without a moment, only the periods that are still open count.
 */
export const isOnShift = ({ sharing, working }, at = Infinity) => covers(sharing, at) && covers(working, at);

/** A driver's open periods for `isOnShift`, from their settings and tasks as they are now. */
export const openPeriods = (driver, tasks, sharingSince = 0) => ({
  sharing: driver.sharingLocation ? [{ from: sharingSince, to: null }] : [],
  working: tasks
    .filter((task) => isActive(task) && holdsTask(driver, task))
    .map((task) => ({ from: Date.parse(task.acceptedAt), to: null })),
});

/** The shifts that periods of sharing and of work make: in order, apart, and open while `to` is Infinity. */
export function shiftsOf({ sharing, working }) {
  const overlap = (a, b) => ({
    from: Math.max(a.from, b.from),
    to: Math.min(a.to ?? Infinity, b.to ?? Infinity),
  });
  const overlaps = sharing
    .flatMap((shared) => working.map((worked) => overlap(shared, worked)))
    .filter(({ from, to }) => from <= to)
    .sort((a, b) => a.from - b.from);
  const shifts = [];
  for (const period of overlaps) {
    const last = shifts.at(-1);
    if (period.from <= last?.to) last.to = Math.max(last.to, period.to);
    else shifts.push(period);
  }
  return shifts;
}

/** What lies between two times of some shifts. */
export const partsWithin = (shifts, start, end) =>
  shifts
    .map(({ from, to }) => ({ from: Math.max(from, start), to: Math.min(to, end) }))
    .filter(({ from, to }) => from < to);
