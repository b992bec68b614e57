import { z } from 'zod';
import { flag } from '../../../domain/fields.js';
import { outcomesQuery, podsQuery } from '../../../domain/proofs/query.js';
import { STATE_LABELS } from '../../../domain/proofs/review.js';
import { callerOf } from '../../heavy/callers.js';
import { DISPATCHERS } from '../../http/access.js';
import { commandRoutes } from '../../http/commandRoutes.js';
import { pageOf } from '../../http/replies.js';
import { podReply } from '../podReply.js';
import { checkOutcome, checkPod } from './commands.js';
import { listOutcomes } from './queries.js';
import { toOutcome } from './rows.js';

const fieldsOf = ({ shape }, ...names) => Object.fromEntries(names.map((name) => [name, shape[name]]));
const maybeText = z.string().nullable();
const maybeTime = z.iso.datetime().nullable();

const outcomeReply = z
  .object({
    ...fieldsOf(podReply, 'id', 'taskId', 'attempt', 'driverId', 'driverName', 'capturedAt', 'flags', 'note'),
    ...fieldsOf(podReply.shape.task, 'title', 'reference', 'customerName', 'address'),
    ...fieldsOf(podReply, 'checkedAt', 'checkedByName'),
    kind: z.enum(['proof', 'failure']),
    state: z.enum([...Object.keys(STATE_LABELS), 'failed']),
    reason: maybeText,
    photos: z.array(z.object({ key: z.string(), title: maybeText, addedAt: maybeTime })),
    photoAskedAt: maybeTime,
    lastAddedAt: maybeTime,
  })
  .meta({ id: 'Outcome' });

const checkSchema = z.object({ checked: flag('“Checked”').default(true) });

export default async function outcomeRoutes(app) {
  const list = (url, schema, kind, toItem) =>
    app.get(url, { config: DISPATCHERS, schema }, ({ user, query }, reply) =>
      app.readInTurn(callerOf(reply), (db) => listOutcomes(db, user.orgId, { kind, ...query }, toItem)),
    );

  list(
    '/pods',
    { summary: 'Proofs, the latest captured first', querystring: podsQuery, response: pageOf(podReply) },
    'proof',
    (pod) => pod,
  );
  list(
    '/outcomes',
    {
      summary: 'Proofs and failed attempts in brief, the latest first',
      querystring: outcomesQuery,
      response: pageOf(outcomeReply),
    },
    'all',
    toOutcome,
  );

  commandRoutes(app, { config: DISPATCHERS, result: podReply })('POST /pods/:id/check', checkPod, {
    summary: 'Mark a proof as checked by the office, or take that back',
    body: checkSchema,
  });
  commandRoutes(app, { config: DISPATCHERS, result: outcomeReply })(
    'POST /outcomes/:id/check',
    checkOutcome,
    {
      summary: 'Mark a proof or a failed attempt as checked, or take that back',
      body: checkSchema,
    },
  );
}
