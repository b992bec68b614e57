// Importing twice: which task a row is, and what it changes there.
import { isOpen } from '../tasks/statuses.js';
import { foldText } from '../text.js';
import { wordingOf } from './cells/text.js';
import { PLACE_FIELDS, STOCK_FIELDS, TIME_FIELDS } from './fields.js';
import { sayingTo } from './problems.js';

const alone = (name, label) => [name, { label, from: [name], writes: [name] }];
const TIMES = [...TIME_FIELDS, 'secondWindow'];

/** What an update writes as one: the fields of the file that it comes `from`, and those of the task that it `writes`. */
const DETAILS = Object.entries({
  ...Object.fromEntries([
    alone('title', 'title'),
    alone('customerName', 'customer'),
    alone('customerPhone', 'phone'),
    alone('address', 'address'),
    alone('instructions', 'instructions'),
    alone('priority', 'priority'),
    alone('serviceMinutes', 'time at the door'),
    alone('load', 'load'),
    alone('requiresSignature', 'signature rule'),
  ]),
  pin: { label: 'pin', from: PLACE_FIELDS, writes: ['lat', 'lng', 'approximate'] },
  windowStart: { label: 'window', from: TIMES, writes: ['windowStart'] },
  windowEnd: { label: 'window', from: TIMES, writes: ['windowEnd'] },
  stock: { label: 'stock', from: STOCK_FIELDS, writes: ['stock'] },
  driver: { label: 'driver', from: ['driver'], writes: [] },
});

/**
 * What an order's cells say of each detail that its file has, as text: '' if nothing, and the cells as they are if
 * they cannot be read. A pin that the file does not give stands and falls with the address.
 */
export function statementsOf({ given, cells, problems }) {
  const statements = {};
  for (const [name, { from }] of DETAILS) {
    const its = cells.filter(({ field }) => from.includes(field));
    const isUnread = problems.some(({ field }) => from.includes(field)) || name === 'pin';
    if (name in given) statements[name] = JSON.stringify(given[name]);
    else if (its.length > 0)
      statements[name] = isUnread ? its.map(({ value }) => wordingOf(value)).join('') : '';
  }
  return statements;
}

export const referenceKey = (reference, day = '') => `${day} ${foldText(reference)}`;
export const contentKey = ({ customerName, address, windowStart, windowEnd }, day) =>
  [wordingOf(customerName), wordingOf(address), windowStart ?? day, windowEnd].join();

/** What makes an order the same as a task. */
export const keyOf = (task, day) =>
  task.reference ? referenceKey(task.reference, day) : contentKey(task, day);

export const wasAccepted = (task) =>
  Boolean(task.acceptedAt) || ['completed', 'failed'].includes(task.status);
export const isStillToDo = (task) => !task.withdrawnAt && (task.status === 'draft' || isOpen(task));

const stockText = (stock) =>
  JSON.stringify(stock.map(({ sku, description, expectedQty }) => [sku, description, expectedQty]));

function isSame(field, wanted, task) {
  if (field !== 'stock') return wanted[field] === task[field];
  const hasBarcode = ({ barcode }, at) => !barcode || barcode === task.stock[at].barcode;
  return stockText(wanted.stock) === stockText(task.stock) && wanted.stock.every(hasBarcode);
}

/** The details that were mended here, or whose cells changed since the task was last imported. */
function changedDetails({ order, mends }, { digests = {} }) {
  const mended = (mends?.cells ?? []).map(({ field }) => field);
  const isMended = (name, from) =>
    (name === 'pin' && mends?.pin) ||
    from.some(
      (field) => mended.includes(field) && !(name === 'pin' && field === 'address' && order.hasOwnPin),
    );
  return DETAILS.filter(
    ([name, { from }]) =>
      isMended(name, from) || (name in order.digests && order.digests[name] !== (digests[name] ?? '')),
  );
}

function changesTo(task, wanted, details) {
  const fields = details.flatMap(([, { writes }]) => writes).filter((field) => !isSame(field, wanted, task));
  const changes = Object.fromEntries(fields.map((field) => [field, wanted[field]]));
  const { windowStart, windowEnd } = { ...task, ...changes };
  return windowEnd < windowStart
    ? { ...changes, windowStart: wanted.windowStart, windowEnd: wanted.windowEnd }
    : changes;
}

function asUpdate(row, match) {
  const { order } = row;
  const { task } = match;
  const changed = changedDetails(row, match);
  const changes = changesTo(task, order.task, changed);
  const hasNewDriver =
    changed.some(([name]) => name === 'driver') && order.driverId && order.driverId !== task.assigneeId;
  const differing = changed.filter(([name, { writes }]) =>
    name === 'driver' ? hasNewDriver : writes.some((field) => field in changes),
  );
  // What was settled when the task was imported is not asked again.
  const isNews = ({ field }) =>
    changed.some(([, { from }]) => (field ? from.includes(field) : differing.length > 0));
  const verdict = { taskId: task.id, outcome: 'unchanged', problems: [] };
  if (!wasAccepted(task)) {
    const outcome = differing.length > 0 ? 'updated' : 'unchanged';
    return { ...verdict, outcome, changes, hasNewDriver, problems: order.problems.filter(isNews) };
  }
  if (differing.length === 0) return verdict;
  const labels = [...new Set(differing.map(([, { label }]) => label))].join(', ');
  sayingTo(verdict).report(
    undefined,
    `A driver has already accepted this task, so it is left alone. The file differs in: ${labels}.`,
  );
  return { ...verdict, outcome: 'leftAlone' };
}

/**
 * What committing a row would do: `{outcome, problems, taskId?, changes?, hasNewDriver}`. `candidates` are the tasks
 * with its key, oldest first, each `{task, digests?, isOwn}`: what its cells said when it was last imported, and
 * whether that was by another row of this import.
 */
export function judge(row, candidates) {
  const { order, twin } = row;
  const live = candidates.filter(({ task }) => !task.withdrawnAt);
  const isAlike = ({ task, digests }) =>
    digests
      ? ['title', 'address', 'pin'].every((name) => digests[name] === order.digests[name])
      : task.address === order.task.address;
  const matches = live.filter((candidate) => !candidate.isOwn && (!twin || isAlike(candidate)));
  const match = matches.find(isAlike) ?? matches[0];
  const verdict = match
    ? asUpdate(row, match)
    : { outcome: 'created', problems: [...order.problems], hasNewDriver: Boolean(order.driverId) };

  const say = sayingTo(verdict);
  const field = order.task.reference ? 'reference' : undefined;
  if (matches.length > 1)
    say.check(
      field,
      `${matches.length} tasks match this row. Confirm to take it for the one at ${match.task.address}.`,
    );
  if (!match && !twin && live.length > 0)
    say.check(field, 'Another row of this file is the same order. Confirm to make a second task.');
  if (!match && order.otherDay)
    say.check(
      field,
      `This reference is still to be delivered on ${order.otherDay}. Confirm to make a second task.`,
    );
  return verdict;
}
