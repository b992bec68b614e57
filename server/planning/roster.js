// Who works, when and with how much room, as it was last planned. Hours are kept by the organisation's wall clock.
import { DateTime } from 'luxon';
import { toMs } from '../clock.js';

const USUAL = { works: true, from: '08:00', to: '17:00' };

/** The organisation's active drivers, each as `{id, sharingLocation, vanCapacity?}`. */
export const activeDrivers = (db, orgId) =>
  db
    .selectFrom('users')
    .leftJoin('vehicles', 'vehicles.id', 'users.vehicleId')
    .select(['users.id', 'users.sharingLocation', 'vehicles.capacity as vanCapacity'])
    .where('users.orgId', '=', orgId)
    .where('users.role', '=', 'driver')
    .where('users.active', '=', 1)
    .orderBy('users.id')
    .execute();

async function readRoster(db, orgId) {
  const row = await db.selectFrom('rosters').select('roster').where('id', '=', orgId).executeTakeFirst();
  return JSON.parse(row?.roster ?? '{}');
}

/** `drivers` are all the active ones. Those with no shift keep their hours, and are noted as not working. */
export async function rememberShifts(trx, org, drivers, shifts) {
  const earlier = await readRoster(trx, org.id);
  const clockTime = (time) => DateTime.fromISO(time, { zone: org.timeZone }).toISOTime().slice(0, 5);
  const byDriver = new Map(shifts.map((shift) => [shift.driverId, shift]));
  function entryOf({ id, vanCapacity }) {
    if (!byDriver.has(id)) return { ...earlier[id], works: false };
    const { startAt, endAt, capacity } = byDriver.get(id);
    return { works: true, from: clockTime(startAt), to: clockTime(endAt), capacity, vanCapacity };
  }
  const roster = JSON.stringify(Object.fromEntries(drivers.map((driver) => [driver.id, entryOf(driver)])));
  await trx
    .insertInto('rosters')
    .values({ id: org.id, roster })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ roster }))
    .execute();
}

/** Each active driver's `{driverId, works, startAt, endAt, capacity?, wasPlanned}` on a luxon `day`. */
export async function usualShifts(db, orgId, day) {
  const roster = await readRoster(db, orgId);
  function timeOn(date, clockTime) {
    const [hour, minute] = clockTime.split(':').map(Number);
    return date.set({ hour, minute }).toJSDate().toISOString();
  }
  return (await activeDrivers(db, orgId)).map(({ id, vanCapacity }) => {
    const { works, from, to, ...last } = { ...USUAL, ...roster[id] };
    return {
      driverId: id,
      works,
      wasPlanned: Boolean(roster[id]?.to),
      startAt: timeOn(day, from),
      endAt: timeOn(day.plus({ days: Number(to <= from) }), to),
      // What was typed for one van says nothing of the next.
      capacity: (last.vanCapacity === vanCapacity ? last.capacity : null) ?? vanCapacity,
    };
  });
}

/** By driver, the usual shift that is nearest to now: yesterday's if it runs through the night, or else today's. */
export async function shiftsAround(db, { id, timeZone }, nowMs) {
  const today = DateTime.fromMillis(nowMs, { zone: timeZone }).startOf('day');
  const shifts = [
    ...(await usualShifts(db, id, today.minus({ days: 1 }))),
    ...(await usualShifts(db, id, today)),
  ];
  const awayMs = ({ startAt, endAt }) => Math.max(toMs(startAt) - nowMs, nowMs - toMs(endAt));
  return new Map(
    shifts
      .filter(({ endAt }) => toMs(endAt) > today.toMillis())
      .sort((a, b) => awayMs(b) - awayMs(a))
      .map((shift) => [shift.driverId, shift]),
  );
}
