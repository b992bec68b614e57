import { startOfHour } from 'date-fns/startOfHour';

const HOUR_MS = 3_600_000;
const SPAN_MS = { least: 4 * HOUR_MS, most: 36 * HOUR_MS };
const MARGIN_MS = HOUR_MS / 3;
const NARROWEST_BLOCK = 4;

const timesOf = ({ rounds, stops }) => [
  ...rounds.flatMap(({ startMs, endMs, overrunMs = 0 }) => [startMs, endMs + overrunMs]),
  ...stops.flatMap(({ fromMs, toMs }) => [fromMs, toMs]),
];

/** The stretch of time that holds these lines, from `earliestMs` at the soonest. */
export function spanOf(lines, earliestMs = -Infinity) {
  const times = lines.flatMap(timesOf).map((ms) => Math.max(ms, earliestMs));
  const fromMs = times.reduce((a, b) => Math.min(a, b)) - MARGIN_MS;
  const lengthMs = times.reduce((a, b) => Math.max(a, b)) + MARGIN_MS - fromMs;
  // In whole hours, so that a new estimate does not shift every block.
  const rounded = Math.ceil(lengthMs / HOUR_MS) * HOUR_MS;
  return { fromMs, lengthMs: Math.min(SPAN_MS.most, Math.max(SPAN_MS.least, rounded)) };
}

/** Lays a span out over `room` pixels, or over more where an hour would get less than `hourWidth`. */
export function scaleOf({ fromMs, lengthMs }, { room, hourWidth, zoom }) {
  const width = Math.floor(Math.max(room, (hourWidth * lengthMs) / HOUR_MS) * zoom);
  const firstHour = startOfHour(fromMs).getTime() + HOUR_MS;
  return {
    fromMs,
    width,
    xOf: (ms) => ((ms - fromMs) / lengthMs) * width,
    hours: Array.from({ length: lengthMs / HOUR_MS }, (_, index) => firstHour + index * HOUR_MS),
  };
}

/** Stops with their `left` and `width`. A short one grows to be `readable` wherever the next leaves it room. */
export function blocksOf(stops, { xOf }, readable) {
  const inOrder = [...stops].sort((a, b) => a.fromMs - b.fromMs);
  let free = -Infinity;
  return inOrder.map((stop, index) => {
    const left = Math.max(free, xOf(stop.fromMs));
    const room = xOf(inOrder[index + 1]?.fromMs ?? Infinity) - left - 1;
    const width = Math.max(NARROWEST_BLOCK, Math.min(room, Math.max(readable, xOf(stop.toMs) - left)));
    free = left + width + 1;
    return { ...stop, left, width };
  });
}

/** Where a stop that is dropped at `x` goes: into the nearest of `rounds`, before the next of its movable `blocks`. */
export function landingAt(x, { rounds, blocks }, { xOf }) {
  const away = ({ startMs, endMs, overrunMs = 0 }) =>
    Math.max(0, xOf(startMs) - x, x - xOf(endMs + overrunMs));
  const [round] = [...rounds].sort((a, b) => away(a) - away(b));
  const own = blocks.filter(({ roundId }) => round && roundId === round.id);
  const before = own.find(({ movable, left, width }) => movable && left + width / 2 > x);
  const last = own.at(-1);
  return { roundId: round?.id, beforeId: before?.id, x: before?.left ?? (last ? last.left + last.width : x) };
}
