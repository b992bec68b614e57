// A task's life. Each function takes a Task and gives the next one, or throws a Refusal. The server stores
// the result (and raises `revision`); the app lays the same result over its cache while an action is queued.
import { fieldRefusal, Refusal } from '../errors.js';
import { hasOneCurrency, MIXED_CURRENCIES } from '../money.js';
import { otherCosts, recordsInReview } from './lateRecords.js';
import { MAX_COSTS } from './schemas.js';
import { ACTIVE_STATUSES, isFinished, isOpen, OPEN_STATUSES, STATUS_LABELS, STATUSES } from './statuses.js';

const NOT_COMPLETED = STATUSES.filter((status) => status !== 'completed');

/** The statuses that each action may start from, and how a refusal words it. */
const TRANSITIONS = {
  accept: { from: ['assigned', 'offered'], verb: 'be accepted' },
  reject: { from: ['assigned'], verb: 'be rejected' },
  start: { from: ['accepted'], verb: 'be started' },
  complete: { from: ['in_progress'], verb: 'be completed' },
  fail: { from: ['in_progress'], verb: 'be marked failed' },
  expire: { from: ['assigned', 'offered', 'accepted'], verb: 'expire' },
  restore: { from: ['expired'], verb: 'be restored' },
  acceptLateProof: { from: NOT_COMPLETED, verb: 'be completed' },
  // Not a failed or rejected task: that would take the place of its driver's own report.
  completeFromPaper: { from: ['draft', ...OPEN_STATUSES, 'expired'], verb: 'be completed from a paper note' },
  acceptLateFailure: { from: OPEN_STATUSES, verb: 'be marked failed' },
  sendOut: { from: NOT_COMPLETED, verb: 'be reassigned' },
  withdraw: { from: NOT_COMPLETED, verb: 'be withdrawn' },
  edit: { from: NOT_COMPLETED, verb: 'be edited' },
  release: { from: OPEN_STATUSES, verb: 'be released' },
  tickStep: { from: ACTIVE_STATUSES, verb: 'have its steps ticked' },
  addCost: { from: ACTIVE_STATUSES, verb: 'have costs added' },
};

export const EXPIRY_GRACE_MS = 24 * 60 * 60 * 1000;

const NEED_A_CUSTOMER = ['sendOut', 'edit', 'restore', 'completeFromPaper'];

export const allows = (task, action) =>
  TRANSITIONS[action].from.includes(task.status) && !(task.erasedAt && NEED_A_CUSTOMER.includes(action));

export function assertAllows(task, action) {
  if (allows(task, action)) return;
  const status = task.erasedAt ? 'erased' : STATUS_LABELS[task.status].toLowerCase();
  throw new Refusal(
    'invalid_transition',
    `This task is ${status}, so it cannot ${TRANSITIONS[action].verb}.`,
  );
}

function advance(task, action, changes) {
  assertAllows(task, action);
  return { ...task, ...changes, version: task.version + 1 };
}

const awaitsReview = (task) => task.proofsInReview > 0 || recordsInReview(task).length > 0;

/** It ended badly or lost its driver, and is still on the board. */
function isStranded(task) {
  if (task.withdrawnAt || task.erasedAt) return false;
  return task.status === 'draft' ? task.attempt > 0 : isFinished(task) && task.status !== 'completed';
}

/** For when a review begins or ends. */
export const withNeedsAction = (task) => ({ ...task, needsAction: awaitsReview(task) || isStranded(task) });

export const accept = (task, { driverId, at }) =>
  advance(task, 'accept', {
    status: 'accepted',
    assigneeId: driverId,
    acceptedAt: at,
    seenAt: task.seenAt ?? at,
  });

export const reject = (task, { reason, note = null, at }) =>
  advance(task, 'reject', {
    status: 'rejected',
    roundId: null,
    rejectReason: reason,
    reasonNote: note,
    finishedAt: at,
    needsAction: true,
  });

export function start(task, { vehicleId, at }) {
  const started = advance(task, 'start', { status: 'in_progress', vehicleId, startedAt: at });
  if (!vehicleId) throw new Refusal('vehicle_required');
  return started;
}

function completion(task, { delivered = [], at }) {
  const quantities = new Map(delivered.map((line) => [line.stockLineId, line.deliveredQty]));
  return {
    status: 'completed',
    stock: task.stock.map((line) => ({ ...line, deliveredQty: quantities.get(line.id) ?? line.expectedQty })),
    finishedAt: at,
    needsAction: awaitsReview(task),
  };
}

/** `delivered` is a proof's `[{stockLineId, deliveredQty}]`; lines that it leaves out were delivered in full. */
export const complete = (task, proof) => advance(task, 'complete', completion(task, proof));

/** A dispatcher accepts a proof under review: the task becomes its author's, completed. */
export const acceptLateProof = (task, { driverId, vehicleId = null, ...proof }) =>
  advance(task, 'acceptLateProof', {
    ...completion(task, proof),
    assigneeId: driverId,
    groupId: null,
    vehicleId,
    rejectReason: null,
    failReason: null,
    reasonNote: null,
    failPhotoKeys: [],
    failFlags: [],
    withdrawnAt: null,
    takenBack: false,
  });

