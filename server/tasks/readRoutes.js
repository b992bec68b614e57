import { z } from 'zod';
import { canReadTask, isDispatcher } from '../../domain/accounts/access.js';
import { counter, id, pageQuery, time } from '../../domain/fields.js';
import { taskQuerySchema } from '../../domain/tasks/query.js';
import { toMs } from '../clock.js';
import { BY_ID, page } from '../db/paging.js';
import { DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { readable } from './guards.js';
import { HISTORY, listTasks, TASKS } from './lists.js';
import { assignmentsOf, toTask } from './rows.js';

const OLDEST_FIRST = { keys: { at: 'number', id: 'string' }, direction: 'asc' };
const NEWEST_FIRST = { ...OLDEST_FIRST, direction: 'desc' };
const LAST_RECEIVED_FIRST = { ...BY_ID, direction: 'desc' };

const attemptQuery = z.object({
  attempt: z.preprocess(Number, counter('The attempt')).optional(),
});

const activityQuery = pageQuery.extend(
  z.object({ actorId: id, from: time('From'), to: time('To') }).partial().shape,
);

const toEvent = (row) => JSON.parse(row.event);

/** A page of stored JSON. Joined as one string, a single wide letter would make all of it slow to encode. */
function pageBytes({ items, next }) {
  const parts = [
    '{"items":[',
    ...items.flatMap((json) => [',', json]).slice(1),
    `],"next":${JSON.stringify(next)}}`,
  ];
  const bytes = Buffer.allocUnsafe(parts.reduce((length, part) => length + Buffer.byteLength(part), 0));
  parts.reduce((at, part) => at + bytes.write(part, at), 0);
  return bytes;
}

export default async function readRoutes(app) {
  const { db, longReads, tasks } = app;

  /** The task now, or one attempt as it stood. A driver keeps only the attempts that they finished. */
  async function visibleTask({ user, params, query: { attempt } }) {
    const task = found(await tasks.find(params.id));
    if (attempt === undefined) return readable(user, task);
    const ended = (await assignmentsOf(db, task.id))
      .filter((row) => row.attempt === attempt && row.task && (row.finishedAt || isDispatcher(user)))
      .map(toTask)
      .find((stood) => canReadTask(user, stood));
    return ended ?? readable(user, task.attempt === attempt && task);
  }

  const listRoute = (url, list, summary, overrides) =>
    app.get(
      url,
      { schema: { summary, querystring: taskQuerySchema, response: replies.pageOf(replies.task) } },
      async ({ user, query }, reply) => {
        await tasks.expireDue();
        const listed = await listTasks(longReads, list, user, { ...query, ...overrides });
        reply.type('application/json; charset=utf-8');
        return pageBytes(listed);
      },
    );
  listRoute('/tasks', TASKS, 'Tasks by the start of their window');
  listRoute('/history', HISTORY, 'Finished attempts, newest first', { outstanding: false });

  app.get(
    '/tasks/:id',
    {
      schema: {
        summary: 'A task, or one of its attempts',
        querystring: attemptQuery,
        response: { 200: replies.task },
      },
    },
    visibleTask,
  );

  app.get(
    '/tasks/:id/events',
    {
      schema: {
        summary: 'A task’s events, oldest first',
        querystring: pageQuery.extend(attemptQuery.shape),
        response: replies.pageOf(replies.taskEvent),
      },
    },
    async (request) => {
      const task = await visibleTask(request);
      const events = db
        .selectFrom('task_events')
        .selectAll()
        .where('taskId', '=', task.id)
        .$if(request.query.attempt !== undefined, (all) =>
          all.where('attempt', '=', task.attempt).where('at', '<=', toMs(task.updatedAt)),
        );
      return page(events, request.query, OLDEST_FIRST, toEvent);
    },
  );

  app.get(
    '/activity',
    {
      config: DISPATCHERS,
      schema: {
        summary: 'The organisation’s task events, the last received first',
        querystring: activityQuery,
        response: replies.pageOf(replies.taskEvent),
      },
    },
    async ({ user, query }) => {
      await tasks.expireDue();
      const { actorId, from, to } = query;
      const events = longReads
        .selectFrom('task_events')
        .selectAll()
        .where('orgId', '=', user.orgId)
        .$if(Boolean(actorId), (all) => all.where('actorId', '=', actorId))
        .$if(Boolean(from), (all) => all.where('at', '>=', toMs(from)))
        .$if(Boolean(to), (all) => all.where('at', '<=', toMs(to)));
      return page(events, query, actorId ? NEWEST_FIRST : LAST_RECEIVED_FIRST, toEvent);
    },
  );
}
