// Keeps `history_terms`: for each term and block, the slots in which an entry with that term finished.
// A write only notes its slot in the backlog. Slots are added and never taken out, so any step may be repeated.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE } from '../../clock.js';
import { bulkInsert, idList, isAmong } from '../../db/bulk.js';
import { newId } from '../../db/ids.js';
import { narrow } from '../../db/paging.js';
import { locked, placeholdersFor, prepared } from '../../db/queries.js';
import { runsOfText } from '../searchIndex.js';
import {
  addSlot,
  addStored,
  blockOf,
  emptySet,
  finishedIn,
  slotAt,
  SLOTS_A_BLOCK,
  toStored,
} from './slots.js';
import { TERM_COLUMNS, termsOf } from './terms.js';

// Indexing rewrites a row for each term, so it waits for this many entries. Until then every search reads them.
const WORTH_INDEXING = 400;
export const LONGEST_BACKLOG = 5000;
// These bound the memory, and the time for which the server's one thread is held.
const SLOTS_A_READ = 512;
const MOST_ENTRIES_HELD = 30_000;
const WORDS_A_TURN = 2000;
const TERMS_A_WRITE = 128;

const insertBacklog = prepared((db) =>
  db.insertInto('history_backlog').values(placeholdersFor(['id', 'orgId', 'block', 'slot'])),
);
const upsertTerms = bulkInsert('history_terms', ['orgId', 'term', 'block', 'slots'], (conflict) =>
  conflict.columns(['orgId', 'term', 'block']).doUpdateSet((eb) => ({ slots: eb.ref('excluded.slots') })),
);

export function addToBacklog(trx, { orgId, finishedAt }) {
  const slot = slotAt(finishedAt);
  return insertBacklog(trx, { id: newId(), orgId, block: blockOf(slot), slot });
}

function* inChunks(items, size) {
  for (let first = 0; first < items.length; first += size) yield items.slice(first, first + size);
}

async function addToTerms(trx, { orgId, block }, additions) {
  // Two servers must not both rewrite a row from the same old copy.
  await locked(trx, trx.selectFrom('orgs').select('id').where('id', '=', orgId)).execute();
  const rows = await trx
    .selectFrom('history_terms')
    .select(['term', 'slots'])
    .where('orgId', '=', orgId)
    .where((eb) =>
      isAmong(
        trx,
        eb.ref('term'),
        additions.map(([term]) => term),
      ),
    )
    .where('block', '=', block)
    .execute();
  const stored = new Map(rows.map(({ term, slots }) => [term, slots]));
  const set = emptySet();
  const values = additions.flatMap(([term, lists]) => {
    set.fill(0);
    if (stored.has(term)) addStored(set, stored.get(term));
    for (const slots of lists) for (const slot of slots) addSlot(set, slot);
    return [orgId, term, block, toStored(set)];
  });
  await upsertTerms(trx, values);
}

function addUnder(lists, key, item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** Gathers the slots of entries by term. Words repeat, so each is split into its runs only once, at the end. */
function createGathering() {
  const [byTerm, byWord] = [new Map(), new Map()];
  return {
    entries: 0,
    add(entry) {
      const slot = slotAt(entry.finishedAt);
      for (const term of termsOf(entry)) addUnder(byTerm, term, slot);
      for (const word of entry.searchText.split(/\s+/)) addUnder(byWord, word, slot);
      this.entries++;
    },
    /** `[term, lists of slots]`, in the order of the terms. */
    async finish() {
      const lists = new Map([...byTerm].map(([term, slots]) => [term, [slots]]));
      for (const words of inChunks([...byWord], WORDS_A_TURN)) {
        for (const [word, slots] of words) for (const run of runsOfText(word)) addUnder(lists, run, slots);
        await nextTurn();
      }
      return [...lists].sort(([a], [b]) => a - b);
    },
  };
}

async function indexSlots({ longReads, write }, place, slots) {
  let gathering = createGathering();
  async function flush() {
    for (const additions of inChunks(await gathering.finish(), TERMS_A_WRITE))
      await write((trx) => addToTerms(trx, place, additions));
    gathering = createGathering();
  }
  const entries = longReads.selectFrom('assignments').select(TERM_COLUMNS);
  for (const some of inChunks(slots, SLOTS_A_READ)) {
    for (const entry of await narrow(entries, finishedIn(longReads, place.orgId, some)).execute())
      gathering.add(entry);
    if (gathering.entries > MOST_ENTRIES_HELD) await flush();
  }
  await flush();
}

export function indexBlock(store, { orgId, block }) {
  const slots = Array.from({ length: SLOTS_A_BLOCK }, (_, at) => block * SLOTS_A_BLOCK + at);
  return indexSlots(store, { orgId, block }, slots);
}

/** Indexes the oldest block in an organisation's backlog, and gives the number of its rows that are done. */
async function indexNextBlock(store, orgId) {
  const backlog = store.longReads.selectFrom('history_backlog').where('orgId', '=', orgId);
  const rows = await backlog
    .selectAll()
    .where(
      'block',
      '=',
      backlog.select((eb) => eb.fn.min('block').as('block')),
    )
    .limit(LONGEST_BACKLOG)
    .execute();
  if (rows.length === 0) return 0;
  const slots = new Set(rows.map(({ slot }) => slot));
  await (slots.has(null) ? indexBlock(store, rows[0]) : indexSlots(store, rows[0], [...slots]));
  const ids = JSON.stringify(rows.map(({ id }) => id));
  await store.write((trx) => trx.deleteFrom('history_backlog').where('id', 'in', idList(trx, ids)).execute());
  return rows.length;
}

/** Works off each backlog that holds a whole block, or `atLeast` entries. It ends early once `signal` is aborted. */
export async function indexHistory(store, { atLeast = WORTH_INDEXING, signal } = {}) {
  const orgs = await store.longReads
    .selectFrom('history_backlog')
    .select((eb) => ['orgId', eb.fn.countAll().as('rows')])
    .groupBy('orgId')
    .having((eb) =>
      eb.or([eb(eb.fn.countAll(), '>=', atLeast), eb(eb.fn.countAll(), '>', eb.fn.count('slot'))]),
    )
    .execute();
  for (const { orgId, rows } of orgs) {
    // Entries that finish meanwhile do not keep it going.
    for (let left = rows; left > 0 && !signal?.aborted;) left -= (await indexNextBlock(store, orgId)) || left;
  }
}

export function keepHistoryIndexed(app) {
  const closing = new AbortController();
  app.addHook('preClose', async () => closing.abort());
  app.every(MINUTE, () => indexHistory(app, { signal: closing.signal }));
}
