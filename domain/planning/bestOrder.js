import { solve } from './solve.js';

const ON_TIME_SHARE = 0.7;

/**
 * All the stops of a problem with one vehicle that has time and room enough. As many as can be are on time, and
 * the rest go where they cost least and make no other late.
 */
export function bestOrder(problem, { spent }) {
  const { routes, unplaced } = solve(problem, { spent: (steps) => spent(steps) / ON_TIME_SHARE });
  if (unplaced.length === 0) return routes[0];
  const stops = [...problem.stops];
  for (const { stop } of unplaced) stops[stop] = { ...stops[stop], closesAt: Number.MAX_SAFE_INTEGER };
  return solve({ ...problem, stops }, { spent, from: routes }).routes[0];
}
