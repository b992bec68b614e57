// Finds the slots that may hold a match: those in which the clauses have a term, and those not yet indexed.
// Blocks are taken newest first, in groups that grow, so a page costs only as many as it takes to fill.
import { sql } from 'kysely';
import { isAmong } from '../../db/bulk.js';
import { LONGEST_BACKLOG } from './indexer.js';
import { addSlot, addStored, blockOf, emptySet, keepShared, sizeOf, slotAt, slotsIn } from './slots.js';
import { EVERY_ENTRY } from './terms.js';

const FIRST_BLOCKS = 2;
const MOST_BLOCKS = 64;
const MOST_SLOTS_AT_ONCE = 1000;
// Costs, as the bytes of index that take as long to read: a slot's entries, a row of the index, and a query.
const SLOT_COST = 500;
const ROW_COST = 200;
const QUERY_COST = 40_000;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Reads clauses in some blocks, as `[{clause, rows, cost}]`, the cheapest first. */
async function readClauses(db, orgId, clauses, blocks) {
  const rows = await db
    .selectFrom('history_terms')
    .select(['term', 'block', 'slots'])
    .where('orgId', '=', orgId)
    .where(
      isAmong(
        db,
        sql`term`,
        clauses.flatMap(({ terms }) => terms),
      ),
    )
    .where('block', '>=', Math.min(...blocks))
    .where('block', '<=', Math.max(...blocks))
    .execute();
  const read = clauses.map((clause) => {
    const wanted = new Set(clause.terms);
    const own = rows.filter(({ term }) => wanted.has(term));
    return { clause, rows: own, cost: sum(own.map(({ slots }) => ROW_COST + slots.length)) };
  });
  return read.sort((a, b) => a.cost - b.cost);
}

const inClause = emptySet();

/** Leaves in each block's set the slots where a clause has a term, and drops the blocks where it has none. */
function keepMatching(sets, { clause, rows }) {
  for (const [block, set] of sets) {
    const counts = clause.countsIn(block);
    const own = rows.filter((row) => row.block === block && counts(row.term));
    if (own.length === 0) {
      sets.delete(block);
      continue;
    }
    inClause.fill(0);
    for (const { slots } of own) addStored(inClause, slots);
    keepShared(set, inClause);
  }
}

const wholeBlocks = (blocks) => new Map(blocks.map((block) => [block, emptySet().fill(255)]));

/**
 * Most clauses are not worth reading: they are broad, or say what another has said, as the runs of one word do.
 * So all are tried on the fullest block, and only those that pay for themselves there are read for the others.
 */
async function narrowFurther(db, orgId, sets, clauses) {
  const sizes = [...sets]
    .map(([block, set]) => ({ block, size: sizeOf(set) }))
    .sort((a, b) => b.size - a.size);
  const slots = sum(sizes.map(({ size }) => size));
  if (clauses.length === 0 || slots * SLOT_COST < 2 * QUERY_COST) return;

  const { block, size } = sizes[0];
  const trial = new Map([[block, sets.get(block)]]);
  const savingOfSlot = (SLOT_COST * slots) / sizes.length / size;
  let left = size;
  const worthwhile = [];
  for (const read of await readClauses(db, orgId, clauses, [block])) {
    const before = left;
    keepMatching(trial, read);
    left = trial.size > 0 ? sizeOf(trial.get(block)) : 0;
    if ((before - left) * savingOfSlot > read.cost) worthwhile.push(read.clause);
  }
  if (worthwhile.length === 0) return;
  for (const read of await readClauses(db, orgId, worthwhile, [...sets.keys()])) keepMatching(sets, read);
}

/** Each group of blocks in turn, with a Map from block to the set of its slots that may match. */
async function* matchingSets(db, orgId, clauses, blocks, wantedSlots) {
  let [leading, others] = [clauses, []];
  for (let count = FIRST_BLOCKS; blocks.length > 0;) {
    const group = blocks.splice(0, count);
    const sets = wholeBlocks(group);
    const reads = await readClauses(db, orgId, leading, group);
    for (const read of reads) keepMatching(sets, read);
    await narrowFurther(db, orgId, sets, others);
    const slotsABlock = sum([...sets.values()].map(sizeOf)) / count;
    yield { group, sets };
    count = Math.min(Math.max(4 * count, Math.ceil(wantedSlots / slotsABlock)), MOST_BLOCKS);
    // The first group shows which clause is the rarest.
    leading = [reads[0].clause];
    others = clauses.filter((clause) => clause !== leading[0]);
  }
}

async function* inGrowingBatches(groups, backlog, isWanted, size) {
  for await (const { group, sets } of groups) {
    let batch = [];
    for (const block of group) {
      const set = sets.get(block) ?? emptySet();
      for (const waiting of backlog) if (waiting.block === block) addSlot(set, waiting.slot);
      for (const slot of slotsIn(set, block)) {
        if (!isWanted(slot) || batch.push(slot) < size) continue;
        yield batch;
        [batch, size] = [[], Math.min(2 * size, MOST_SLOTS_AT_ONCE)];
      }
    }
    if (batch.length > 0) yield batch;
  }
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
  const groups = matchingSets(db, orgId, clauses, blocks, size);
  return inGrowingBatches(groups, backlog, (slot) => slot >= first && slot <= last, size);
}
