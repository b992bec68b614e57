// Gives orders their pins, and marks those that are unsure or far out.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { areaOf, doubtPin } from '../../domain/imports/area.js';
import { quoted } from '../../domain/imports/cells/text.js';
import { countryOf } from '../../domain/imports/country.js';
import { isAboutPlace, PIN_FIELDS } from '../../domain/imports/fields.js';
import { sayingTo } from '../../domain/imports/problems.js';
import { formatCoordinates } from '../../domain/places/pin.js';
import { taskDetailsSchema } from '../../domain/tasks/schemas.js';
import { geocode, landmarksOf } from '../places/addresses/geocode.js';
import { lastUsedPlace } from '../places/addresses/placeQueries.js';
import { loadTownIndex } from '../places/addresses/townIndex.js';
import { countryAround } from '../places/addresses/towns.js';
import { recentLookUps } from './lookUps.js';

async function bestMatch(app, org, importId, address) {
  const key = `${importId} ${address}`;
  let found = recentLookUps.get(key);
  if (!found) {
    // On SQLite a search never waits, so nothing else would get a turn.
    await nextTurn();
    found = (await geocode(app, org, address, org.depot)).slice(0, 1);
    recentLookUps.set(key, found);
  }
  return found[0];
}

const middleOf = ([west, south, east, north]) => ({ lat: (south + north) / 2, lng: (west + east) / 2 });

async function countryOfPlaces(app, org) {
  const bounds = app.maps.current()?.bounds;
  const place = org.depot ?? (bounds ? middleOf(bounds) : await lastUsedPlace(app.db, org.id));
  return place && countryAround(await loadTownIndex(app.config.dataDir), place);
}

/** The country of an organisation's time zone, or else of its depot, the map or its latest task. */
export const countryOfWork = async (app, org) => countryOf(org) ?? countryOfPlaces(app, org);

/** Gives an order that has no pin the one of its address. */
export async function locate(app, org, importId, order) {
  if (order.hasOwnPin || order.problems.some((problem) => problem.level === 'error' && isAboutPlace(problem)))
    return;
  const say = sayingTo(order);
  const typed = order.task.address;
  if (!typed) return say.error('address', 'It has no address.');
  const match = await bestMatch(app, org, importId, typed);
  if (!match) return say.error('address', `${quoted(typed)} was not found. Correct it, or set its pin.`);
  const { lat, lng, approximate, sure } = match;
  // An earlier task gives its pin, but not its words: "rear entrance" may have been another customer's.
  const words = sure && match.isOwn ? typed : (match.completed ?? match.address);
  const address = taskDetailsSchema.shape.address.safeParse(words).data ?? typed;
  Object.assign(order.task, { address, lat, lng, approximate });
  if (approximate)
    say.check('address', `No door was found for ${quoted(typed)}. The pin is only near: ${match.address}.`);
  else if (!sure) say.check('address', `${quoted(typed)} may be ${match.address}.`);
}

/** The area of the orders' pins. With no depot, where the firm works and an order's address tell swapped columns. */
export async function findArea(app, org, orders) {
  const pins = orders.map(({ task }) => task).filter((task) => 'lat' in task);
  if (org.depot) return areaOf(pins, { lat: org.depot.lat, lng: org.depot.lng });
  const sample = orders.find(({ hasOwnPin, problems }) => hasOwnPin && !problems.some(isAboutPlace));
  const landmarks = sample ? await landmarksOf(app, org) : [];
  if (sample?.hasOwnAddress) landmarks.push((await geocode(app, org, sample.task.address))[0]);
  return areaOf(pins, null, landmarks);
}

export function checkPin(area, { order, mends }) {
  const doubt = 'lat' in order.task && !mends?.pin && doubtPin(area, order.task, order.hasOwnPin);
  if (!doubt) return;
  const cell = order.hasOwnPin && order.cells.find(({ field, value }) => PIN_FIELDS.includes(field) && value);
  sayingTo(order).check(cell ? cell.field : 'address', doubt.message);
  Object.assign(order.task, doubt.pin);
  if (!order.hasOwnAddress) {
    const [was, is] = [order.task.address, formatCoordinates(order.task)];
    for (const field of ['address', 'customerName', 'title'])
      if (order.task[field] === was) order.task[field] = is;
  }
}
