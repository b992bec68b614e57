// What a driver's actions and sign-outs do to their tracking. An action may reach the server after fixes that it governs.
import { believedFixes } from '../../domain/tracking/log.js';
import { advanceMarker, NO_MARKER } from '../../domain/tracking/marker.js';
import { ANY_PHONE } from '../../domain/tracking/phones.js';
import { HOUR } from '../clock.js';
import { newId } from '../db/ids.js';
import { readLog } from './log.js';
import { lockMarkers, replaceMarker, saveLocationState, stampShift, toMarker } from './markers.js';
import { claimAt, phoneOf, savePhoneEvent } from './phones.js';
import { activeTasks } from './shifts.js';

async function rebuildMarker(trx, driver, row, changedAt) {
  const log = await readLog(trx, driver.id, changedAt - HOUR, row.newestAt);
  const marker = believedFixes(log).reduce((before, fix) => advanceMarker(before, fix, fix.phone), NO_MARKER);
  const { fix } = toMarker(row.marker);
  if (marker.fix?.at !== fix?.at || marker.fix?.phone !== fix?.phone)
    await replaceMarker(trx, driver, marker);
}

/**
 * Call after storing a change, at `at`, to a driver's sharing or active tasks. One that `ends` either may end the
 * shift. With one that `claims` it, the driver's present sign-in becomes the one to believe.
 * Resolves to the `affected: {from, to}` of stored fixes that may read differently now or, with none, the `lastFix`.
 */
export async function changeShift(trx, driver, { at, claims, ends }) {
  const row = await stampShift(trx, driver.id, at);
  if (claims && driver.signInId)
    await savePhoneEvent(trx, driver.id, { at, type: 'claim', phone: phoneOf(driver.signInId) });
  if (row.newestAt < at) return { lastFix: toMarker(row.marker).fix };
  if (ends) {
    const end = { id: newId(), userId: driver.id, at, receivedAt: trx.now() };
    await trx.insertInto('shift_ends').values(end).execute();
  }
  await rebuildMarker(trx, driver, row, at);
  return { affected: { from: at, to: row.newestAt } };
}

/** Call after ending a sign-in. If the boards were following it they say so, and another phone need not wait. */
export async function signOutPhone(trx, { id: signInId, userId }) {
  const driver = await trx
    .selectFrom('users')
    .select(({ exists, selectFrom }) => [
      'id',
      'orgId',
      exists(selectFrom('sign_ins').select('userId').where('userId', '=', userId)).as('signedIn'),
      exists(activeTasks(trx).where('assigneeId', '=', userId)).as('working'),
    ])
    .where('id', '=', userId)
    .where('role', '=', 'driver')
    .executeTakeFirst();
  if (!driver) return;
  const [phone, now] = [phoneOf(signInId), trx.now()];
  const row = (await lockMarkers(trx, [userId])).get(userId);
  const marker = toMarker(row.marker);
  await savePhoneEvent(trx, userId, { at: now, type: 'sign_out', phone });
  if (marker.fix?.phone === phone)
    await replaceMarker(trx, driver, { ...marker, fix: { ...marker.fix, phone: ANY_PHONE } });
  const followed = marker.fix?.phone ?? (await claimAt(trx, userId, now))?.phone;
  if (driver.working && (followed === phone || !driver.signedIn))
    await saveLocationState(trx, driver, 'signed_out', Math.max(now, row.fixAt));
}
