import { SECOND } from '../clock.js';

const SAVE_EVERY_MS = 10 * SECOND;
const IDS_PER_UPDATE = 5000;

/** When each user last reached this server. Saved to `users.lastContactAt` in bulk, to the second. */
export function createContacts(app) {
  const latest = new Map();
  let unsaved = new Set();

  async function save() {
    const bySecond = new Map();
    for (const id of unsaved) {
      const at = latest.get(id) - (latest.get(id) % SECOND);
      if (!bySecond.has(at)) bySecond.set(at, []);
      bySecond.get(at).push(id);
    }
    unsaved = new Set();
    if (bySecond.size === 0) return;
    await app.write(async (trx) => {
      for (const [at, ids] of bySecond) {
        for (let start = 0; start < ids.length; start += IDS_PER_UPDATE) {
          await trx
            .updateTable('users')
            .set({ lastContactAt: at })
            .where('id', 'in', ids.slice(start, start + IDS_PER_UPDATE))
            .where((eb) => eb('lastContactAt', 'is', null).or('lastContactAt', '<', at))
            .execute();
        }
      }
    });
  }

  app.every(SAVE_EVERY_MS, save);
  app.addHook('onClose', () => save().catch((err) => app.log.warn({ err }, 'Last contacts were not saved')));

  return {
    touch(userId) {
      latest.set(userId, app.clock.now());
      unsaved.add(userId);
    },
    /** For a clock that was set back. */
    forgetAfter(now) {
      for (const [id, at] of latest) {
        if (at <= now) continue;
        latest.delete(id);
        unsaved.delete(id);
      }
    },
    /** The later of `storedMs` (the user's column) and what this server has seen; null for never. */
    lastAt: (userId, storedMs) => Math.max(latest.get(userId) ?? 0, storedMs ?? 0) || null,
  };
}
