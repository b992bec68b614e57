import { legName } from '../../../domain/places/legs.js';
import { nearestPart, pointsOf } from '../../../domain/places/lines.js';
import { STATUS_LABELS, isFinished } from '../../../domain/tasks/statuses.js';
import { VISITED_STATUSES } from '../../../domain/tracking/progress.js';
import { statusLooks } from '../../constants/theme';

const ON_THE_ROAD_M = 80;
// `fade` is the alpha that follows the round's colour.
const LOOKS = {
  unfocused: { done: { width: 2, fade: '40' }, ahead: { width: 2.5, fade: 'CC' } },
  inBackground: { done: { width: 2, fade: '26' }, ahead: { width: 2, fade: '59' } },
  focused: { done: { width: 3, fade: '66' }, ahead: { width: 5, fade: '' } },
};

export const pinOf = ({ id, lat, lng, status, title, customerName, whyUnplaced }) => ({
  id,
  lat,
  lng,
  color: statusLooks[whyUnplaced ? 'failed' : status].color,
  label: title,
  detail: whyUnplaced ?? [STATUS_LABELS[status], customerName].filter(Boolean).join(' · '),
});

// An erased stop has no place.
const isPlaced = ({ lat }) => lat !== null;

const wasVisited = ({ status }) => VISITED_STATUSES.includes(status);

/** A round's stops as its driver takes them: the finished ones as they were done, the one under way, and then the rest. */
export const asDriven = (stops) => [
  ...stops.filter(isFinished).sort((a, b) => Date.parse(a.finishedAt) - Date.parse(b.finishedAt)),
  ...stops.filter(({ status }) => status === 'in_progress'),
  ...stops.filter((stop) => stop.status !== 'in_progress' && !isFinished(stop)),
];

/** The places that a round passes through. */
export function tourOf({ start, end, stops }) {
  const visits = asDriven(stops.filter(isPlaced)).filter((stop) => wasVisited(stop) || !isFinished(stop));
  return visits.length > 0 ? [start, ...visits, end].filter(Boolean) : [];
}

/** Each drive of a round as `{points, dashed, done}`. */
function drivesOf(round, roads) {
  const tour = tourOf(round);
  const over = round.stops.every(isFinished);
  return tour.slice(1).map((to, index) => {
    const road = roads[legName(tour[index], to)];
    return {
      points: [tour[index], ...pointsOf(road ?? []), to],
      dashed: !road,
      done: over || wasVisited(to),
    };
  });
}

/** Parts the first drive that is not done at the driver, if they are on it. */
function partedAt(here, drives) {
  const current = drives.find(({ done }) => !done);
  if (!here || !current) return drives;
  const { point, after, offM } = nearestPart(current.points, here);
  if (offM > ON_THE_ROAD_M) return drives;
  const parts = [
    { ...current, points: [...current.points.slice(0, after + 1), point], done: true },
    { ...current, points: [point, ...current.points.slice(after + 1)] },
  ];
  return drives.flatMap((drive) => (drive === current ? parts : drive));
}

/** Drives that follow each other and look alike become one line, since a phone's map pays for each. */
function joined(drives) {
  const lines = [];
  for (const drive of drives) {
    const last = lines.at(-1);
    const alike = last?.done === drive.done && last.dashed === drive.dashed;
    if (alike && last.points.at(-1) === drive.points[0])
      last.points = last.points.concat(drive.points.slice(1));
    else lines.push({ ...drive });
  }
  return lines;
}

const linesOf = (round, roads, looks) =>
  joined(partedAt(round.here, drivesOf(round, roads)))
    .sort((a, b) => b.done - a.done)
    .map(({ points, dashed, done }, index) => {
      const { width, fade } = done ? looks.done : looks.ahead;
      return { id: `${round.id} ${index}`, points, dashed, width, color: round.color + fade };
    });

function depotsOf(rounds) {
  const ends = rounds.flatMap(({ start, end }) => [start, end]).filter(Boolean);
  const byPlace = new Map(ends.map((place) => [`${place.lat},${place.lng}`, place]));
  return [...byPlace].map(([id, { lat, lng, address }]) => ({
    id,
    lat,
    lng,
    label: address ?? 'Start or end',
  }));
}

/**
 * Rounds as a scene's `setRounds` takes them. The one with `focusId` is bold and has its stops numbered.
 * A round is `{id, color, start?, end?, stops, here?}`: `stops` are `{id, lat, lng, title, status, number?, ticked?}`
 * in their order, and `here` is where its driver is. `roads` come from `useRoadsAlong`.
 */
export function drawRounds(rounds, roads, focusId) {
  const focused = rounds.find(({ id }) => id === focusId);
  const others = rounds.filter((round) => round !== focused);
  return {
    lines: [
      ...others.flatMap((round) => linesOf(round, roads, focused ? LOOKS.inBackground : LOOKS.unfocused)),
      ...(focused ? linesOf(focused, roads, LOOKS.focused) : []),
    ],
    numbered: (focused?.stops ?? [])
      .map((stop, index) => ({
        ...pinOf(stop),
        number: stop.number ?? index + 1,
        ticked: stop.ticked,
      }))
      .filter(isPlaced),
    depots: depotsOf(rounds),
  };
}

/** What a map opens on. A distant depot would leave the numbers too close together to read. */
export const placesOf = ({ stops }) => stops.filter(isPlaced).map(({ lat, lng }) => ({ lat, lng }));
