import { z } from 'zod';
import { erasurePreviewQuery, erasureSchema, periodQuery } from '../../domain/erasing/schemas.js';
import { pageQuery, time } from '../../domain/fields.js';
import { callerOf } from '../heavy/callers.js';
import { ADMINS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { expireDue } from '../tasks/commands.js';
import { eraseTask, startErasure } from './commands.js';
import { handleErasures } from './jobs.js';
import { handleLeftovers } from './leftovers.js';
import { countOldTasks, findErasure, keptFrom, listErasedTasks, previewErasure } from './queries.js';

const count = z.int();
const ofTask = (...names) => replies.task.pick(Object.fromEntries(names.map((name) => [name, true])));

const erasure = z
  .object({
    id: z.string(),
    state: z.enum(['working', 'done']),
    progress: z.number(),
    erased: count.optional(),
    skipped: count.optional(),
  })
  .meta({ id: 'Erasure' });

const erasable = ofTask(
  'id',
  'title',
  'reference',
  'customerName',
  'customerPhone',
  'address',
  'status',
).extend({
  endedAt: z.iso.datetime(),
  counts: z.object({ proofs: count, pictures: count, messages: count }),
});
const preview = z.object({ items: z.array(erasable), more: z.boolean(), unfinished: count });

export default async function erasingRoutes(app) {
  const clearLeftovers = handleLeftovers(app);
  handleErasures(app, clearLeftovers);

  async function around({ orgId }, write) {
    const reply = await write();
    await clearLeftovers(orgId).catch((err) => app.log.warn({ err }, 'A job will finish this erasure'));
    return reply;
  }
  commandRoutes(app, { config: ADMINS, idName: 'taskId', around })('POST /tasks/:id/erase', eraseTask, {
    summary: 'Erase everything about a finished task’s customer',
  });
  commandRoutes(app, { config: ADMINS, result: erasure })('POST /erasures', startErasure, {
    summary: 'Start erasing many finished tasks',
    body: erasureSchema,
    status: 201,
  });

  const forAdmins = (url, { result, ...schema }, handler) =>
    app.get(url, { config: ADMINS, schema: { ...schema, response: { 200: result } } }, handler);
  forAdmins(
    '/erasures/:id',
    { summary: 'How far an erasure has come', result: erasure },
    ({ user, params }) => findErasure(app.db, user, params.id),
  );
  forAdmins(
    '/erasures/preview',
    {
      summary: 'What would go with a task, or with all that a search finds',
      querystring: erasurePreviewQuery,
      result: preview,
    },
    async ({ user, query }, reply) => {
      await expireDue(app);
      return app.readInTurn(callerOf(reply), (db) => previewErasure(db, user, query));
    },
  );
  forAdmins(
    '/erasures/due',
    {
      summary: 'How many tasks a period would erase now',
      querystring: periodQuery,
      result: z.object({ count }),
    },
    ({ user, query }, reply) =>
      app.readInTurn(callerOf(reply), async (db) => ({
        count: await countOldTasks(db, user.orgId, keptFrom(query.days, app.clock.steadyNow())),
      })),
  );

  app.get(
    '/erased-tasks',
    {
      schema: {
        summary: 'The tasks erased since a time, in that order',
        querystring: pageQuery.extend({ since: time('Since').optional() }),
        response: replies.pageOf(ofTask('id', 'erasedAt', 'erasedByName')),
      },
    },
    ({ user, query }) => listErasedTasks(app.db, user, query),
  );
}
