import { isOpenStop } from './stops.js';

export const isUnderWay = (round) => round.state === 'sent' && round.stops.some(isOpenStop);

/** In epoch ms, its planned end, or its last finish if that came later. */
export const lastsUntil = ({ endAt, stops }) =>
  Math.max(
    Date.parse(endAt),
    ...stops
      .filter((stop) => stop.finishedAt && stop.state !== 'expired')
      .map((stop) => Date.parse(stop.finishedAt)),
  );

/** A test for rounds, from a query of `GET /rounds`. `outstanding` keeps an earlier round that is still under way. */
export const roundMatcher =
  ({ from, to, driverId, outstanding }) =>
  (round) =>
    (!driverId || round.driverId === driverId) &&
    (!to || round.startAt <= to) &&
    (!from || lastsUntil(round) >= Date.parse(from) || (Boolean(outstanding) && isUnderWay(round)));

/** The order of every list of rounds. */
export const byStart = (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt) || (a.id < b.id ? -1 : 1);
