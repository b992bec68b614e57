import { Refusal } from '../../domain/errors.js';

// A full queue still takes this many from each user, so that whoever filled it shuts out nobody else.
export const ALWAYS_ADMITTED = 8;

function moveToBack(map, key) {
  const value = map.get(key);
  if (map.delete(key)) map.set(key, value);
}

/**
 * Shares out something scarce. Gives `inTurn(caller, work)`, which runs `atOnce` works at a time, of which one
 * owner has `eachAtOnce` at most. A caller is `{owner, userId, signal}`, as from `callerOf`: owners take turns,
 * and so do the users of one. Work whose signal aborts leaves the queue; once begun, it is for `work` to heed it.
 * Past `mostWaiting`, work is refused with 429.
 */
export function createTurns({ atOnce, eachAtOnce = atOnce, mostWaiting }) {
  // By owner, the next to be served first: `{running, queues}`, with a Set of waiting starts for each user.
  const owners = new Map();
  let running = 0;
  let waiting = 0;

  function startNext() {
    if (running >= atOnce) return;
    for (const share of owners.values()) {
      if (share.running >= eachAtOnce || share.queues.size === 0) continue;
      const [[start]] = share.queues.values();
      return start();
    }
  }

  return async function inTurn({ owner, userId, signal }, work) {
    signal?.throwIfAborted();
    const share = owners.get(owner) ?? { running: 0, queues: new Map() };
    const queue = share.queues.get(userId) ?? new Set();
    if (waiting >= mostWaiting && queue.size >= ALWAYS_ADMITTED) {
      throw new Refusal('rate_limited', 'Too many of your requests are waiting. Try again in a moment.');
    }

    function giveWay() {
      moveToBack(share.queues, userId);
      moveToBack(owners, owner);
    }
    function forgetIfIdle() {
      if (share.running === 0 && share.queues.size === 0) owners.delete(owner);
    }

    await new Promise((resolve, reject) => {
      function leaveQueue() {
        signal?.removeEventListener('abort', abandon);
        waiting -= 1;
        queue.delete(start);
        if (queue.size === 0) share.queues.delete(userId);
      }
      function abandon() {
        leaveQueue();
        forgetIfIdle();
        reject(signal.reason);
      }
      function start() {
        leaveQueue();
        running += 1;
        share.running += 1;
        giveWay();
        resolve();
      }
      signal?.addEventListener('abort', abandon);
      waiting += 1;
      owners.set(owner, share);
      share.queues.set(userId, queue.add(start));
      startNext();
    });

    try {
      return await work();
    } finally {
      running -= 1;
      share.running -= 1;
      // Again, for those who came while it ran.
      giveWay();
      forgetIfIdle();
      startNext();
    }
  };
}
