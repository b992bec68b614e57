import { distanceKm } from '../places/distance.js';

/** A sensible order for tasks that join a round `from` a place: the soonest deadline first, and the nearest among equals. */
export function firstOrder(tasks, from) {
  const left = [...tasks].sort((a, b) => Date.parse(a.windowEnd) - Date.parse(b.windowEnd));
  const ordered = [];
  while (left.length > 0) {
    const here = ordered.at(-1) ?? from;
    const next = left
      .filter(({ windowEnd }) => windowEnd === left[0].windowEnd)
      .reduce((best, task) => (distanceKm(here, task) < distanceKm(here, best) ? task : best));
    ordered.push(...left.splice(left.indexOf(next), 1));
  }
  return ordered;
}
