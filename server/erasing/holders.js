// Everywhere outside a task's own tables that its customer is kept. Each of `HOLDERS` clears one such place, in the
// write that erases the task, from what `eraseLockedTask` gave.
import { ERASED_TITLE, withoutCustomer, withoutCustomers } from '../../domain/erasing/blanks.js';
import { searchMatcher } from '../../domain/tasks/search.js';
import { idList, inBatches } from '../db/bulk.js';
import { locked } from '../db/queries.js';
import { forgetImportsOf } from '../imports/forget.js';
import { blankDeliveries } from '../integrations/webhooks/deliveries.js';
import { endLinks } from '../links/ending.js';
import { detachMedia } from '../media/attachments.js';
import { forgetAddress, identify } from '../places/addresses/places.js';
import { announcePhotoRequest } from '../proofs/announcements.js';
import { updatePod } from '../proofs/outcomes/store.js';
import { podRowsOf, toPod } from '../proofs/queries.js';
import { editRounds } from '../rounds/edits.js';
import { detailFilters } from '../tasks/narrowing.js';
import { NEWS_JOB } from '../tasks/news.js';
import { toTask } from '../tasks/rows.js';
import { searchCandidates } from '../tasks/searchIndex.js';

const TAKEN_FROM_A_DRIVER = ['reassigned', 'withdrawn', 'released'];

const distinct = (records, field) => [...new Set(records.flatMap((record) => record[field] ?? []))];
const without = (task, data) => withoutCustomers(data, new Map([[task.id, task]]));

async function proofs(trx, { task }) {
  for (const before of (await podRowsOf(trx, task.id)).map(toPod)) {
    const pod = withoutCustomer(before, task);
    await updatePod(trx, task.orgId, pod);
    if (before.photoRequest) announcePhotoRequest(trx, task.orgId, pod);
  }
}

const changeMessage = (trx, id, columns) =>
  trx.updateTable('messages').set(columns).where('id', '=', id).execute();

async function linkedMessages(trx, { task }) {
  const rows = await trx
    .selectFrom('messages')
    .select(['id', 'threadId', 'text', 'photoKey', 'taskTitle'])
    .where('taskId', '=', task.id)
    .execute();
  for (const { id, threadId, ...content } of rows) {
    await changeMessage(trx, id, withoutCustomer(content, task));
    if (content.photoKey) await detachMedia(trx, { holderId: threadId, mediaId: content.photoKey });
  }
}

/** The message to a driver who lost several tasks at once links none, but quotes their titles. */
async function quotedTitles(trx, { copies, events, driverIds }) {
  if (driverIds.length === 0 || !events.some(({ type }) => TAKEN_FROM_A_DRIVER.includes(type))) return;
  const quoting = trx
    .selectFrom('messages')
    .select(['id', 'text'])
    .where('threadId', 'in', driverIds)
    .where('text', 'like', '% are no longer yours: “%');
  const titles = distinct(copies, 'title');
  for (const row of await locked(trx, quoting).execute()) {
    const text = titles.reduce((left, title) => left.replaceAll(`“${title}”`, `“${ERASED_TITLE}”`), row.text);
    if (text !== row.text) await changeMessage(trx, row.id, { text });
  }
}

const roundStops = (trx, { task, copies, events }) =>
  editRounds(trx, async (edits) => {
    for (const id of distinct([...copies, ...events], 'roundId')) {
      const round = await edits.open(id);
      if (round) round.stops = without(task, round.stops);
    }
  });

async function isAddressOfATask(trx, orgId, place) {
  // As a reference, because a search would take an address of digits alone for a phone number.
  const query = { reference: place.words.join(' ') };
  const ids = await searchCandidates(trx, orgId, query);
  const tasks = trx.selectFrom('tasks').select(['id', 'task']).where(detailFilters('tasks', query));
  const likely = ids
    ? tasks.where('id', 'in', idList(trx, JSON.stringify(ids)))
    : tasks.where('orgId', '=', orgId);
  for await (const row of inBatches(likely))
    if (identify(orgId, toTask(row).address).id === place.id) return true;
  return false;
}

/** An address stays while another task has it, or a regular customer's pin would be lost with each old task. */
async function rememberedAddresses(trx, { task: { orgId }, copies }) {
  for (const address of distinct(copies, 'address')) {
    const place = identify(orgId, address);
    if (!(await isAddressOfATask(trx, orgId, place))) await forgetAddress(trx, orgId, place);
  }
}

async function unsentNews(trx, { task }) {
  const jobs = trx
    .selectFrom('jobs')
    .select(['id', 'input'])
    .where((eb) => eb.and({ orgId: task.orgId, kind: NEWS_JOB }))
    .where('input', 'like', `%${task.id}%`);
  for (const job of await locked(trx, jobs).execute()) {
    const input = JSON.stringify(without(task, JSON.parse(job.input)));
    await trx.updateTable('jobs').set({ input }).where('id', '=', job.id).execute();
  }
}

async function searchesInDownloads(trx, { task, copies }) {
  const links = await trx
    .selectFrom('download_links')
    .innerJoin('sign_ins', 'sign_ins.id', 'signInId')
    .innerJoin('users', 'users.id', 'sign_ins.userId')
    .select(['download_links.id', 'path'])
    .where('orgId', '=', task.orgId)
    .execute();
  for (const { id, path } of links) {
    const search = new URLSearchParams(path.slice(path.indexOf('?'))).get('q');
    if (search && copies.some(searchMatcher(search)))
      await trx.deleteFrom('download_links').where('id', '=', id).execute();
  }
}

const pictures = (trx, { task }) => detachMedia(trx, { holderId: task.id });
const imports = (trx, { copies: [latest] }) => forgetImportsOf(trx, latest);
const unsentWebhooks = (trx, { task }) => blankDeliveries(trx, task);
const customersLinks = (trx, { task }) => endLinks(trx, task.id, { forGood: true });

export const HOLDERS = [
  proofs,
  pictures,
  linkedMessages,
  quotedTitles,
  roundStops,
  rememberedAddresses,
  imports,
  unsentNews,
  unsentWebhooks,
  searchesInDownloads,
  customersLinks,
];
