// Finds the slots that may hold a match: those in which every clause has a term, and those not yet indexed.
import { sql } from 'kysely';
import { isAmong } from '../../db/bulk.js';
import { LONGEST_BACKLOG } from './indexer.js';
import { addSlot, addStored, blockOf, emptySet, keepShared, sizeOf, slotAt, slotsIn } from './slots.js';
import { EVERY_ENTRY } from './terms.js';

// Reading this many slots' entries costs less than reading another clause.
const FEW_SLOTS = 100;
const FIRST_BLOCKS = 2;
const GROWTH = 4;
const MOST_BLOCKS = 64;

const termsIn = (db, orgId, terms, blocks) =>
  db
    .selectFrom('history_terms')
    .where('orgId', '=', orgId)
    .where(isAmong(db, sql`term`, terms))
    .where('block', '>=', Math.min(...blocks))
    .where('block', '<=', Math.max(...blocks));

async function rarestFirst(db, orgId, clauses, blocks) {
  if (clauses.length === 1) return clauses;
  const rows = await termsIn(db, orgId, clauses.flat(), blocks)
    .select(['term', sql`sum(length(slots))`.as('bytes')])
    .groupBy('term')
    .execute();
  const bytes = new Map(rows.map((row) => [row.term, row.bytes]));
  const bytesOf = (clause) => clause.reduce((sum, term) => sum + (bytes.get(term) ?? 0), 0);
  return clauses.toSorted((a, b) => bytesOf(a) - bytesOf(b));
}

/** A set for each block that may have a match. Clauses are read a few at a time, until few slots are left. */
async function matchingSets(db, orgId, clauses, blocks) {
  const sets = new Map(blocks.map((block) => [block, emptySet().fill(255)]));
  const inClause = emptySet();
  for (let first = 0, left = Infinity; first < clauses.length && left > FEW_SLOTS; first = 2 * first + 1) {
    const some = clauses.slice(first, 2 * first + 1);
    const rows = await termsIn(db, orgId, some.flat(), [...sets.keys()])
      .select(['term', 'block', 'slots'])
      .execute();
    const stored = new Map(rows.map(({ term, block, slots }) => [term * 2 ** 16 + block, slots]));
    left = 0;
    for (const [block, set] of sets) {
      for (const clause of some) {
        inClause.fill(0);
        for (const term of clause) addStored(inClause, stored.get(term * 2 ** 16 + block) ?? []);
        keepShared(set, inClause);
      }
      const size = sizeOf(set);
      if (size === 0) sets.delete(block);
      left += size;
    }
  }
  return sets;
}

async function* slotsOfBlocks(db, orgId, clauses, blocks, backlog) {
  let inOrder;
  for (let count = FIRST_BLOCKS; blocks.length > 0; count = Math.min(GROWTH * count, MOST_BLOCKS)) {
    const some = blocks.splice(0, count);
    inOrder ??= await rarestFirst(db, orgId, clauses, some);
    const sets = await matchingSets(db, orgId, inOrder, some);
    for (const { block, slot } of backlog.filter((row) => some.includes(row.block))) {
      if (!sets.has(block)) sets.set(block, emptySet());
      addSlot(sets.get(block), slot);
    }
    for (const block of some) if (sets.has(block)) yield slotsIn(sets.get(block), block);
  }
}

const MOST_SLOTS_AT_ONCE = 1000;

async function* inGrowingBatches(lists, isWanted, size) {
  let batch = [];
  for await (const slots of lists) {
    for (const slot of slots) {
      if (!isWanted(slot) || batch.push(slot) < size) continue;
      yield batch;
      [batch, size] = [[], Math.min(GROWTH * size, MOST_SLOTS_AT_ONCE)];
    }
  }
  if (batch.length > 0) yield batch;
}

/**
 * Batches of the slots between two times that may hold a match, the latest first and `size` in the first.
 * Gives null while the index is too far behind to help.
 */
export async function candidateSlots(db, orgId, clauses, { earliest, latest, size }) {
  // The backlog is read first: a slot leaves it only once it is in the index.
  const backlog = await db
    .selectFrom('history_backlog')
    .select(['block', 'slot'])
    .where('orgId', '=', orgId)
    .limit(LONGEST_BACKLOG)
    .execute();
  if (backlog.length === LONGEST_BACKLOG || backlog.some(({ slot }) => slot === null)) return null;
  const indexed = await db
    .selectFrom('history_terms')
    .select('block')
    .where('orgId', '=', orgId)
    .where('term', '=', EVERY_ENTRY)
    .execute();
  const [first, last] = [slotAt(earliest), slotAt(latest)];
  const blocks = [...new Set([...backlog, ...indexed].map(({ block }) => block))]
    .filter((block) => block >= blockOf(first) && block <= blockOf(last))
    .sort((a, b) => b - a);
  const lists = slotsOfBlocks(db, orgId, clauses, blocks, backlog);
  return inGrowingBatches(lists, (slot) => slot >= first && slot <= last, size);
}
