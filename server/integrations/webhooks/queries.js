import { sql } from 'kysely';
import { toIso } from '../../clock.js';
import { idList } from '../../db/bulk.js';
import { BY_ID, narrow, page } from '../../db/paging.js';
import { prepared } from '../../db/queries.js';
import { found } from '../../http/errors.js';
import { toTask } from '../../tasks/rows.js';

/** The `taskId` of a test. */
export const NO_TASK = '';

export const toWebhook = ({ id, url, events, withLink, createdAt }) => ({
  id,
  url,
  events: JSON.parse(events),
  withLink: Boolean(withLink),
  createdAt: toIso(createdAt),
});

const toDelivery = (row) => ({
  id: row.id,
  type: row.type,
  taskId: row.taskId || null,
  taskTitle: row.task && toTask(row).title,
  state: row.state,
  tries: row.tries,
  status: row.status,
  problem: row.problem,
  createdAt: toIso(row.createdAt),
  triedAt: toIso(row.triedAt),
  nextTryAt: toIso(row.dueAt || null),
});

const webhooksOf = (db, orgId) => db.selectFrom('webhooks').selectAll().where('orgId', '=', orgId);
const ofOrg = prepared((db, $) => webhooksOf(db, $.orgId).orderBy('id'));
const byId = prepared((db, $) => db.selectFrom('webhooks').selectAll().where('id', '=', $.id));

export const webhookRowsOf = async (db, orgId) => (await ofOrg(db, { orgId })).rows;
export const webhookRow = async (db, id) => (await byId(db, { id })).rows[0];

export async function ownWebhookRow(db, { orgId }, id) {
  const row = await webhookRow(db, id);
  return found(row?.orgId === orgId && row);
}

const itsDeliveries = (eb, state) =>
  eb.selectFrom('webhook_deliveries').whereRef('webhookId', '=', 'webhooks.id').where('state', '=', state);

export function listWebhooks(db, orgId, query) {
  const count = (state) => (eb) =>
    itsDeliveries(eb, state).where('taskId', '!=', NO_TASK).select(eb.fn.countAll().as('count')).as(state);
  const counted = webhooksOf(db, orgId).select(count('waiting')).select(count('failed'));
  return page(counted, query, BY_ID, (row) => ({
    ...toWebhook(row),
    waiting: row.waiting,
    failed: row.failed,
  }));
}

export async function listDeliveries(db, admin, webhookId, query) {
  await ownWebhookRow(db, admin, webhookId);
  const deliveries = db
    .selectFrom('webhook_deliveries')
    .select(['id', 'type', 'taskId', 'state', 'tries', 'status', 'problem', 'createdAt', 'triedAt', 'dueAt'])
    .select((eb) => eb.selectFrom('tasks').select('task').whereRef('tasks.id', '=', 'taskId').as('task'));
  const conditions = [['webhookId', '=', webhookId], query.state && ['state', '=', query.state]];
  return page(narrow(deliveries, conditions), query, { ...BY_ID, direction: 'desc' }, toDelivery);
}

const selectDueWebhooks = prepared((db, $) =>
  db
    .selectFrom('webhooks')
    .leftJoin('jobs', 'jobs.id', 'webhooks.id')
    .select(['webhooks.id', 'webhooks.orgId', 'jobs.id as jobId'])
    .where((eb) => itsDeliveries(eb, 'waiting').select(eb.fn.min('dueAt').as('dueAt')), '<=', $.now),
);

/** Each `{id, orgId, jobId?}` that has something to send. */
export const dueWebhooks = async (db, now) => (await selectDueWebhooks(db, { now })).rows;

const waitingFor = (db, $, table = 'webhook_deliveries') =>
  db.selectFrom(table).where('webhookId', '=', $.webhookId).where('state', '=', 'waiting');

const firstInLine = (db, $, taskId) =>
  waitingFor(db, $).where('taskId', '=', taskId).orderBy('revision').orderBy('id').limit(sql.lit(1));

const selectFirst = prepared((db, $) => firstInLine(db, $, $.taskId).selectAll());

const selectDue = prepared((db, $) =>
  waitingFor(db, $, 'webhook_deliveries as due')
    .selectAll()
    .select(firstInLine(db, $, sql.ref('due.taskId')).select('id').as('firstId'))
    .where('dueAt', '<=', $.now)
    .where('taskId', 'not in', idList(db, $.except))
    .orderBy('dueAt')
    .orderBy('id')
    .limit($.limit),
);

/** The first in line of each task that has a delivery due, `except` some tasks. New ones come before retries. */
export async function nextDeliveries(db, webhookId, { now, except, limit }) {
  const { rows } = await selectDue(db, { webhookId, now, except: JSON.stringify(except), limit });
  const firstOf = async (taskId) =>
    rows.find((row) => row.taskId === taskId && row.id === row.firstId) ??
    (await selectFirst(db, { webhookId, taskId })).rows;
  return (await Promise.all([...new Set(rows.map((row) => row.taskId))].map(firstOf))).flat();
}
