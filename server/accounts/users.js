import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { toIso } from '../clock.js';
import { isUniqueViolation } from '../db/failures.js';
import { newId } from '../db/ids.js';
import { locked, prepared } from '../db/queries.js';
import { announce } from '../realtime/hub.js';

export const toUser = (row) => ({
  id: row.id,
  orgId: row.orgId,
  role: row.role,
  displayName: row.displayName,
  email: row.email,
  phone: row.phone,
  groupIds: JSON.parse(row.groupIds),
  vehicleId: row.vehicleId,
  pushEnabled: Boolean(row.pushEnabled),
  sharingLocation: Boolean(row.sharingLocation),
  pausedFor: row.pausedFor,
  active: Boolean(row.active),
  invited: row.passwordHash === null,
  lastContactAt: toIso(row.lastContactAt),
});

export const duplicate = (field, sentence) =>
  new Refusal('duplicate', sentence, { fields: { [field]: sentence } });

/** Turns a unique index's refusal into the API's, with a sentence for the field. */
export const asDuplicate = (field, sentence) => (error) => {
  throw isUniqueViolation(error) ? duplicate(field, sentence) : error;
};

export const duplicateEmail = asDuplicate('email', 'Someone already uses this e-mail address.');

/** Drivers do not read these lists, so only dispatchers hear that they changed. */
const DISPATCHERS_ONLY = ['users', 'forms'];
const readersOf = (kind) => (DISPATCHERS_ONLY.includes(kind) ? 'dispatchers' : 'everyone');

export const announceDirectory = (trx, orgId, kind) =>
  announce(trx, { orgId, [readersOf(kind)]: true }, 'directory.changed', { kind });

const lockedUser = prepared((db, $) =>
  locked(db, db.selectFrom('users').selectAll().where('id', '=', $.id).where('orgId', '=', $.orgId)),
);

/** The row of one of the organisation's users, locked until the commit, or undefined. */
export const lockUser = async (trx, orgId, id) => (await lockedUser(trx, { id, orgId })).rows[0];

/** As `lockUser`, for someone who is to be given work. Anyone else is refused as a bad `field`. */
export async function lockActiveDriver(trx, orgId, id, field) {
  const row = await lockUser(trx, orgId, id);
  if (row?.role !== 'driver' || !row.active) throw fieldRefusal(field, 'Choose one of your active drivers.');
  return row;
}

export async function insertUser(trx, { groupIds = [], ...fields }, now) {
  const row = await trx
    .insertInto('users')
    .values({
      ...fields,
      id: newId(),
      groupIds: JSON.stringify(groupIds),
      pushEnabled: 1,
      active: 1,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirst()
    .catch(duplicateEmail);
  announceDirectory(trx, row.orgId, 'users');
  return toUser(row);
}

function toColumn(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** Every change to a user goes through here, so that sign-ins and sockets follow it at once. */
export async function updateUser(trx, id, changes, atMs) {
  const columns = Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, toColumn(value)]));
  const row = await trx
    .updateTable('users')
    .set((eb) => ({ active: eb.ref('active'), ...columns }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  const user = toUser(row);
  trx.publish('user.changed', { user, at: toIso(atMs) });
  return user;
}

/** Opens or closes the user's period of sharing at `atMs`, held between their last such change and now. */
export async function recordSharing(trx, userRow, sharing, atMs, now) {
  if (Boolean(userRow.sharingLocation) === sharing) return now;
  const last = await trx
    .selectFrom('sharing_periods')
    .selectAll()
    .where('userId', '=', userRow.id)
    .where('startedAt', '<=', now)
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const at = Math.min(Math.max(atMs, last?.endedAt ?? last?.startedAt ?? userRow.createdAt), now);
  const change = sharing
    ? trx.insertInto('sharing_periods').values({ id: newId(), userId: userRow.id, startedAt: at })
    : trx
        .updateTable('sharing_periods')
        .set({ endedAt: at })
        .where('userId', '=', userRow.id)
        .where('endedAt', 'is', null);
  await change.execute();
  return at;
}
