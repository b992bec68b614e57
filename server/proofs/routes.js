import { canReadEvidence, isDispatcher } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { additionSchema, podSchema, reviewSchema } from '../../domain/proofs/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { isFinished } from '../../domain/tasks/statuses.js';
import { BY_ID, page } from '../db/paging.js';
import { DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { found } from '../http/errors.js';
import { pageOf } from '../http/replies.js';
import { findTask } from '../tasks/queries.js';
import { proofCommands as commands } from './commands.js';
import exportRoutes from './export/routes.js';
import outcomeRoutes from './outcomes/routes.js';
import { podReply } from './podReply.js';
import { bytesOfPod, toPod } from './queries.js';
import { readablePod } from './readable.js';
import receiptRoutes from './receipt/routes.js';
import { attemptsHeld, everHeldTask } from './taskAsSeen.js';

export default async function proofRoutes(app) {
  const { db } = app;
  for (const routes of [outcomeRoutes, receiptRoutes, exportRoutes]) app.register(routes);

  // A driver who is made a dispatcher may still have a proof on their phone.
  async function onlyAuthors({ user }) {
    if (isDispatcher(user) && !(await everHeldTask(db, user.id))) throw new Refusal('forbidden');
  }

  const ofPod = { idName: 'podId', result: podReply };
  const author = commandRoutes(app, { ...ofPod, onRequest: onlyAuthors });
  const dispatcher = commandRoutes(app, { ...ofPod, config: DISPATCHERS });
  author('POST /pods', commands.submit, {
    summary: 'Send a proof of delivery',
    body: podSchema,
    status: 201,
  });
  dispatcher('POST /pods/:id/review', commands.review, {
    summary: 'Accept a proof under review, or set it aside',
    body: reviewSchema,
  });
  author('POST /pods/:id/additions', commands.add, {
    summary: 'Add a dated note or photo to one’s own proof',
    body: additionSchema,
    status: 201,
  });

  app.get(
    '/tasks/:id/pods',
    {
      schema: {
        summary: 'A task’s proofs, oldest first',
        querystring: pageQuery,
        response: pageOf(podReply),
      },
    },
    async ({ user, params, query }) => {
      const task = found(await findTask(app, params.id));
      const all = db.selectFrom('pods').select(['id', 'pod']).where('taskId', '=', task.id);
      const pageFrom = (pods) => page(pods, { ...query, sizeOf: bytesOfPod, rowsAtOnce: 10 }, BY_ID, toPod);
      if (canReadEvidence(user, task)) return pageFrom(all);
      const own = await pageFrom(all.where('driverId', '=', user.id));
      found(own.items.length > 0 || (await attemptsHeld(db, task, user.id)).some(isFinished));
      return own;
    },
  );

  app.get(
    '/pods/:id',
    { schema: { summary: 'A proof', response: { 200: podReply } } },
    async ({ user, params }) => (await readablePod(app, user, params.id)).pod,
  );
}
