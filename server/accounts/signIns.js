import { LRUCache } from 'lru-cache';
import { HOUR } from '../clock.js';
import { newId } from '../db/ids.js';
import { prepared } from '../db/queries.js';
import { signOutPhone } from '../tracking/commands.js';
import { SIGN_IN_MS } from './tokens.js';
import { toUser } from './users.js';

const HELD = 50_000;

const userOfSignIn = prepared((db, $) =>
  db
    .selectFrom('sign_ins')
    .innerJoin('users', 'users.id', 'sign_ins.userId')
    .selectAll('users')
    .where('sign_ins.id', '=', $.id)
    .where('users.active', '=', 1),
);

/** Ends the sign-ins that `narrow(query)` picks, on every server and socket. */
export async function endSignIns(trx, narrow) {
  const ended = await narrow(trx.deleteFrom('sign_ins')).returning(['id', 'userId']).execute();
  for (const signIn of ended) await signOutPhone(trx, signIn);
  if (ended.length > 0) trx.publish('signIns.ended', { ids: ended.map((row) => row.id) });
}

/** Live sign-ins and their users, held in memory and kept right through the bus. */
export function createSignIns(app) {
  const { bus, clock } = app;
  const userIds = new LRUCache({ max: HELD });
  const users = new LRUCache({ max: HELD });
  // For each read in flight, the ids that changed meanwhile: its answer may be older than they are.
  const reads = new Set();
  const noteChange = (id) => reads.forEach((changed) => changed.add(id));

  bus.on('user.changed', ({ user }) => {
    noteChange(user.id);
    if (users.has(user.id)) users.set(user.id, user);
  });
  bus.on('signIns.ended', ({ ids }) => {
    for (const id of ids) {
      noteChange(id);
      userIds.delete(id);
    }
  });
  bus.on('resync', () => {
    noteChange('all');
    userIds.clear();
    users.clear();
  });

  app.every(HOUR, () =>
    app.write((trx) => endSignIns(trx, (all) => all.where('expiresAt', '<', clock.steadyNow()))),
  );

  async function load(id) {
    const changed = new Set();
    reads.add(changed);
    const { rows } = await userOfSignIn(app.db, { id }).finally(() => reads.delete(changed));
    if (rows.length === 0) return null;
    const user = toUser(rows[0]);
    if ([id, user.id, 'all'].some((each) => changed.has(each))) return load(id);
    if (bus.connected) {
      userIds.set(id, user.id);
      users.set(user.id, user);
    }
    return user;
  }

  const held = (id) => users.get(userIds.get(id));

  return {
    held,
    /** The User of a live sign-in, or null. */
    userOf: (id) => held(id) ?? load(id),

    async begin(trx, user) {
      const id = newId();
      await trx
        .insertInto('sign_ins')
        .values({ id, userId: user.id, expiresAt: clock.now() + SIGN_IN_MS })
        .execute();
      return { token: app.tokens.forSignIn(user, id), user };
    },

    async extend(trx, user, id) {
      await trx
        .updateTable('sign_ins')
        .set({ expiresAt: clock.now() + SIGN_IN_MS })
        .where('id', '=', id)
        .execute();
      return { token: app.tokens.forSignIn(user, id) };
    },
  };
}
