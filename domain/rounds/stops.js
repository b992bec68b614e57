// A stop is one attempt of a task, so a task that failed and went out again can be two stops of one round.

export const isOpenStop = (stop) => stop.state === 'open';

export const openTaskIds = (round) => round.stops.filter(isOpenStop).map((stop) => stop.taskId);

export const stopKey = ({ taskId, attempt }) => `${taskId} ${attempt}`;

/** The round's open stops with these tasks at `position` among them, or at the end. */
export function withStopsAt(round, taskIds, position = Infinity) {
  const others = openTaskIds(round).filter((id) => !taskIds.includes(id));
  return [...others.slice(0, position), ...taskIds, ...others.slice(position)];
}
