// A task's life. Each function takes a Task and gives the next one, or throws a Refusal. The server stores
// the result (and raises `revision`); the app lays the same result over its cache while an action is queued.
import { fieldRefusal, Refusal } from '../errors.js';
import { hasOneCurrency, MIXED_CURRENCIES } from '../money.js';
import { MAX_COSTS } from './schemas.js';
import { isAtSite } from '../tracking/arrival.js';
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
  acceptLateProof: { from: NOT_COMPLETED, verb: 'be completed' },
  sendOut: { from: NOT_COMPLETED, verb: 'be reassigned' },
  withdraw: { from: NOT_COMPLETED, verb: 'be withdrawn' },
  edit: { from: NOT_COMPLETED, verb: 'be edited' },
  release: { from: OPEN_STATUSES, verb: 'be released' },
  tickStep: { from: ACTIVE_STATUSES, verb: 'have its steps ticked' },
  addCost: { from: ACTIVE_STATUSES, verb: 'have costs added' },
};

export const EXPIRY_GRACE_MS = 24 * 60 * 60 * 1000;

export const allows = (task, action) => TRANSITIONS[action].from.includes(task.status);

function assertAllows(task, action) {
  if (allows(task, action)) return;
  const status = STATUS_LABELS[task.status].toLowerCase();
  throw new Refusal(
    'invalid_transition',
    `This task is ${status}, so it cannot ${TRANSITIONS[action].verb}.`,
  );
}

function advance(task, action, changes) {
  assertAllows(task, action);
  return { ...task, ...changes, version: task.version + 1 };
}

const awaitsReview = (task) => task.proofsInReview > 0;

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
    withdrawnAt: null,
    takenBack: false,
  });

export const fail = (task, { reason, note = null, photoKeys = [], at }) =>
  advance(task, 'fail', {
    status: 'failed',
    failReason: reason,
    reasonNote: note,
    failPhotoKeys: photoKeys,
    finishedAt: at,
    needsAction: true,
  });

export const isDueToExpire = (task, nowMs) =>
  allows(task, 'expire') && nowMs - Date.parse(task.windowEnd) > EXPIRY_GRACE_MS;

export const expire = (task, { at }) =>
  advance(task, 'expire', { status: 'expired', finishedAt: at, needsAction: true });

/** Everything that belongs to one attempt, as it stands before the task goes out. */
export const freshAttempt = (task) => ({
  status: 'draft',
  assigneeId: null,
  groupId: null,
  vehicleId: null,
  rejectReason: null,
  failReason: null,
  reasonNote: null,
  failPhotoKeys: [],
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

export function edit(task, changes) {
  const edited = advance(task, 'edit', { ...changes, takenBack: isFinished(task) });
  // An arrival at the wrong address is no arrival at the corrected one.
  return isAtSite(edited, task) ? edited : { ...edited, arrivedAt: null };
}

export function tickStep(task, { stepId, done, at }) {
  assertAllows(task, 'tickStep');
  if (!task.steps.some((step) => step.id === stepId)) {
    throw new Refusal('not_found', 'The dispatcher removed this step.');
  }
  const tick = (step) => (step.done === done ? step : { ...step, done, doneAt: done ? at : null });
  return { ...task, steps: task.steps.map((step) => (step.id === stepId ? tick(step) : step)) };
}

/** `cost` is a whole CostLine, id included. Like a step tick, it leaves `version` alone. */
export function addCost(task, cost) {
  assertAllows(task, 'addCost');
  if (task.costs.some(({ id }) => id === cost.id)) return task;
  const costs = [...task.costs, cost];
  if (!hasOneCurrency(costs)) throw fieldRefusal('currency', MIXED_CURRENCIES);
  if (costs.length > MAX_COSTS) throw fieldRefusal('label', `A task can have ${MAX_COSTS} costs at most.`);
  return { ...task, costs };
}
