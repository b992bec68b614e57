import { canReadEvidence, isDispatcher } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { additionSchema, podSchema, reviewSchema } from '../../domain/proofs/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { isFinished } from '../../domain/tasks/statuses.js';
import { BY_ID, page } from '../db/paging.js';
import { callerOf, limitDownloads } from '../heavy/callers.js';
import { DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { found } from '../http/errors.js';
import { pageOf } from '../http/replies.js';
import { createFileStore } from '../media/files.js';
import { findTask } from '../tasks/queries.js';
import { proofCommands as commands } from './commands.js';
import { podReply } from './podReply.js';
import { bytesOfPod, readPod, toPod } from './queries.js';
import { createReceipts } from './receipt/receipts.js';
import { attemptOf, attemptsHeld, everHeldTask } from './taskAsSeen.js';

export default async function proofRoutes(app) {
  const { db } = app;
  const files = createFileStore(app.config.dataDir);
  const receiptOf = createReceipts(app, files);

  async function readablePod({ user, params }) {
    const pod = found(await readPod(db, user.orgId, params.id));
    const task = await findTask(app, pod.taskId);
    found(canReadEvidence(user, task) || pod.driverId === user.id);
    return { pod, task };
  }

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
    async (request) => (await readablePod(request)).pod,
  );

  app.get(
    '/pods/:id/pdf',
    {
      preHandler: limitDownloads({ atOnce: 4, mostWaiting: 500 }),
      schema: { summary: 'A proof’s receipt, as a PDF' },
    },
    async (request, reply) => {
      const { pod, task } = await readablePod(request);
      const lastSeen = canReadEvidence(request.user, task) ? null : await attemptOf(db, task, pod);
      const pdf = await receiptOf(pod, { orgId: task.orgId, lastSeen }, callerOf(reply));
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="proof-${pod.id}.pdf"`)
        .send(pdf);
    },
  );
}
