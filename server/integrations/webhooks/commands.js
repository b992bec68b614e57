import { randomBytes } from 'node:crypto';
import { Refusal } from '../../../domain/errors.js';
import { lockOrg } from '../../accounts/orgs.js';
import { newId } from '../../db/ids.js';
import { ADMINS, assertRole } from '../../http/access.js';
import { found } from '../../http/errors.js';
import { addJob } from '../../jobs/commands.js';
import { addTestDelivery, makeDue, SWEEP_JOB } from './deliveries.js';
import { ownWebhookRow, toWebhook, webhookRowsOf } from './queries.js';

const MAX_WEBHOOKS = 20;

const toColumns = ({ url, events, withLink }) => ({
  url,
  events: events ? JSON.stringify([...new Set(events)]) : null,
  withLink: Number(Boolean(withLink)),
});

export async function addWebhook(trx, admin, { origin, ...settings }) {
  assertRole(admin, ADMINS);
  const { id: orgId } = await lockOrg(trx, admin.orgId);
  if ((await webhookRowsOf(trx, orgId)).length >= MAX_WEBHOOKS)
    throw new Refusal('validation', `There can be ${MAX_WEBHOOKS} webhooks at most. Delete one first.`);
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  const row = { ...toColumns(settings), id: newId(), orgId, origin, secret, createdAt: trx.now() };
  await trx.insertInto('webhooks').values(row).execute();
  return toWebhook(row);
}

/** `apply(trx, row, input)` gets the row of one of the admin's own webhooks. */
const command =
  (apply) =>
  async (trx, admin, { id, ...input }) => {
    assertRole(admin, ADMINS);
    return apply(trx, await ownWebhookRow(trx, admin, id), input);
  };

export const changeWebhook = command(async (trx, row, changes) => {
  const columns = toColumns({ ...toWebhook(row), ...changes });
  await trx.updateTable('webhooks').set(columns).where('id', '=', row.id).execute();
  if (columns.url !== row.url) await makeDue(trx, { webhookId: row.id, state: 'waiting' });
  return toWebhook({ ...row, ...columns });
});

/** Its deliveries may be many, so a job clears them away. */
export const deleteWebhook = command(async (trx, row) => {
  await trx.deleteFrom('webhooks').where('id', '=', row.id).execute();
  await addJob(trx, { kind: SWEEP_JOB, orgId: row.orgId, input: { webhookId: row.id } });
  return {};
});

export const sendTest = command(addTestDelivery);

export const retryAll = command(async (trx, { id: webhookId }) => {
  for (const state of ['waiting', 'failed']) await makeDue(trx, { webhookId, state });
  return {};
});

/** Whatever else waits for the same task goes too, in its order. */
export const retryDelivery = command(async (trx, { id: webhookId }, { deliveryId: id }) => {
  const delivery = trx
    .selectFrom('webhook_deliveries')
    .select('taskId')
    .where((eb) => eb.and({ id, webhookId }));
  const { taskId } = found(await delivery.executeTakeFirst());
  await makeDue(trx, { id, state: 'failed' });
  await makeDue(trx, { webhookId, taskId, state: 'waiting' });
  return {};
});
