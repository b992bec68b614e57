// Where one more task could go in a driver's day, and what it would do to the day. Times come from the estimates' rules.
import { isStarted } from '../estimates/day.js';
import { callsOf, timesOf } from '../estimates/estimate.js';
import { distanceKm } from '../places/distance.js';
import { isReporting } from '../tracking/eta.js';

const MINUTE_MS = 60_000;
// Each opening is a walk through the whole day, so a very long one has only those nearest to the task tried.
const MOST_OPENINGS = 60;

const asAccepted = (task) => ({ ...task, status: 'accepted', startedAt: null, arrivedAt: null });

/** Estimates leave out what has not been accepted, and a driver who is silent. Here the best guess is wanted. */
const asForeseen = (day) => ({
  ...day,
  row: isReporting(day.row, day.nowMs) ? day.row : undefined,
  stops: day.stops.map((task) => (task.status === 'assigned' ? asAccepted(task) : task)),
});

/** A driver with no round is taken to work from the depot, so that their driving compares with a round's. */
function callsFromDepot(day, depot) {
  const { ahead, made } = callsOf(day);
  if (!depot || day.stops.some(day.roundOf)) return { ahead, made };
  const origin = day.row ?? day.visited.at(-1);
  const calls = [...ahead, { from: ahead.at(-1)?.to ?? origin ?? depot, to: depot }];
  return { ahead: origin ? calls : [{ ...calls[0], from: depot }, ...calls.slice(1)], made };
}

/** Each `{index, round?, before?}`: anywhere in a round after what is started, or else the place that its window gives. */
function gapsIn({ stops, roundOf }, task) {
  const gaps = stops.flatMap((stop, index) => {
    const round = roundOf(stop);
    if (!round) return [];
    const km = distanceKm(stop, task);
    const isLast = !stops.some((other, at) => at > index && roundOf(other) === round);
    return [
      !isStarted(stop) && { round, index, before: stop, km },
      isLast && { round, index: index + 1, km: 0 },
    ];
  });
  if (gaps.length > 0)
    return gaps
      .filter(Boolean)
      .sort((a, b) => a.km - b.km)
      .slice(0, MOST_OPENINGS);
  return [{ index: stops.filter((stop) => isStarted(stop) || stop.windowStart <= task.windowStart).length }];
}

/** A `driversDay` as it is, and with the task in each opening. `legs` are the drives that `bestOpening` asks about. */
export function openingsFor(driversDay, task, depot) {
  const [day, added] = [asForeseen(driversDay), asAccepted(task)];
  const openings = gapsIn(day, task).map((gap) => {
    const stops = [...day.stops.slice(0, gap.index), added, ...day.stops.slice(gap.index)];
    const roundOf = (stop) => (stop === added ? gap.round : day.roundOf(stop));
    return { ...gap, calls: callsFromDepot({ ...day, stops, roundOf }, depot) };
  });
  const calls = callsFromDepot(day, depot);
  const everyCall = [...calls.made, ...calls.ahead, ...openings.flatMap((opening) => opening.calls.ahead)];
  return { day, added, calls, openings, legs: everyCall.filter((call) => call.from) };
}

const lateMs = ({ task, arriveAt }) => (task ? arriveAt - Date.parse(task.windowEnd) : 0);

/** The opening that makes the fewest late, and then adds the least driving. */
export function bestOpening({ day, added, calls, openings }, legOf) {
  const driving = (times) => times.reduce((sum, call) => sum + call.driveMinutes, 0);
  const asItIs = timesOf(day, calls, legOf);
  const lateAnyway = new Set(asItIs.filter((call) => lateMs(call) > 0).map(({ task }) => task));

  const outcomes = openings.map(({ round, before, calls }) => {
    const times = timesOf(day, calls, legOf);
    const own = times.find(({ task }) => task === added);
    const makesLate = times
      .filter((call) => call !== own && lateMs(call) > 0 && !lateAnyway.has(call.task))
      .map((call) => ({ task: call.task, minutes: Math.ceil(lateMs(call) / MINUTE_MS) }));
    const addedMinutes = Math.max(0, driving(times) - driving(asItIs));
    const finishAt = times.at(-1).leaveAt;
    return {
      round,
      before,
      arriveAt: own.arriveAt,
      finishAt,
      isLate: lateMs(own) > 0,
      makesLate,
      addedMinutes,
    };
  });
  const lateCount = ({ isLate, makesLate }) => Number(isLate) + makesLate.length;
  return outcomes.sort(
    (a, b) => lateCount(a) - lateCount(b) || a.isLate - b.isLate || a.addedMinutes - b.addedMinutes,
  )[0];
}
