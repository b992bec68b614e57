import { dayIn } from '../days.js';
import { isOpen } from '../tasks/statuses.js';
import { inDriversOrder, sentRoundsOf } from './order.js';
import { isOpenStop } from './stops.js';

/** A driver's tasks in their order, each as `{id, task}` and, in a round, with that `round` and its `number` there. */
export function driversStops(tasks, { rounds, timeZone }) {
  const placeOf = sentRoundsOf(rounds);
  return inDriversOrder(tasks, { rounds, timeZone }).map((task) => {
    const { round, stop } = placeOf(task) ?? {};
    return { id: task.id, task, round, number: stop?.number };
  });
}

const roundsOf = (stops) =>
  [...new Set(stops.flatMap(({ round }) => round ?? []))].sort((a, b) => a.startAt.localeCompare(b.startAt));

/**
 * `driversStops` parted into today and each later day that has a round: `{date, isToday, rounds, stops, next, later}`.
 * Today also holds whatever is overdue or in progress, and as `later` the tasks of days with no round.
 */
export function driversDays(stops, { timeZone, today }) {
  function dateOf({ task, round }) {
    const date = dayIn(timeZone, round?.startAt ?? task.windowStart);
    return date > today && (round || isOpen(task)) ? date : today;
  }
  const isOn = (date) => (stop) =>
    dateOf(stop) === date || (date === today && stop.task.status === 'in_progress');
  const dates = [...new Set([today, ...stops.filter(({ round }) => round).map(dateOf)])].sort();
  const later = stops.filter((stop) => !dates.some((date) => isOn(date)(stop)));
  return dates.map((date) => {
    const own = stops.filter(isOn(date));
    const isToday = date === today;
    return {
      date,
      isToday,
      rounds: roundsOf(own),
      stops: own,
      next: own.find(({ task }) => isOpen(task)),
      later: isToday ? later : [],
    };
  });
}

/** A day's stops with the later tasks, the finished ones last. */
export function inListOrder({ stops, later }) {
  const open = stops.filter(({ task }) => isOpen(task));
  return [...open, ...later, ...stops.slice(open.length)];
}

/** A `{status}` for each stop of a day, with those whose task has since gone out again or left the driver's list. */
export function statusesOf({ stops, rounds }) {
  const listed = new Set(stops.map(({ round, number }) => `${round?.id} ${number}`));
  const gone = rounds.flatMap((round) =>
    round.stops.filter((stop) => !isOpenStop(stop) && !listed.has(`${round.id} ${stop.number}`)),
  );
  return [...stops.map(({ task }) => task), ...gone.map(({ state }) => ({ status: state }))];
}

/** The round that the driver has just ended: none of its stops is open, and they have begun nothing since. */
export function endedRound({ stops }) {
  if (stops.some(({ task }) => task.status === 'in_progress')) return undefined;
  const visited = stops.filter(({ task }) => task.startedAt && task.finishedAt);
  const { round } = visited.sort((a, b) => a.task.finishedAt.localeCompare(b.task.finishedAt)).at(-1) ?? {};
  return stops.some((stop) => stop.round === round && isOpen(stop.task)) ? undefined : round;
}