const failure = ({ reason, note = null, photoKeys = [], flags = [], at }) => ({
  status: 'failed',
  failReason: reason,
  reasonNote: note,
  failPhotoKeys: photoKeys,
  failFlags: flags,
  finishedAt: at,
  needsAction: true,
});

export const fail = (task, report) => advance(task, 'fail', failure(report));

/** A dispatcher accepts a failure report under review, though its Start may never have got through. */
export const acceptLateFailure = (task, report) => advance(task, 'acceptLateFailure', failure(report));

export const isDueToExpire = (task, nowMs) =>
  allows(task, 'expire') && nowMs - Date.parse(task.windowEnd) > EXPIRY_GRACE_MS;

export const expire = (task, { at }) =>
  advance(task, 'expire', { status: 'expired', finishedAt: at, needsAction: true });

/**
 * It expired by a clock that ran fast, and nobody has dealt with it since: no dispatcher, and no driver whose proof
 * or report awaits review. One that was sent ahead of its window, and later than now, ran its course on one clock.
 */
export function expiredTooSoon(task, nowMs) {
  if (!allows(task, 'restore') || task.takenBack || task.proofsInReview > 0) return false;
  if (recordsInReview(task).some(({ kind }) => kind === 'failure')) return false;
  const sentMs = Date.parse(task.sentAt);
  const ranItsCourse = nowMs < sentMs && sentMs < Date.parse(task.windowEnd);
  return !ranItsCourse && !isDueToExpire(restore(task), nowMs);
}

/** Undoes an expiry, within the same attempt. */
export function restore(task) {
  const waiting = task.assigneeId ? 'assigned' : 'offered';
  const status = task.acceptedAt ? 'accepted' : waiting;
  return withNeedsAction(advance(task, 'restore', { status, finishedAt: null }));
}

/** Everything that belongs to one attempt, as it stands before the task goes out. */
export const freshAttempt = (task) => ({
  status: 'draft',
  assigneeId: null,
  groupId: null,
  roundId: null,
  vehicleId: null,
  rejectReason: null,
  failReason: null,
  reasonNote: null,
  failPhotoKeys: [],
  failFlags: [],
  ...(task.changes && { changes: [] }),
  ...(task.dispatchNote && { dispatchNote: null }),
  seenAt: null,
  acceptedAt: null,
  startedAt: null,
  arrivedAt: null,
  finishedAt: null,
  withdrawnAt: null,
  takenBack: false,
  needsAction: awaitsReview(task),
  steps: task.steps.map((step) => ({ ...step, done: false, doneAt: null })),
  stock: task.stock.map((line) => ({ ...line, deliveredQty: null })),
});

export const sendOut = (task, { assigneeId, groupId }) =>
  advance(task, 'sendOut', {
    ...freshAttempt(task),
    ...(assigneeId ? { status: 'assigned', assigneeId } : { status: 'offered', groupId }),
    attempt: task.attempt + 1,
  });

/** Off the board. An open task returns to draft; a rejected, failed or expired one keeps its status. */
export const withdraw = (task, { at }) =>
  advance(task, 'withdraw', {
    ...(isOpen(task) && freshAttempt(task)),
    needsAction: awaitsReview(task),
    withdrawnAt: at,
    takenBack: isFinished(task),
  });

/** Its driver or group is gone: back to the dispatcher as a draft that needs action. */
export const release = (task) => advance(task, 'release', { ...freshAttempt(task), needsAction: true });

export const edit = (task, changes) => advance(task, 'edit', { ...changes, takenBack: isFinished(task) });

/** `text` is the step as the driver read it: a tick that waited offline does not count for other words. */
export function tickStep(task, { stepId, text, done, at }) {
  assertAllows(task, 'tickStep');
  const ticked = task.steps.find((step) => step.id === stepId);
  if (!ticked) throw new Refusal('not_found', 'The dispatcher removed this step.');
  if (text && text !== ticked.text) throw new Refusal('not_found', 'The dispatcher rewrote this step.');
  const tick = (step) => (step.done === done ? step : { ...step, done, doneAt: done ? at : null });
  return { ...task, steps: task.steps.map((step) => (step.id === stepId ? tick(step) : step)) };
}

/** The task with this whole CostLine, in place of any with its id. Like a step tick, it leaves `version` alone. */
export function withCost(task, cost) {
  const costs = task.costs.some(({ id }) => id === cost.id)
    ? task.costs.map((old) => (old.id === cost.id ? cost : old))
    : [...task.costs, cost];
  if (!hasOneCurrency(costs)) throw fieldRefusal('currency', MIXED_CURRENCIES);
  if (costs.length > MAX_COSTS) throw fieldRefusal('label', `A task can have ${MAX_COSTS} costs at most.`);
  return { ...task, costs };
}

export const withoutCost = (task, cost) => ({ ...task, costs: otherCosts(task, cost) });

export function addCost(task, cost) {
  assertAllows(task, 'addCost');
  return task.costs.some(({ id }) => id === cost.id) ? task : withCost(task, cost);
}

/** A cost that a driver added, which can be corrected in any status. The office's own are edited with the task. */
export function driverCost(task, costId) {
  const cost = task.costs.find(({ id, addedBy }) => id === costId && addedBy);
  if (!cost) throw new Refusal('not_found', 'This cost is no longer on the task.');
  return cost;
}
