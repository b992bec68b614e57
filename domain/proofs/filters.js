// The list's filters and order once more, for Outcomes that arrive over the socket. Only the server can apply `q`.
import { ANY_FLAG } from './query.js';

export const outcomeMatcher =
  ({ from, to, driverId, kind, flag, checked }) =>
  (outcome) =>
    outcome.capturedAt >= from &&
    outcome.capturedAt <= to &&
    (!driverId || outcome.driverId === driverId) &&
    (!kind || outcome.kind === kind) &&
    (!flag || outcome.flags.some((raised) => flag === raised || flag === ANY_FLAG)) &&
    (checked === undefined || checked === Boolean(outcome.checkedAt));

/** Each outcome once, the latest captured first. Of two copies the later in the list stays. */
export const newestFirst = (outcomes) =>
  [...new Map(outcomes.map((outcome) => [outcome.id, outcome])).values()].sort((a, b) =>
    a.capturedAt + a.id < b.capturedAt + b.id ? 1 : -1,
  );
