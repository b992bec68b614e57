import { setImmediate as nextTurn } from 'node:timers/promises';
import { readFix } from '../../domain/tracking/fix.js';
import { toIso } from '../clock.js';
import { paced } from './paced.js';

const COMMIT_EVERY_MS = 75;
const MOST_IN_A_COMMIT = 5000;
// Past this the database is stuck. A fix that is not acknowledged stays with its phone, which sends it again.
const MOST_WAITING = 100_000;

function readableTime(sent) {
  const ms = typeof sent?.at === 'string' ? Date.parse(sent.at) : NaN;
  return Number.isNaN(ms) ? null : ms;
}

const acknowledge = (connection, ms) => connection.send('position.ack', { at: toIso(ms) });

function reportsOf(batch) {
  const reports = new Map();
  for (const { connection, fix } of batch) {
    const { user } = connection;
    if (reports.has(user.id)) reports.get(user.id).fixes.push(fix);
    else reports.set(user.id, { user, fixes: [fix] });
  }
  return [...reports.values()];
}

/** Takes the sockets' `position` frames, commits them together and acknowledges each afterwards. */
export function takeSocketFixes(app, record) {
  const waiting = [];

  const commitSoon = paced(app, COMMIT_EVERY_MS, async () => {
    let batch;
    // Taken only when the write has its turn, so that what arrives until then need not wait for the next.
    await app.write((trx) => record(trx, reportsOf((batch ??= waiting.splice(0, MOST_IN_A_COMMIT)))));
    if (waiting.length > 0) commitSoon();
    // The boards hear first.
    await nextTurn();
    for (const { connection, fix } of batch) acknowledge(connection, fix.at);
  });

  app.hub.onFrame('position', (connection, sent) => {
    const fix = readFix(sent, app.clock.now());
    if (!fix) return acknowledge(connection, readableTime(sent));
    if (waiting.length < MOST_WAITING) waiting.push({ connection, fix });
    commitSoon();
  });
}
