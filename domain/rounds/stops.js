// A stop is one attempt of a task, so a task that failed and went out again can be two stops of one round.
import { isFinished } from '../tasks/statuses.js';
import { whySkipped } from './skips.js';

export const isOpenStop = (stop) => stop.state === 'open';

export const openTaskIds = (round) => round.stops.filter(isOpenStop).map((stop) => stop.taskId);

export const stopKey = ({ taskId, attempt }) => `${taskId} ${attempt}`;

/** The round's open stops with these tasks at `position` among them, or at the end. */
export function withStopsAt(round, taskIds, position = Infinity) {
  const others = openTaskIds(round).filter((id) => !taskIds.includes(id));
  return [...others.slice(0, position), ...taskIds, ...others.slice(position)];
}

export const finishedTaskIds = (round) =>
  round.stops.filter((stop) => !isOpenStop(stop)).map((stop) => stop.taskId);

export const visitOf = ({ id, lat, lng, windowStart, windowEnd, serviceMinutes, load }) => ({
  taskId: id,
  lat,
  lng,
  windowStart,
  windowEnd,
  serviceMinutes,
  load,
});

/** A task's present attempt as a stop of a sent round. */
export const sentStop = (task) => ({
  ...visitOf(task),
  attempt: task.attempt,
  driverId: task.assigneeId,
  state: isFinished(task) ? task.status : 'open',
  startedAt: task.startedAt,
  arrivedAt: task.arrivedAt,
  finishedAt: task.finishedAt,
  skip: null,
});

/** A task as a stop of a draft, which stands for an attempt still to come. `context` is as for `whySkipped`. */
export const draftStop = (task, context) => ({
  ...visitOf(task),
  attempt: null,
  driverId: context.driverId,
  state: 'open',
  startedAt: null,
  arrivedAt: null,
  finishedAt: null,
  skip: whySkipped(task, context),
  added: context.added,
});

/** `stops` with these open ones in place of its own. A finished stop keeps its number wherever it can. */
export function withOpenStops(stops, open) {
  const waiting = [...open];
  return [...stops.flatMap((stop) => (isOpenStop(stop) ? waiting.splice(0, 1) : stop)), ...waiting];
}

/** What a round's `version` guards, as a text to compare. Progress is no part of it. */
export const layoutOf = ({ driverId, state, startAt, start, end, stops }) =>
  JSON.stringify([driverId, state, startAt, start, end, stops.map(stopKey)]);
