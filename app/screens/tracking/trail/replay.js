import { between } from '../../../../domain/places/lines.js';
import { bearingDeg } from '../../../../domain/tracking/marker.js';

const STATUS_AFTER = {
  accepted: 'accepted',
  started: 'in_progress',
  completed: 'completed',
  rejected: 'rejected',
  failed: 'failed',
};

const ENDS_A_VISIT = ['completed', 'failed'];

const GAP_LABELS = { off_shift: 'Not tracked', other_phone: 'Changed phone', jump: 'Position jumped' };
export const gapLabel = (gap) => GAP_LABELS[gap.break] ?? 'No positions';

/** When the driver set off for a task: the end of their last visit before reaching it. `events` come newest first. */
export function legStart(events, taskId) {
  const arrival = events.find((event) => event.taskId === taskId && event.type === 'arrived');
  const endsEarlierVisit = (event) =>
    event.taskId !== taskId && ENDS_A_VISIT.includes(event.type) && !(event.at > arrival?.at);
  return events.find(endsEarlierVisit)?.at;
}

const timed = (span) => ({ ...span, from: Date.parse(span.from), to: Date.parse(span.to) });

/** The line that was driven: along the `roads` where the server found them, and from fix to fix elsewhere. */
function pathOf(fixes, roads = []) {
  const spans = roads.map(timed);
  const onRoads = spans.flatMap(({ from, line }) =>
    line.map(([lat, lng, ms]) => ({ lat, lng, atMs: from + ms })),
  );
  const elsewhere = fixes.filter(({ atMs }) => !spans.some(({ from, to }) => from <= atMs && atMs <= to));
  return [...onRoads, ...elsewhere].sort((a, b) => a.atMs - b.atMs);
}

/** A trail and its TaskEvents, with times as numbers, as the unbroken `stretches` and one `timeline`. */
export function prepareReplay(trail, events) {
  const fixes = trail.items.map((fix) => ({ ...fix, atMs: Date.parse(fix.at) }));
  const gaps = trail.gaps.map(timed);
  const stops = trail.stops.map((stop, index) => ({
    ...timed(stop),
    id: `stop ${index}`,
    label: `${index + 1}`,
  }));
  const gapEnds = new Set(gaps.map(({ to }) => to));
  const stretches = [];
  const path = pathOf(fixes, trail.roads);
  for (const point of path) {
    if (gapEnds.delete(point.atMs) || stretches.length === 0) stretches.push([]);
    stretches.at(-1).push(point);
  }
  const timeline = [
    ...events.map((event) => ({ id: event.id, atMs: Date.parse(event.at), event })).reverse(),
    ...stops.map((stop) => ({ id: stop.id, atMs: stop.from, stop })),
    ...gaps.map((gap) => ({ id: `gap ${gap.from}`, atMs: gap.from + 1, gap })),
  ].sort((a, b) => a.atMs - b.atMs);
  const times = [fixes[0], fixes.at(-1), timeline[0], timeline.at(-1)]
    .filter(Boolean)
    .map(({ atMs }) => atMs);
  return {
    fixes,
    path,
    stretches,
    stops,
    gaps,
    timeline,
    startMs: Math.min(...times),
    endMs: Math.max(...times),
  };
}

/** Where the driver was. In a gap nobody knows, so that is the last fix before it, with that gap as `inGap`. */
export function whereAt({ fixes, path, gaps }, atMs) {
  const isPast = (point) => point.atMs <= atMs;
  const index = path.findLastIndex(isPast);
  if (index < 0) return null;
  const [fix, next] = [{ ...fixes.findLast(isPast), ...path[index] }, path[index + 1]];
  const inGap = gaps.find(({ from, to }) => from < atMs && atMs < to);
  if (!next || gaps.some(({ from }) => from === fix.atMs)) return { ...fix, inGap };
  const moving = next.lat !== fix.lat || next.lng !== fix.lng;
  return {
    ...fix,
    ...between(fix, next, (atMs - fix.atMs) / (next.atMs - fix.atMs)),
    headingDeg: moving && fix.speedKmh !== 0 ? bearingDeg(fix, next) : null,
    inGap,
  };
}

/** Each task's status at that time, by id, as far as the driver's own events tell. */
export function statusesAt({ timeline }, tasks, atMs) {
  // In older data, a proof that was accepted later completed its task by the dispatcher's event, not the driver's.
  const endedByProof = ({ type, taskId }) =>
    type === 'proof_review' &&
    tasks.some(({ id, status, proofCount }) => id === taskId && status === 'completed' && proofCount === 1);
  // What happened before the trail begins is on the tasks alone.
  const statuses = new Map();
  for (const { id, acceptedAt, startedAt } of tasks) {
    if (Date.parse(acceptedAt) <= atMs)
      statuses.set(id, Date.parse(startedAt) <= atMs ? 'in_progress' : 'accepted');
  }
  for (const { event, atMs: eventMs } of timeline) {
    const status = event && (endedByProof(event) ? 'completed' : STATUS_AFTER[event.type]);
    if (status && eventMs <= atMs) statuses.set(event.taskId, status);
  }
  return statuses;
}
