import * as replies from '../http/replies.js';

/** Gives a function that copies, at every depth, only the fields that a schema names. */
export function copierOf(schema) {
  const { shape, element, innerType } = schema.def;
  if (innerType) return copierOf(innerType);
  if (element) {
    const copy = copierOf(element);
    return (list) => list && list.map(copy);
  }
  if (!shape) return (value) => value;
  const fields = Object.entries(shape).map(([name, field]) => ({ name, copy: copierOf(field) }));
  // V8 makes a slow hash table of an object that gains many fields one by one.
  const blank = Object.fromEntries(fields.map(({ name }) => [name, undefined]));
  return (source) => {
    if (!source) return source;
    const view = { ...blank };
    for (const { name, copy } of fields) view[name] = copy(source[name]);
    return view;
  };
}

/** The events that make up an offer. */
export const OFFER_EVENTS = ['created', 'offered', 'reassigned', 'edited'];

/** Of earlier drivers' work a group learns only `proofsInReview`, which warns them not to deliver twice. */
function asOffer(task) {
  const { lastEvent, costs } = task;
  return {
    ...task,
    proofCount: 0,
    proofFlags: [],
    costs: costs.filter((cost) => !cost.addedBy),
    lastEvent: OFFER_EVENTS.includes(lastEvent.type)
      ? lastEvent
      : { ...lastEvent, actorId: null, actorName: null, note: null },
  };
}

const driversCopy = copierOf(replies.driverTask);
const forDrivers = (task) => driversCopy(task.status === 'offered' ? asOffer(task) : task);
const dispatchersCopy = copierOf(replies.task);

/** A stored task's `roundId` is its sent round alone, so that no draft can reach a driver. */
function forDispatchers(task) {
  const view = dispatchersCopy(task);
  view.roundId ??= task.draftRoundId ?? null;
  return view;
}

const forCustomers = copierOf(replies.customerTask);

const VIEWS = {
  customer: forCustomers,
  driver: forDrivers,
  dispatcher: forDispatchers,
  admin: forDispatchers,
};

/** What a reader is shown of a task. No task leaves the server any other way. */
export const taskView = ({ role }, task) => VIEWS[role](task);
