import { walkStops } from '../rounds/schedule.js';
import { isOpenStop } from '../rounds/stops.js';
import { canEstimate } from '../tracking/eta.js';
import { silenceReason } from '../tracking/freshness.js';
import { countStops } from '../tracking/progress.js';
import { punctuality } from '../tracking/punctuality.js';
import { itineraryOf } from './itinerary.js';
import { callsMade, paceOf } from './pace.js';

const MINUTE_MS = 60_000;
const SLOWEST_KMH = 12;
const FASTEST_KMH = 110;

const toIso = (ms) => (ms === undefined ? null : new Date(ms).toISOString());

/** The calls that a driver has `made` and has `ahead`, and the `legs` that `estimateDay` will ask about. */
export function callsOf(day) {
  const ahead = itineraryOf(day);
  const made = ahead.length > 0 ? callsMade(day) : [];
  return { ahead, made, legs: [...ahead, ...made].filter((call) => call.from) };
}

// With no roads to go by, only the driver's own speed tells a motorway from a town.
function driveMinutes({ recentSpeedKmh }, { basis, minutes, distanceKm }, pace) {
  if (basis === 'roads' || typeof recentSpeedKmh !== 'number') return minutes * pace.driving;
  return (distanceKm / Math.min(FASTEST_KMH, Math.max(SLOWEST_KMH, recentSpeedKmh))) * 60;
}

/** Each call ahead with its `arriveAt`, `beginAt` and `leaveAt`, and whether a `straight` leg led to it. */
export function timesOf({ nowMs, lastFinishMs }, { ahead, made }, legOf) {
  const pace = paceOf(made, legOf);
  let straight = false;
  const visits = ahead.map((call, index) => {
    const { from, task, opensAt = -Infinity } = call;
    const leg = from && legOf(call);
    straight ||= leg?.basis === 'straight';
    const isOnSite = index === 0 && !from && task?.arrivedAt;
    const beganAt = isOnSite ? Math.max(Date.parse(task.arrivedAt), lastFinishMs, opensAt) : nowMs;
    const spentMs = Math.max(0, nowMs - beganAt);
    return {
      task,
      straight,
      opensAt,
      spentMs,
      driveMinutes: leg ? driveMinutes(from, leg, pace) : 0,
      doorMinutes: task ? Math.max(0, task.serviceMinutes * pace.doors - spentMs / MINUTE_MS) : 0,
    };
  });
  return walkStops(nowMs, visits).map((times, index) => ({ ...visits[index], ...times }));
}

/** The next visit against the one that the plan has at this point, which is another stop if the order was not kept. */
function minutesBehind({ roundOf, nowMs }, times) {
  const next = times.find(({ task }) => task && roundOf(task));
  const stops = next ? roundOf(next.task).stops : [];
  const planned = stops[stops.length - stops.filter(isOpenStop).length];
  if (!planned) return null;
  const beginsLateMs = next.beginAt - next.spentMs - Date.parse(planned.beginAt);
  return Math.round(Math.max(beginsLateMs, nowMs - Date.parse(planned.leaveAt)) / MINUTE_MS) || 0;
}

/**
 * One driver's part of `GET /estimates`: `{items, progress?}`. `legOf({from, to})` gives a drive's
 * `{minutes, distanceKm, basis}`, and `hasRoads(place)` says whether the map reaches a place.
 */
export function estimateDay(day, calls, { legOf, hasRoads }) {
  const { driverId, row, nowMs, stops, putOff, visited } = day;
  const times = timesOf(day, calls, legOf);
  const timed = times.filter(({ task }) => task);
  const isTimed = new Set(timed.map(({ task }) => task));
  const silence = row ? silenceReason(row, nowMs) : null;

  // The timed stops fill their places in the driver's order as they will be driven.
  const items = [...stops, ...putOff].map((listed, index) => {
    const { task, arriveAt, leaveAt, straight } = isTimed.has(listed) ? timed.shift() : { task: listed };
    const eta = canEstimate(task, row, nowMs) ? toIso(arriveAt) : null;
    return {
      taskId: task.id,
      driverId,
      eta,
      leaveAt: toIso(leaveAt),
      stopsBefore: driverId ? index : 0,
      risk: punctuality(task, row, nowMs, eta),
      basis: !straight && hasRoads(task) ? 'roads' : 'straight',
      stale: Boolean(silence),
    };
  });

  const counts = countStops([...visited, ...stops]);
  if (!driverId || counts.total === 0) return { items };
  const progress = {
    driverId,
    ...counts,
    behindMinutes: minutesBehind(day, times),
    finishAt: toIso(times.at(-1)?.leaveAt),
    silence,
    positionAt: row?.at ?? null,
  };
  return { items, progress };
}
