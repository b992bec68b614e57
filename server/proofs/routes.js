import { z } from 'zod';
import { canReadEvidence, isDispatcher } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { requestForDriver } from '../../domain/proofs/photoRequests.js';
import {
  additionSchema,
  paperProofSchema,
  photoRequestSchema,
  podSchema,
  reviewSchema,
} from '../../domain/proofs/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { isFinished } from '../../domain/tasks/statuses.js';
import { BY_ID, page } from '../db/paging.js';
import { DISPATCHERS, DRIVERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { found } from '../http/errors.js';
import { pageOf } from '../http/replies.js';
import { findTask } from '../tasks/queries.js';
import { proofCommands as commands } from './commands.js';
import exportRoutes from './export/routes.js';
import outcomeRoutes from './outcomes/routes.js';
import { photoRequest, podReply } from './podReply.js';
import { bytesOfPod, podsAwaitingPhoto, toPod } from './queries.js';
import { readablePod } from './readable.js';
import receiptRoutes from './receipt/routes.js';
import { attemptsHeld, everHeldTask } from './taskAsSeen.js';

const text = z.string();
const driversRequest = photoRequest
  .extend({ podId: text, taskId: text, taskTitle: text, customerName: text, address: text })
  .meta({ id: 'PhotoRequest' });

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
  dispatcher('POST /pods/:id/photo-requests', commands.askForPhoto, {
    summary: 'Ask a proof’s driver for another photo',
    body: photoRequestSchema,
    status: 201,
  });
  dispatcher('DELETE /pods/:id/photo-requests/:requestId', commands.withdrawPhotoRequest, {
    summary: 'Withdraw a request for another photo',
  });
  commandRoutes(app, { ...ofPod, idName: 'taskId', config: DISPATCHERS })(
    'POST /tasks/:id/paper-proof',
    commands.enterFromPaper,
    {
      summary: 'Complete a task from a photo of its paper note',
      body: paperProofSchema,
      status: 201,
    },
  );

  app.get(
    '/photo-requests',
    {
      config: DRIVERS,
      schema: {
        summary: 'The photos that this driver has been asked for',
        querystring: pageQuery,
        response: pageOf(driversRequest),
      },
    },
    ({ user, query }) =>
      page(podsAwaitingPhoto(db, user.id).select(['id', 'pod']), query, BY_ID, (row) =>
        requestForDriver(toPod(row)),
      ),
  );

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
