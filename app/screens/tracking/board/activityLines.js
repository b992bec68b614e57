import { EXCEPTION_KINDS } from '../../../../domain/exceptions/kinds.js';
import { isWaiting } from '../../../services/exceptions.service';

const BURST_GAP_MS = 5000;
// Fewer than these are quicker read than unfolded.
const SHORTEST_FOLDED_BURST = 8;

const isSameBurst = (a, b) =>
  a.type === b.type &&
  a.actorId === b.actorId &&
  a.recipientName === b.recipientName &&
  Math.abs(Date.parse(a.at) - Date.parse(b.at)) <= BURST_GAP_MS;

/** How many of these events, from the first, were one action on many tasks. */
export function burstLength(events) {
  const end = events.findIndex((event, index) => index > 0 && !isSameBurst(events[index - 1], event));
  return end < 0 ? events.length : end;
}

/** A task that was sent out as it was made needs one line, not two. */
function withoutRepeats(events) {
  const sentOut = new Set(
    events.filter(({ type }) => type !== 'created').map(({ taskId, at }) => taskId + at),
  );
  return events.filter(({ type, taskId, at }) => type !== 'created' || !sentOut.has(taskId + at));
}

/** Events, newest first, as lines of `{id, event}` and `{id, events, roundId?}`: a round's, or a bulk change's. */
export function foldEvents(events) {
  const groups = [];
  const rounds = new Map();
  let burst = null;
  for (const event of withoutRepeats(events)) {
    // The office's entry is out of the ordinary, so its round does not hide it.
    const roundId = event.fromPaper ? undefined : event.roundId;
    let group = roundId ? rounds.get(roundId) : burst && isSameBurst(burst.events.at(-1), event) && burst;
    if (!group) {
      group = { roundId, events: [] };
      groups.push(group);
      if (roundId) rounds.set(roundId, group);
      else burst = group;
    }
    group.events.push(event);
  }
  return groups.flatMap((group) =>
    group.roundId || group.events.length >= SHORTEST_FOLDED_BURST
      ? { id: group.roundId ?? group.events.at(-1).id, ...group }
      : group.events.map((event) => ({ id: event.id, event })),
  );
}

const mostPressingFirst = (a, b) =>
  EXCEPTION_KINDS.indexOf(a.kind) - EXCEPTION_KINDS.indexOf(b.kind) ||
  (`${a.at}${a.id}` < `${b.at}${b.id}` ? -1 : 1);

/** Activity's lines: each waiting `exception`, the `acknowledged` ones in one line, and then the events. */
export function activityLines(exceptions, events) {
  const sorted = [...exceptions].sort(mostPressingFirst);
  const waiting = sorted.filter(isWaiting);
  const acknowledged = sorted.filter((exception) => !isWaiting(exception));
  const waitingIds = waiting.map(({ id }) => id);
  return [
    // Named by what it covers, so that a list which is held still never acknowledges what it does not show.
    ...(waiting.length > 1 ? [{ id: waitingIds.join(), waitingIds }] : []),
    ...waiting.map((exception) => ({ id: exception.id, exception })),
    ...(acknowledged.length > 0 ? [{ id: 'acknowledged', acknowledged }] : []),
    ...foldEvents(events),
  ];
}
