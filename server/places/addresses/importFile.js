import { sql } from 'kysely';
import { isPostgres } from '../../db/queries.js';
import { withStore } from '../../db/store.js';
import { OperatorError } from '../../operatorError.js';
import { openAddressFile } from './addressFile.js';
import { importAddresses } from './places.js';

const PROGRESS_EVERY_ROWS = 50_000;
const FILE_PROBLEMS = {
  ENOENT: 'There is no such file.',
  EISDIR: 'That is a folder.',
  EACCES: 'It may not be read.',
  Z_BUF_ERROR: 'It is cut off. Download it again.',
  Z_DATA_ERROR: 'It is damaged. Download it again.',
};

const count = (number) => number.toLocaleString('en');

async function checkedFile(path) {
  try {
    const file = await openAddressFile(path);
    if (file.usable === 0)
      throw new OperatorError(['It holds no usable address.', ...file.examples].join('\n'));
    return file;
  } catch (error) {
    const reason = error instanceof OperatorError ? error.message : FILE_PROBLEMS[error.code];
    throw reason ? new OperatorError(`Nothing was imported from ${path}. ${reason}`) : error;
  }
}

export async function importFile(config, path) {
  console.error('Checking the file…');
  const file = await checkedFile(path);
  console.error(`Reading it as ${file.encoding}.`);

  let reported = 0;
  function showProgress(read) {
    if (read - reported < PROGRESS_EVERY_ROWS) return;
    reported = read;
    console.error(`${count(read)} of ${count(file.usable)} rows`);
  }

  const added = await withStore(config, async (store) => {
    // Streets land all over their index, so a server's large page cache would only fill up.
    if (!isPostgres(store.db)) await sql`pragma cache_size = -4000`.execute(store.db);
    const stored = await importAddresses(store, file.addresses(), showProgress);
    // Until autovacuum comes round, PostgreSQL would plan searches as if these tables were empty.
    if (isPostgres(store.db)) await sql`vacuum analyze places, place_words, houses`.execute(store.db);
    return stored;
  });
  console.log(`Added ${count(added)} addresses; ${count(file.usable - added)} were already known.`);
  if (file.skipped === 0) return;
  const among = file.skipped > file.examples.length ? ', among them' : '';
  console.log([`Skipped ${count(file.skipped)} of the rows${among}:`, ...file.examples].join('\n  '));
}
