import { crc32 } from 'node:zlib';
import { bulkInsert } from '../db/bulk.js';
import { prepared } from '../db/queries.js';

/** What stands for a sign-in in every stored fix: 4 bytes in place of its id's 36, and never 0. */
export const phoneOf = (signInId) => (crc32(signInId) >>> 3) + 1;

const insert = bulkInsert('phone_events', ['userId', 'at', 'type', 'phone'], (conflict) =>
  conflict.doNothing(),
);

export const savePhoneEvent = (trx, userId, { at, type, phone }) => insert(trx, [userId, at, type, phone]);

const eventsOf = (db, $) =>
  db
    .selectFrom('phone_events')
    .select(['at', 'type', 'phone'])
    .where('userId', '=', $.userId)
    .where('at', '<=', $.to);

const selectLastClaim = prepared((db, $) =>
  eventsOf(db, $).where('type', '=', 'claim').orderBy('at', 'desc').orderBy('phone', 'desc').limit(1),
);
const selectEvents = prepared((db, $) =>
  eventsOf(db, $).where('at', '>=', $.from).orderBy('at').orderBy('type').orderBy('phone'),
);

/** The claim in force at that moment, or undefined. */
export const claimAt = async (db, userId, at) => (await selectLastClaim(db, { userId, to: at })).rows[0];

/** A driver's phone events over a time, from the claim in force at its start. */
export async function phoneEventsBetween(db, userId, from, to) {
  const claim = await claimAt(db, userId, from);
  return (await selectEvents(db, { userId, from: claim?.at ?? from, to })).rows;
}
