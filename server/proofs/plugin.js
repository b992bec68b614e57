import { canReadTask, isDispatcher } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { additionSchema, podSchema, reviewSchema } from '../../domain/proofs/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { isFinished } from '../../domain/tasks/statuses.js';
import { BY_ID, page } from '../db/paging.js';
import { DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import { pageOf } from '../http/replies.js';
import { createFileStore } from '../media/files.js';
import { podReply } from './podReply.js';
import { readPod, toPod } from './podStore.js';
import { createProofs } from './proofs.js';
import { createReceipts } from './receipt/receipts.js';
import { attemptOf, attemptsHeld, everHeldTask } from './taskAsSeen.js';

export default async function proofRoutes(app) {
  const { db, tasks } = app;
  const files = createFileStore(app.config.dataDir);
  const proofs = createProofs(app, files);
  const receiptOf = createReceipts(app, files);

  async function readablePod({ user, params }) {
    const pod = found(await readPod(db, user.orgId, params.id));
    const task = await tasks.find(pod.taskId);
    found(canReadTask(user, task) || pod.driverId === user.id);
    return { pod, task };
  }

  // A driver who is made a dispatcher may still have a proof on their phone.
  const forAuthors = {
    async onRequest({ user }) {
      if (isDispatcher(user) && !(await everHeldTask(db, user.id))) throw new Refusal('forbidden');
    },
  };

  const change = (url, access, status, schema, job) =>
    app.post(url, { ...access, schema: { ...schema, response: { [status]: podReply } } }, (request, reply) =>
      reply.code(status).write((trx) => job(trx, request)),
    );

  change(
    '/pods',
    forAuthors,
    201,
    { summary: 'Send a proof of delivery', body: podSchema },
    (trx, { user, body }) => proofs.submit(trx, user, body),
  );

  change(
    '/pods/:id/review',
    { config: DISPATCHERS },
    200,
    { summary: 'Accept a proof under review, or set it aside', body: reviewSchema },
    (trx, { user, params, body }) => proofs.review(trx, user, params.id, body.decision),
  );

  change(
    '/pods/:id/additions',
    forAuthors,
    201,
    { summary: 'Add a dated note or photo to one’s own proof', body: additionSchema },
    (trx, { user, params, body }) => proofs.add(trx, user, params.id, body),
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
      const task = found(await tasks.find(params.id));
      const all = db.selectFrom('pods').select(['id', 'pod']).where('taskId', '=', task.id);
      if (canReadTask(user, task)) return page(all, query, BY_ID, toPod);
      const own = await page(all.where('driverId', '=', user.id), query, BY_ID, toPod);
      found(own.items.length > 0 || (await attemptsHeld(db, task, user.id)).some(isFinished));
      return own;
    },
  );

  app.get(
    '/pods/:id',
    { schema: { summary: 'A proof', response: { 200: podReply } } },
    async (request) => (await readablePod(request)).pod,
  );

  app.get('/pods/:id/pdf', { schema: { summary: 'A proof’s receipt, as a PDF' } }, async (request, reply) => {
    const { pod, task } = await readablePod(request);
    const lastSeen = canReadTask(request.user, task) ? null : await attemptOf(db, task, pod);
    const pdf = await receiptOf(pod, { orgId: task.orgId, lastSeen });
    return reply
      .type('application/pdf')
      .header('content-disposition', `attachment; filename="proof-${pod.id}.pdf"`)
      .send(pdf);
  });
}
