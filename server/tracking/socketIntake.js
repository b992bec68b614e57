import { setImmediate as nextTurn } from 'node:timers/promises';
import { readFix } from '../../domain/tracking/fix.js';
import { toIso } from '../clock.js';
import { paced } from './paced.js';
import { phoneOf } from './phones.js';

const COMMIT_EVERY_MS = 75;
// So many share the cost of a commit well enough, and waiting for more would only delay them.
const ENOUGH_FOR_A_COMMIT = 500;
const MOST_IN_A_COMMIT = 5000;
// Past this the database is stuck. A fix that is not acknowledged stays with its phone, which sends it again.
const MOST_WAITING = 100_000;

function readableTime(sent) {
  const ms = typeof sent?.at === 'string' ? Date.parse(sent.at) : NaN;
  return Number.isNaN(ms) ? null : ms;
}

const acknowledge = (connection, ms) => connection.send('position.ack', { at: toIso(ms) });

/** Records a batch with one phone of each driver at a time. */
async function recordBatch(trx, record, batch) {
  const reports = new Map();
  const fromOtherPhones = [];
  for (const entry of batch) {
    const { user } = entry.connection;
    const { fixes } = reports.get(user.id) ?? {};
    if (!fixes) reports.set(user.id, { user, fixes: [entry.fix] });
    else if (fixes[0].phone === entry.fix.phone) fixes.push(entry.fix);
    else fromOtherPhones.push(entry);
  }
  await record(trx, [...reports.values()]);
  if (fromOtherPhones.length > 0) await recordBatch(trx, record, fromOtherPhones);
}

/** Takes the sockets' `position` frames, commits them together and acknowledges each afterwards. */
export function takeSocketFixes(app, record) {
  const waiting = [];

  const commitSoon = paced(app, COMMIT_EVERY_MS, async () => {
    await app.checkClock();
    let batch;
    // Taken only when the write has its turn, so that what arrives until then need not wait for the next.
    await app.write((trx) => recordBatch(trx, record, (batch ??= waiting.splice(0, MOST_IN_A_COMMIT))));
    if (waiting.length > 0) commitSoon();
    // The boards hear first.
    await nextTurn();
    for (const { connection, fix } of batch) acknowledge(connection, fix.at);
  });

  app.hub.onFrame('position', (connection, sent) => {
    connection.phone ??= phoneOf(connection.claims.sid);
    const fix = readFix(sent, app.clock.now(), connection.phone);
    if (!fix) return acknowledge(connection, readableTime(sent));
    if (waiting.length < MOST_WAITING) waiting.push({ connection, fix });
    commitSoon({ urgent: waiting.length >= ENOUGH_FOR_A_COMMIT });
  });
}
