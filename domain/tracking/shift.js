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
