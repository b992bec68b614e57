import { firstOrder } from '../../../../domain/rounds/firstOrder.js';
import { isOpenStop, openTaskIds } from '../../../../domain/rounds/stops.js';

export function notYetIn(round, tasks) {
  const present = new Set(openTaskIds(round));
  return tasks.filter(({ id }) => !present.has(id));
}

export const idsInFirstOrder = (tasks, from) => firstOrder(tasks, from ?? tasks[0]).map(({ id }) => id);

/** The ids of the tasks that would join a round, in an order to drive on in from its last stop. */
export const idsToAppend = (round, tasks) =>
  idsInFirstOrder(notYetIn(round, tasks), round.stops.findLast(isOpenStop) ?? round.start);

/** The rounds that these tasks are in now. */
export const roundsHolding = (tasks, rounds) =>
  rounds.filter(({ id }) => tasks.some(({ roundId, draftRoundId }) => id === roundId || id === draftRoundId));
