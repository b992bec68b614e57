import { canReadEvidence } from '../../../domain/accounts/access.js';
import { Refusal } from '../../../domain/errors.js';
import { outcomeFileName } from '../../../domain/proofs/fileNames.js';
import { receiptQuery } from '../../../domain/proofs/query.js';
import { orgRow } from '../../accounts/orgs.js';
import { sendAttachment } from '../../exports/attachment.js';
import { callerOf, limitDownloads } from '../../heavy/callers.js';
import { DISPATCHERS } from '../../http/access.js';
import { attemptQuery } from '../../tasks/routes.js';
import { readFailure } from '../outcomes/queries.js';
import { readablePod } from '../readable.js';
import { attemptOf } from '../taskAsSeen.js';

/** `options` are those of `app.receiptOf`. */
export async function sendReceipt(reply, record, options, caller = callerOf(reply)) {
  const { db, receiptOf } = reply.server;
  const { orgId } = reply.request.user;
  const name = `${outcomeFileName(record, (await orgRow(db, orgId)).timeZone)}.pdf`;
  const pdf = await receiptOf(record, { orgId, ...options }, caller);
  return sendAttachment(reply, { name, type: 'application/pdf' }, pdf);
}

export default async function receiptRoutes(app) {
  const { db } = app;
  const preHandler = limitDownloads({ atOnce: 4, mostWaiting: 500 });

  app.get(
    '/pods/:id/pdf',
    { preHandler, schema: { summary: 'A proof’s receipt, as a PDF', querystring: receiptQuery } },
    async ({ user, params, query: { copy } }, reply) => {
      const { pod, task } = await readablePod(app, user, params.id);
      const lastSeen = canReadEvidence(user, task) ? null : await attemptOf(db, task, pod);
      return sendReceipt(reply, pod, { copy, lastSeen });
    },
  );

  app.get(
    '/tasks/:id/pdf',
    {
      config: DISPATCHERS,
      preHandler,
      schema: {
        summary: 'The record of a failed attempt, by default the latest, as a PDF',
        querystring: receiptQuery.extend(attemptQuery.shape),
      },
    },
    async ({ user, params, query }, reply) => {
      const failure = await readFailure(db, user.orgId, params.id, query.attempt);
      if (!failure) throw new Refusal('not_found', 'There is no such failed attempt.');
      return sendReceipt(reply, failure, { copy: query.copy });
    },
  );
}
