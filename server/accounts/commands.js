import { isDispatcher } from '../../domain/accounts/access.js';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { toMs } from '../clock.js';
import { locked } from '../db/queries.js';
import { findVehicle } from '../fleet/queries.js';
import { assertInUse, lockForm } from '../forms/queries.js';
import { found } from '../http/errors.js';
import { attachMedia } from '../media/attachments.js';
import { skipEarlierMessages } from '../messages/reads.js';
import { announce } from '../realtime/hub.js';
import { releaseTasks, reviewArrivals } from '../tasks/commands.js';
import { removal } from '../tasks/frames.js';
import { offersTo, toTask } from '../tasks/rows.js';
import { changeShift } from '../tracking/commands.js';
import { invite, invitedUser } from './invitations.js';
import { lockOrg, orgRow, toOrg } from './orgs.js';
import { endSignIns } from './signIns.js';
import {
  announceDirectory,
  duplicateEmail,
  insertUser,
  lockUser,
  recordSharing,
  toUser,
  updateUser,
} from './users.js';

async function checkedGroupIds(trx, orgId, given) {
  const ids = [...new Set(given)];
  if (ids.length === 0) return ids;
  const query = trx.selectFrom('groups').select('id').where('orgId', '=', orgId).where('id', 'in', ids);
  if ((await locked(trx, query).execute()).length < ids.length) {
    throw fieldRefusal('groupIds', 'Choose among your organisation’s groups.');
  }
  return ids;
}

async function assertAnotherAdmin(trx, { id, orgId }) {
  const query = trx
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('passwordHash', 'is not', null)
    .where('id', '!=', id);
  if ((await locked(trx, query).execute()).length === 0) {
    throw new Refusal(
      'invalid_transition',
      'This is the last admin who can sign in. Another must have joined first.',
    );
  }
}

/** Tells a driver's sockets that the offers to the groups which they are leaving are no longer theirs to see. */
async function removeOffers(trx, row, groupIds) {
  const left = toUser(row).groupIds.filter((id) => !groupIds.includes(id));
  if (left.length === 0) return;
  for (const offer of await offersTo(trx, row.orgId, left).execute())
    announce(trx, { userId: row.id }, 'task.updated', removal(toTask(offer)));
}

export async function addUser(trx, { orgId }, fields) {
  const groupIds = await checkedGroupIds(trx, orgId, fields.groupIds);
  return insertUser(trx, { ...fields, orgId, groupIds }, trx.now());
}

export async function inviteUser(trx, { orgId }, { id, publicUrl }) {
  const row = found(await lockUser(trx, orgId, id));
  if (!row.active) throw new Refusal('invalid_transition', 'Reactivate this user before inviting them.');
  return { user: toUser(row), ...(await invite(trx, id, publicUrl)) };
}

/** Spends a link on a new password, and gives its User. */
export async function acceptInvitation(trx, { inviteToken, passwordHash }) {
  const row = await invitedUser(trx, inviteToken, trx.now());
  if (!row.passwordHash && isDispatcher(row)) await skipEarlierMessages(trx, row);
  await endSignIns(trx, (all) => all.where('userId', '=', row.id));
  announceDirectory(trx, row.orgId, 'users');
  return updateUser(trx, row.id, { passwordHash, inviteHash: null }, trx.now());
}

async function changedGroupIds(trx, row, { groupIds, addGroupIds = [], removeGroupIds = [] }) {
  if (!groupIds && addGroupIds.length + removeGroupIds.length === 0) return undefined;
  const ids = [...(groupIds ?? toUser(row).groupIds), ...addGroupIds];
  return checkedGroupIds(
    trx,
    row.orgId,
    ids.filter((id) => !removeGroupIds.includes(id)),
  );
}

export async function changeUser(trx, actor, { id, addGroupIds, removeGroupIds, ...changes }) {
  const row = found(await lockUser(trx, actor.orgId, id));
  const now = trx.now();
  const loses = (role) =>
    row.active && row.role === role && (changes.active === false || (changes.role ?? role) !== role);
  const columns = { ...changes };
  const groupIds = await changedGroupIds(trx, row, {
    groupIds: changes.groupIds,
    addGroupIds,
    removeGroupIds,
  });
  const drives = (changes.role ?? row.role) === 'driver';
  if (groupIds) columns.groupIds = groupIds;
  if (groupIds && drives) await removeOffers(trx, row, groupIds);
  if (row.role === 'driver' && !drives) await skipEarlierMessages(trx, row);
  // An open link may have been sent to the wrong address.
  if (changes.email && changes.email !== row.email) columns.inviteHash = null;
  if (loses('admin')) await assertAnotherAdmin(trx, row);
  if (changes.active === false) {
    columns.inviteHash = null;
    await endSignIns(trx, (all) => all.where('userId', '=', row.id));
  }
  if (loses('driver')) {
    columns.sharingLocation = false;
    columns.pausedFor = null;
    await recordSharing(trx, row, false, now, now);
    const note = `${row.displayName} is no longer an active driver.`;
    await releaseTasks(trx, actor, { assigneeId: row.id, note });
  }
  announceDirectory(trx, row.orgId, 'users');
  return updateUser(trx, row.id, columns, now).catch(duplicateEmail);
}

/** The app may resume a pause of its own, so one that the driver made never becomes the app's. */
function pausedForAfter(row, { sharingLocation, pausedFor }) {
  if (sharingLocation === undefined) return row.pausedFor;
  if (sharingLocation || !pausedFor) return null;
  return row.sharingLocation ? pausedFor : row.pausedFor;
}

export async function changeSettings(trx, user, { at, ...changes }) {
  if (changes.vehicleId && !(await findVehicle(trx, user.orgId, changes.vehicleId))?.active) {
    throw fieldRefusal('vehicleId', 'Choose one of your organisation’s active vehicles.');
  }
  const row = await lockUser(trx, user.orgId, user.id);
  const sharing = changes.sharingLocation ?? Boolean(row.sharingLocation);
  const now = trx.now();
  const changedAt = await recordSharing(trx, row, sharing, toMs(at) ?? now, now);
  if (changes.sharingLocation !== undefined) {
    await changeShift(trx, user, { at: changedAt, claims: sharing, ends: !sharing });
    // Even with no fix after it, a pause may fall between a stay and its proof.
    await reviewArrivals(trx, user, { from: changedAt, to: now });
  }
  return updateUser(trx, user.id, { ...changes, pausedFor: pausedForAfter(row, changes) }, changedAt);
}

export async function changeOrg(trx, user, changes) {
  if (Object.keys(changes).length > 0) {
    const columns = { ...changes, ...(changes.depot && { depot: JSON.stringify(changes.depot) }) };
    if ('linksShowVan' in changes) columns.linksShowVan = Number(changes.linksShowVan);
    if (changes.defaultFormId)
      assertInUse(await lockForm(trx, user.orgId, changes.defaultFormId), 'defaultFormId');
    if (changes.failPhotoRules) {
      const { failPhotoRules } = toOrg(await lockOrg(trx, user.orgId));
      columns.failPhotoRules = JSON.stringify({ ...failPhotoRules, ...changes.failPhotoRules });
    }
    // The present logo may be another admin's upload.
    if (changes.logoKey && changes.logoKey !== (await orgRow(trx, user.orgId)).logoKey)
      await attachMedia(trx, { actor: user, keys: [changes.logoKey], orgId: user.orgId });
    await trx.updateTable('orgs').set(columns).where('id', '=', user.orgId).execute();
    announceDirectory(trx, user.orgId, 'org');
  }
  return toOrg(await orgRow(trx, user.orgId));
}
