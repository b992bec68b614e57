// A token is a seal and its task's id. None is stored, so an export can carry 100,000 without a write.
import { timingSafeEqual } from 'node:crypto';
import { isTooOldForLink } from '../../domain/links/life.js';
import { publicUrlOf } from '../http/publicUrl.js';
import { findTask } from '../tasks/queries.js';
import { endingsOf, saltOf } from './queries.js';

export const PAGE_PATH = '/delivery';

const SEAL_BYTES = 16;
const TOKEN = /^[\w-]{43}$/;

const taskIdIn = (token) =>
  Buffer.from(token, 'base64url')
    .toString('hex', SEAL_BYTES)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** `app.links`: the customers' links. */
export function createLinks(app) {
  const tokenOf = (taskId, salt) =>
    Buffer.concat([
      app.tokens.seal(`link ${taskId} ${salt}`).subarray(0, SEAL_BYTES),
      Buffer.from(taskId.replaceAll('-', ''), 'hex'),
    ]).toString('base64url');

  function linkOf({ taskId, salt }, origin) {
    const token = tokenOf(taskId, salt);
    return { url: `${publicUrlOf(app, origin)}${PAGE_PATH}#${token}`, token };
  }

  return {
    linkOf,

    /** For exports and webhooks: each task's link, or null if it is too old or was ended and nobody has made another. */
    async urlsOf(db, tasks, origin) {
      const endingOf = await endingsOf(
        db,
        tasks.map(({ id }) => id),
      );
      const now = app.clock.now();
      return tasks.map((task) => {
        const { salt, remade } = endingOf(task.id);
        return remade && !isTooOldForLink(task, now) ? linkOf({ taskId: task.id, salt }, origin).url : null;
      });
    },

    /** The stored Task that a token opens, or null. */
    async taskOf(token) {
      if (!TOKEN.test(token)) return null;
      const taskId = taskIdIn(token);
      const salt = await saltOf(app.db, taskId);
      if (salt === null || !timingSafeEqual(Buffer.from(token), Buffer.from(tokenOf(taskId, salt))))
        return null;
      const task = await findTask(app, taskId);
      return task && !isTooOldForLink(task, app.clock.now()) ? task : null;
    },
  };
}
