// Hours and kilometres, from the stored days. Only where a range cuts through a day's driving is a trail read.
import { dayIn } from '../../domain/days.js';
import { partsWithin } from '../../domain/tracking/shift.js';
import { LONGEST_TRAIL_MS } from '../../domain/tracking/trail.js';
import { MINUTE, SECOND, toIso } from '../clock.js';
import { inLanes } from '../heavy/lanes.js';
import { toMinutes } from './attempts.js';
import { LANES } from './driverDays/measuring.js';
import { daysIn } from './driverDays/queries.js';
import { byName, namesOf, NO_RESULTS, resultsByDriver } from './queries.js';

const PATIENCE_MS = 3 * SECOND;
const READ = ['userId', 'startsAt', 'endsAt', 'sealed', 'metres', 'firstFixAt', 'lastFixAt', 'shifts'];

/** What lies in the scope of a stored day, or nothing. Where that `isCut`, its metres are a share by time. */
function partOf(day, { from, to }, now) {
  const { firstFixAt, lastFixAt } = day;
  const shifts = partsWithin(JSON.parse(day.shifts ?? '[]'), from, Math.min(to + 1, now));
  const driven = [Math.max(firstFixAt, from), Math.min(lastFixAt, to)];
  const hasFixes = firstFixAt !== null && driven[0] <= driven[1];
  if (!hasFixes && shifts.length === 0) return [];
  const isCut = hasFixes && (firstFixAt < from || lastFixAt > to);
  const share = isCut ? (driven[1] - driven[0]) / (lastFixAt - firstFixAt) : Number(hasFixes);
  return {
    ...{ driverId: day.userId, sealed: day.sealed, hasFixes, isCut },
    range: { from: Math.max(day.startsAt, from), to: Math.min(day.endsAt, to) },
    beganAt: shifts[0]?.from ?? driven[0],
    endedAt: shifts.at(-1)?.to ?? driven[1],
    shiftMs: shifts.reduce((sum, shift) => sum + shift.to - shift.from, 0),
    metres: Math.round(day.metres * share),
  };
}

async function readParts(app, caller, scope) {
  const daysToMeasure = await app.measureDays(
    caller,
    scope,
    scope.provisional ? { patienceMs: PATIENCE_MS } : {},
  );
  const [days, names] = await app.readInTurn(caller, async (db) => [
    await daysIn(db, scope).select(READ).orderBy('endsAt').execute(),
    await namesOf(db, scope.orgId),
  ]);
  const parts = days.flatMap((day) => partOf(day, scope, app.clock.now()));
  await inLanes(parts.filter(({ isCut, sealed }) => isCut && !sealed).values(), LANES, async (part) => {
    part.metres = (await app.trails.measure(caller, part.driverId, part.range)).metres;
  });
  return { parts, names, daysToMeasure };
}

/** A day's trail ends at its last fix. A night that one trail can show also gets the road across midnight. */
async function joinAcrossMidnight(app, caller, { from, to }, parts) {
  if (to - from > LONGEST_TRAIL_MS) return;
  const partsOf = new Map(parts.map(({ driverId }) => [driverId, []]));
  for (const part of parts) if (part.hasFixes) partsOf.get(part.driverId).push(part);
  await inLanes(partsOf.entries(), LANES, async ([driverId, own]) => {
    if (own.length < 2 || own.some(({ sealed }) => sealed)) return;
    const whole = await app.trails.measure(caller, driverId, { from, to });
    own.at(-1).metres += whole.metres - own.reduce((sum, { metres }) => sum + metres, 0);
  });
}

/** A report of `toItems(parts)`, each with its driver's name, in their order. */
async function reportOfParts(app, caller, scope, toItems) {
  const { parts, names, daysToMeasure } = await readParts(app, caller, scope);
  await joinAcrossMidnight(app, caller, scope, parts);
  const items = (await toItems(parts)).map(({ driverId, metres, shiftMs, ...rest }) => ({
    driverId,
    driverName: names.get(driverId),
    ...rest,
    distanceKm: metres / 1000,
    shiftMinutes: Math.round(shiftMs / MINUTE),
  }));
  return { items: items.sort((a, b) => byName(a.driverName, b.driverName)), daysToMeasure };
}

export const shiftsReport = (app, caller, scope) =>
  reportOfParts(app, caller, scope, (parts) =>
    parts.map(({ driverId, beganAt, endedAt, metres, shiftMs }) => ({
      ...{ driverId, metres, shiftMs },
      ...{ day: dayIn(scope.timeZone, beganAt), from: toIso(beganAt), to: toIso(endedAt) },
    })),
  );

export const driversReport = (app, caller, scope) =>
  reportOfParts(app, caller, scope, async (parts) => {
    const results = await app.readInTurn(caller, (db) => resultsByDriver(db, scope));
    const nothing = { ...NO_RESULTS, arrivals: 0, doorMinutes: null, metres: 0, shiftMs: 0 };
    const totals = new Map(
      [...results, ...parts].map(({ driverId }) => [driverId, { driverId, ...nothing }]),
    );
    for (const { doorMs, ...counts } of results) {
      const doorMinutes = toMinutes(doorMs && doorMs / counts.arrivals);
      Object.assign(totals.get(counts.driverId), counts, { doorMinutes });
    }
    for (const { driverId, metres, shiftMs } of parts) {
      totals.get(driverId).metres += metres;
      totals.get(driverId).shiftMs += shiftMs;
    }
    return [...totals.values()];
  });
