import { dayBounds, dayIn } from '../../domain/days.js';
import { DAY, SECOND, toIso } from '../clock.js';
import { proofOf } from '../test/proofFixtures.js';

export const DOOR = { lat: 53.35, lng: -6.26 };
const FIX_EVERY_MS = 30 * SECOND;
const KM = 1 / 111.195;

export const sum = (items, read) => items.reduce((total, item) => total + read(item), 0);

/** Every item of a list, a few at a time. */
export async function listAll(client, path, query) {
  const { items, next } = await client.get(`${path}?${new URLSearchParams({ limit: 7, ...query })}`);
  return next ? items.concat(await listAll(client, path, { ...query, cursor: next })) : items;
}

/** Fixes that end at `endsAt`, each so many kilometres north of the door. */
export const journey = (endsAt, kilometres) =>
  kilometres.map((km, index) => ({
    lat: DOOR.lat + km * KM,
    lng: DOOR.lng,
    at: toIso(endsAt - (kilometres.length - 1 - index) * FIX_EVERY_MS),
  }));

/** Moves the clock on to `ms` into the next day of a zone whose bounds pass a test, and gives that day. */
export function moveToDay({ clock }, timeZone, ms, test = () => true) {
  let at = clock.now() + 2 * DAY;
  while (!test(dayBounds(timeZone, dayIn(timeZone, at))))
    at = dayBounds(timeZone, dayIn(timeZone, at)).to + 1;
  clock.advance(dayBounds(timeZone, dayIn(timeZone, at)).from + ms - clock.now());
  return dayIn(timeZone, at);
}

/** A fictional firm with two drivers who share their location. */
export async function createFirm(server, timeZone) {
  const org = await server.createOrg({ timeZone });
  const drivers = [await org.addDriver({ displayName: 'Zoë' }), await org.addDriver({ displayName: 'Ben' })];
  for (const driver of drivers) await driver.patch('/me', { sharingLocation: true });
  const read = ({ id }) => org.admin.get(`/tasks/${id}`);
  return {
    ...org,
    drivers,
    read,
    report: (kind, query) => listAll(org.admin, `/reports/${kind}`, query),
    act: async (client, task, action, body) =>
      client.post(`/tasks/${task.id}/${action}`, { version: (await read(task)).version, ...body }),
    prove: async (driver, task, fields) =>
      driver.post('/pods', await proofOf(driver, task, { capturedAt: toIso(server.clock.now()), ...fields })),
  };
}
