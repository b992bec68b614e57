// Each takes `rows(query)`, which resolves to the rows of a query on the database at DATABASE_URL.
import { OperatorError } from '../operatorError.js';

export async function assertUtf8(rows) {
  const [{ server_encoding: encoding }] = await rows('show server_encoding');
  if (encoding === 'UTF8') return;
  throw new OperatorError(
    `The database at DATABASE_URL has the encoding ${encoding}, and names and addresses need UTF8. ` +
      'Make one with “createdb --encoding UTF8 --locale C.UTF-8 --template template0”. ' +
      'If this one holds data, move it over with backup and restore.',
  );
}

export async function assertReadyToFill(rows) {
  await assertUtf8(rows);
  if ((await rows('select 1 from pg_stat_user_tables limit 1')).length > 0) {
    throw new OperatorError(
      'The database at DATABASE_URL is not empty. Create a new one, and start no server on it until it is filled.',
    );
  }
}
