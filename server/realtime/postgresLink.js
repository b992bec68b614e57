import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { Client, cutConnections } from '../db/postgres.js';

// NOTIFY refuses 8,000 bytes. One transaction's notifications arrive together and in order.
const PART_LENGTH = 7800;
const RETRY_MS = 500;
const BEAT_MS = 2000;
const MISSED_BEATS = 4;

/** A database that falls silent closes nothing, and TCP would let every write wait a quarter of an hour for it. */
function watchForSilence(client) {
  let missed = 0;
  const answered = () => (missed = 0);
  const timer = setInterval(() => {
    if (missed === 0) client.query('select 1').then(answered, answered);
    if (missed++ === MISSED_BEATS) cutConnections();
  }, BEAT_MS).unref();
  client.once('end', () => clearInterval(timer));
}

/** Passes bus events between the servers that share one PostgreSQL schema, through LISTEN and NOTIFY. */
export async function openPostgresLink({ databaseUrl }, deliver, log) {
  const origin = randomUUID();
  let client, channel, retry;
  let closed = false;
  let parts = [];

  function receive({ payload }) {
    const [sender, partsLeft, part] = payload.split(' ');
    if (sender === origin) return;
    parts.push(part);
    if (partsLeft !== '0') return;
    const json = Buffer.from(parts.splice(0).join(''), 'base64').toString();
    deliver(JSON.parse(json));
  }

  async function listen() {
    parts = [];
    client = new Client({ connectionString: databaseUrl }).on('notification', receive);
    await client.connect();
    watchForSilence(client);
    channel = (await client.query("select 'dispatch_' || md5(current_schema()) as name")).rows[0].name;
    await client.query(`listen ${channel}`);
    link.connected = true;
    client.once('end', () => {
      link.connected = false;
      if (closed) return;
      log.warn('Lost the connection to PostgreSQL; reconnecting');
      deliver([['resync']]);
      reconnect();
    });
  }

  function reconnect() {
    if (closed) return;
    retry = setTimeout(async () => {
      try {
        await listen();
        deliver([['resync']]);
      } catch {
        client.end();
        reconnect();
      }
    }, RETRY_MS);
  }

  const link = {
    connected: false,
    async relay(trx, events) {
      if (events.length === 0) return;
      const text = Buffer.from(JSON.stringify(events)).toString('base64');
      const count = Math.ceil(text.length / PART_LENGTH);
      const payloads = Array.from({ length: count }, (_, index) => {
        const part = text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
        return `${origin} ${count - index - 1} ${part}`;
      });
      await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) payload`.execute(trx);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
  await listen();
  return link;
}
