// Cutting two drives and joining the ends the other way moves many stops at once, as strings hardly ever would.
import { NONE } from './routes.js';

const PAIRS_LOOKED_AT = 24;
const NEAR_STOPS = 12;
// A route that is turned round has other tails to offer.
const TURN_ROUND_RATE = 0.02;

function attachTail(routes, node, head, last) {
  const vehicle = routes.vehicleOf[node];
  const hasStops = head < routes.stopCount;
  if (hasStops) routes.link(node, head);
  routes.link(hasStops ? last : node, routes.endOf(vehicle));
  routes.markChanged(vehicle);
}

function swapTails(routes, one, other) {
  const { next, previous, vehicleOf, earliestLeave, latestArrival } = routes;
  const oneHead = next[one];
  const otherHead = next[other];
  if (earliestLeave[one] + routes.between(one, otherHead) > latestArrival[otherHead]) return;
  if (earliestLeave[other] + routes.between(other, oneHead) > latestArrival[oneHead]) return;
  const oneLast = previous[routes.endOf(vehicleOf[one])];
  const otherLast = previous[routes.endOf(vehicleOf[other])];
  attachTail(routes, one, otherHead, otherLast);
  attachTail(routes, other, oneHead, oneLast);
}

function reverseBetween(routes, earlier, later) {
  const { next } = routes;
  const first = next[earlier];
  if (routes.closesAt[first] + routes.serviceMs[first] < routes.earliestLeave[later]) return;
  let follower = next[later];
  for (let node = first; follower !== later;) {
    const wasNext = next[node];
    routes.link(node, follower);
    follower = node;
    node = wasNext;
  }
  routes.link(earlier, later);
  routes.markChanged(routes.vehicleOf[earlier]);
}

/**
 * Cuts after both nodes. Two routes exchange their tails, and one is driven backwards between the cuts. It does
 * nothing where a window plainly forbids it. Follow it with `retimeChanged`.
 */
export function rejoin(routes, one, other) {
  const { vehicleOf, earliestLeave } = routes;
  if (vehicleOf[one] === NONE || vehicleOf[other] === NONE) return;
  if (vehicleOf[one] !== vehicleOf[other]) swapTails(routes, one, other);
  else if (earliestLeave[one] < earliestLeave[other]) reverseBetween(routes, one, other);
  else if (earliestLeave[other] < earliestLeave[one]) reverseBetween(routes, other, one);
}

/** The driving that `rejoin` would add, if every road took as long both ways. */
function rejoiningMs(routes, one, other) {
  const { next, vehicleOf, driveOnMs } = routes;
  const joinedMs =
    vehicleOf[one] === vehicleOf[other]
      ? routes.between(one, other) + routes.between(next[one], next[other])
      : routes.between(one, next[other]) + routes.between(other, next[one]);
  return joinedMs - driveOnMs[one] - driveOnMs[other];
}

/** Looks at a few pairs of neighbours, and joins the first for which that adds less than `allowance`, if any. */
export function rejoinSomePair({ routes, random, stops, neighbours }, allowance) {
  const { vehicleOf, previous } = routes;
  const nearCount = Math.min(NEAR_STOPS, neighbours.count);
  for (let look = 0; look < PAIRS_LOOKED_AT && routes.changedCount === 0; look++) {
    let one = stops[random.below(stops.length)];
    let other = neighbours.list[neighbours.firstOf(one) + random.below(nearCount)];
    const vehicle = vehicleOf[one];
    if (vehicle === NONE || vehicleOf[other] === NONE || previous[other] === one || previous[one] === other)
      continue;
    if (one === other) {
      if (random.fraction() > TURN_ROUND_RATE) continue;
      one = routes.startOf(vehicle);
      other = previous[routes.endOf(vehicle)];
    } else if (vehicleOf[other] !== vehicle) {
      other = previous[other];
    } else if (look % 2 === 1) {
      one = previous[one];
      other = previous[other];
    }
    if (rejoiningMs(routes, one, other) < allowance) rejoin(routes, one, other);
  }
  return routes.changedCount > 0;
}
