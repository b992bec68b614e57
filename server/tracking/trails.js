import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { CONTEXT_MS } from '../../domain/tracking/log.js';
import { LONGEST_TRAIL_MS } from '../../domain/tracking/trail.js';
import { DAY, toMs } from '../clock.js';
import { createThreads } from '../heavy/threads.js';
import { createTurns } from '../heavy/turns.js';
import { found } from '../http/errors.js';
import { followRoads } from '../places/roads/followRoads.js';
import { fixesBetween, timeAfterFixes } from './fixes.js';
import { readLog, readLogContext } from './log.js';
import { keptFrom } from './retention.js';
import { draftFor, metresOf, trailReply } from './trailReply.js';

// As many as the main thread handles in one go.
const SLICE_FIXES = 10_000;
// More than one a second for 25 hours.
const MOST_FIXES = 100_000;

function rangeOf(query, now) {
  const from = toMs(query.from) ?? (toMs(query.to) ?? now + MAX_AHEAD_MS) - DAY;
  const to = toMs(query.to) ?? from + DAY;
  if (to < from) throw fieldRefusal('to', 'The end of a trail cannot lie before its start.');
  if (to - from > LONGEST_TRAIL_MS) throw fieldRefusal('to', 'A trail can cover 25 hours at most.');
  return { from, to };
}

async function readSlices(db, userId, from, to) {
  if (await timeAfterFixes(db, userId, from, to, MOST_FIXES))
    throw new Refusal('too_large', 'This trail has over 100,000 positions. Ask for a shorter time.');
  const slices = [];
  for (let start = from; start <= to;) {
    const end = (await timeAfterFixes(db, userId, start, to, SLICE_FIXES)) ?? to;
    slices.push(JSON.stringify(await fixesBetween(db, userId, start, end)));
    start = end + 1;
  }
  return slices;
}

/** `app.trails` */
export function createTrails(app) {
  const { clock, readInTurn } = app;
  const longTrailTurn = createTurns({ atOnce: 1, mostWaiting: 200 });
  const build = createThreads(app, new URL('./trailReply.js', import.meta.url), { count: 1, heapMb: 192 });

  async function readDraft(caller, request, earliest = 0) {
    const { userId, range } = request;
    const [from, to] = [Math.max(range.from - CONTEXT_MS, earliest), range.to + CONTEXT_MS];
    const short = await readInTurn(caller, async (db) => {
      if (await timeAfterFixes(db, userId, from, to, SLICE_FIXES)) return null;
      return draftFor(await readLog(db, userId, from, to), request);
    });
    if (short) return short;
    return longTrailTurn(caller, async () => {
      const log = await readInTurn(caller, async (db) => ({
        slices: await readSlices(db, userId, from, to),
        context: await readLogContext(db, userId, from, to),
      }));
      return build({ ...log, request }, caller.signal);
    });
  }

  // Today's trail is measured again and again, and only its last drive is new.
  const addedByRoads = new LRUCache({ max: 20_000 });
  async function addedTo(caller, drive) {
    if (!drive.some(app.roads.covers)) return 0;
    const key = hash('sha256', JSON.stringify([app.maps.current()?.id, drive]), 'base64');
    const addedM = addedByRoads.get(key) ?? (await followRoads(app.roads, caller, [drive])).addedM;
    addedByRoads.set(key, addedM);
    return addedM;
  }

  /** A range with too many fixes for one trail is taken in halves. */
  async function outlinesOf(caller, userId, { from, to }) {
    try {
      return [await readDraft(caller, { userId, range: { from, to }, outline: true })];
    } catch (error) {
      if (error.code !== 'too_large') throw error;
      if (to - from < CONTEXT_MS) return [];
      const middle = Math.floor((from + to) / 2);
      const earlier = await outlinesOf(caller, userId, { from, to: middle });
      return earlier.concat(await outlinesOf(caller, userId, { from: middle + 1, to }));
    }
  }

  return {
    /** The reply of `GET /users/:id/trail`, as JSON. */
    async read(caller, orgId, userId, query) {
      const range = rangeOf(query, clock.now());
      const org = await app.db
        .selectFrom('users')
        .innerJoin('orgs', 'orgs.id', 'users.orgId')
        .select('positionRetentionDays')
        .where('users.id', '=', userId)
        .where('orgId', '=', orgId)
        .executeTakeFirst();
      const draft = await readDraft(
        caller,
        { userId, range, raw: query.raw },
        keptFrom(found(org), clock.now()),
      );
      return trailReply(draft, await followRoads(app.roads, caller, draft.drives));
    },

    /** That trail's length in `metres`, from its `firstFixAt` to its `lastFixAt`, and the `shifts` in its range. */
    async measure(caller, userId, range) {
      const measured = { metres: 0, firstFixAt: null, lastFixAt: null, shifts: [] };
      for (const { distanceKm, drives, firstFixAt, lastFixAt, shifts } of await outlinesOf(
        caller,
        userId,
        range,
      )) {
        let addedM = 0;
        for (const drive of drives) addedM += await addedTo(caller, drive);
        measured.metres += metresOf(distanceKm, addedM);
        measured.shifts.push(...shifts);
        measured.firstFixAt ??= firstFixAt;
        measured.lastFixAt = lastFixAt ?? measured.lastFixAt;
      }
      return measured;
    },
  };
}
