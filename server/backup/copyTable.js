import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { rowsFrom } from '../db/queries.js';

const BATCH_ROWS = 5000;
const BATCH_BYTES = 2 ** 20;

export const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** A digest of rows that does not depend on their order. `add` gives a row's rough size. */
function createTally() {
  const asText = (value) => value?.toString(Buffer.isBuffer(value) ? 'hex' : undefined);
  return {
    count: 0,
    digest: 0n,
    widest: 1,
    add(values) {
      const text = JSON.stringify(values.map(asText));
      this.count += 1;
      this.digest += BigInt(`0x${hash('sha256', text)}`);
      this.widest = Math.max(this.widest, text.length);
      return text.length;
    },
  };
}

/** The `{name, type, sequence}` of each column that PostgreSQL does not work out by itself. */
async function columnsToCopy(source, trx, table) {
  const { rows } = await sql`
    select attname as name, format_type(atttypid, atttypmod) as type, attgenerated <> '' as generated,
      pg_get_serial_sequence(${quoted(table)}, attname) as sequence
    from pg_attribute where attrelid = ${quoted(table)}::regclass and attnum > 0 and not attisdropped
  `.execute(trx);
  // A table may have a key on SQLite alone, to number its rows for a virtual table.
  const isRowNumber = ({ pk, type }) => pk && type === 'INTEGER';
  const unplaced = source
    .pragma(`table_info(${quoted(table)})`)
    .find((column) => !isRowNumber(column) && !rows.some(({ name }) => name === column.name));
  if (unplaced) throw new Error(`the column ${unplaced.name} is not one of Driver Dispatch’s`);
  return rows.filter(({ generated }) => !generated);
}

function* batchesOf(rows, tally) {
  let [batch, bytes] = [[], 0];
  for (const row of rows) {
    batch.push(row);
    bytes += tally.add(row);
    if (batch.length < BATCH_ROWS && bytes < BATCH_BYTES) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function readBack(trx, table, columns, sent, onRows) {
  const rows = rowsFrom(trx);
  const stored = createTally();
  // As text, since a JavaScript number would round the largest.
  const values = columns.map(({ name, type }) => quoted(name) + (type === 'bigint' ? '::text' : ''));
  const atOnce = Math.min(BATCH_ROWS, Math.ceil(BATCH_BYTES / sent.widest));
  await rows(`declare copied no scroll cursor for select ${values} from ${quoted(table)}`);
  for (let batch; (batch = await rows(`fetch ${atOnce} from copied`)).length > 0;) {
    for (const row of batch) stored.add(columns.map(({ name }) => row[name]));
    onRows(stored.count);
  }
  await rows('close copied');
  return stored;
}

/** Fills PostgreSQL's empty table from SQLite's, and checks every value by reading it back. Resolves to the count. */
export async function copyTable(source, trx, table, progress) {
  const columns = await columnsToCopy(source, trx, table);
  const names = columns.map(({ name }) => quoted(name)).join();
  const total = source
    .prepare(`select count(*) from ${quoted(table)}`)
    .pluck()
    .get();
  const rows = source
    .prepare(`select ${names} from ${quoted(table)}`)
    .raw()
    .safeIntegers();
  const sent = createTally();
  for (const batch of batchesOf(rows.iterate(), sent)) {
    const arrays = columns.map(({ type }, at) => sql`${batch.map((row) => row[at])}::${sql.raw(type)}[]`);
    await sql`insert into ${sql.id(table)} (${sql.raw(names)}) overriding system value
      select * from unnest(${sql.join(arrays)})`.execute(trx);
    progress.during(`${table}: copied ${sent.count} of ${total}`);
  }

  const onRows = (count) => progress.during(`${table}: verified ${count} of ${total}`);
  const stored = await readBack(trx, table, columns, sent, onRows);
  if (stored.count !== total || stored.digest !== sent.digest)
    throw new Error('what PostgreSQL stored differs from the source');

  for (const { name, sequence } of columns.filter((column) => column.sequence))
    await sql`select setval(${sequence}, max(${sql.id(name)})) from ${sql.id(table)}`.execute(trx);
  progress.step(`${table}: ${total} copied and verified`);
  return total;
}
