import { shiftsOf } from '../../domain/tracking/shift.js';
import { fixesBetween } from './fixes.js';
import { phoneEventsBetween } from './phones.js';
import { periodsBetween } from './shifts.js';

/** A log but for its fixes. */
export const readLogContext = async (db, userId, from, to) => ({
  shifts: shiftsOf(await periodsBetween(db, userId, from, to)),
  phoneEvents: await phoneEventsBetween(db, userId, from, to),
});

/** A driver's log, as domain/tracking/log.js describes it, both ends included. */
export const readLog = async (db, userId, from, to) => ({
  fixes: await fixesBetween(db, userId, from, to),
  ...(await readLogContext(db, userId, from, to)),
});
