import { newId } from '../../device/storage/ids';
import { exclusively } from '../../device/storage/tabs';
import { ApiError } from './api';
import { backoffMs } from './backoff';
import { serverNowIso } from './clock';
import { createEmitter } from './emitter';

export const RETRY = { firstMs: 5_000, longestMs: 300_000 };
const PREFIX = 'action:';

/** Thrown by a kind's `send` to drop its action and tell the user, who is still looking, why. */
export class TapAgain extends Error {}

// Never stored, so that the release which knows the kind sends the action.
const UNKNOWN_KIND = {
  code: 'unknown_kind',
  message: 'Another version of the app made it. It stays on this device: update the app to send it.',
};

const byOrder = (a, b) => a.order - b.order;

/**
 * An account's PendingActions: stored first, sent in order within each lane, kept until the server has them.
 *
 * A kind is `{lane(payload), send(action, account), label(payload)}`, and optionally
 * `apply(task, payload)` for its effect on the task `payload.taskId` while it waits,
 * `explain(error)` to word a refusal,
 * `onceRefused(action)` for the `{kind, payload}` that a refused action goes on as,
 * `cleanUp(action, account)` for after it is delivered or dismissed, and
 * `keptUntilDelivered` if it may not be dismissed while its files exist. `send` must pass `action.id` as the idempotency key.
 *
 * An action is `{id, kind, payload, lane, order, createdAt, attempts, waited, problem?, refusal?}`.
 * Events: `change`, `delivered` (action, reply; awaited), `refused` (action, error), `dropped` (action, error).
 */
export async function openQueue(account, kinds) {
  const { storage } = account;
  const events = createEmitter();
  const firstSaves = new Map();
  const drains = new Map();
  const retryTimers = new Map();

  const admit = (action) =>
    action && !Object.hasOwn(kinds, action.kind)
      ? { ...action, payload: action.payload ?? {}, refusal: UNKNOWN_KIND }
      : action;

  function carriedOn(action) {
    const next = action.refusal && kinds[action.kind]?.onceRefused?.(action);
    return next ? { ...action, ...next, refusal: null } : action;
  }

  // Each action has a key of its own, so two browser tabs never overwrite each other's work.
  let actions = (await storage.entries(PREFIX))
    .map(([, action]) => ({
      ...action,
      waited: true,
      refusal: kinds[action.kind]?.keptUntilDelivered ? null : action.refusal,
    }))
    .map(admit)
    .map(carriedOn)
    .sort(byOrder);

  const find = (id) => actions.find((action) => action.id === id);
  const canRetry = ({ refusal }) => Boolean(refusal) && refusal !== UNKNOWN_KIND;
  const canDismiss = (action) =>
    canRetry(action) && (!kinds[action.kind].keptUntilDelivered || action.refusal.code === 'file_lost');
  const waitingIn = (lane) => actions.filter((action) => action.lane === lane && !action.refusal);

  function show(id, action) {
    actions = [...actions.filter((other) => other.id !== id), ...(action ? [action] : [])].sort(byOrder);
    events.emit('change');
  }

  async function amend(id, changes) {
    if (!find(id)) return;
    show(id, { ...find(id), ...changes });
    await storage.set(PREFIX + id, find(id));
  }

  async function remove(action) {
    await storage.remove(PREFIX + action.id);
    show(action.id, null);
    await kinds[action.kind].cleanUp?.(action, account);
  }

  async function deliver(action) {
    try {
      const reply = await kinds[action.kind].send(action, account);
      await Promise.all(events.emit('delivered', action, reply));
      // Saved before the action goes, or an app killed now would reopen without the action's effect.
      await account.cache.save();
      // After a sign-out the next sign-in may already hold this action; it gets the same reply again.
      if (!account.closed) await remove(find(action.id) ?? action);
    } catch (error) {
      if (account.closed) return;
      if (error instanceof TapAgain) {
        await remove(action);
        events.emit('dropped', action, error);
      } else if (error.code === 'key_reused') {
        // The key is this action's alone, so an earlier try arrived: before a photo was lost, or the app was updated.
        await remove(action);
      } else if (error instanceof ApiError && !error.transient) {
        const message = kinds[action.kind].explain?.(error) ?? error.message;
        await amend(
          action.id,
          carriedOn({ ...action, problem: null, refusal: { code: error.code, message } }),
        );
        events.emit('refused', action, error);
      } else {
        throw error;
      }
    }
  }

  function retryLater(lane, error) {
    const [stuck, ...behind] = waitingIn(lane);
    if (!stuck || account.closed) return;
    const attempts = stuck.attempts + 1;
    // Kept in memory alone: after a restart the action is tried at once anyway.
    show(stuck.id, { ...stuck, attempts, waited: true, problem: error.message });
    for (const action of behind) if (!action.waited) show(action.id, { ...action, waited: true });
    retryTimers.set(lane, setTimeout(drain, backoffMs(attempts, RETRY), lane));
  }

  async function sendInOrder(lane) {
    while (!account.closed && waitingIn(lane).length > 0) {
      const [next] = waitingIn(lane);
      await firstSaves.get(next.id);
      const deliveredByAnotherTab = (await storage.get(PREFIX + next.id)) === null;
      if (deliveredByAnotherTab) show(next.id, null);
      else await deliver(next);
    }
  }

  function drain(lane) {
    // A request made before the network came back may still fail, so a running drain is followed by another.
    const running = drains.get(lane);
    if (running?.queued) return running.done;
    const turn = { queued: true };
    turn.done = (async () => {
      await running?.done;
      turn.queued = false;
      clearTimeout(retryTimers.get(lane));
      retryTimers.delete(lane);
      await exclusively(`${storage.scope}|${lane}`, () => sendInOrder(lane)).catch((error) =>
        retryLater(lane, error),
      );
      if (drains.get(lane) === turn) drains.delete(lane);
    })();
    drains.set(lane, turn);
    return turn.done;
  }

  const stopWatching = storage.watch(PREFIX, (name, action) => {
    show(name.slice(PREFIX.length), admit(action));
    // Waits its turn behind the other tab, and takes over if that one is closed.
    if (action) drain(action.lane);
  });
  account.onClose(() => {
    stopWatching();
    retryTimers.forEach(clearTimeout);
  });

  return {
    on: events.on,
    kinds,
    canDismiss,
    canRetry,
    labelOf: ({ kind, payload }) => kinds[kind]?.label(payload) ?? 'An action that this app does not know',
    actions: () => actions,

    /** Shows the action at once and resolves when it is stored. If it cannot be stored, it is not queued. */
    async add(kind, payload, id = newId()) {
      if (find(id)) return find(id);
      const lane = kinds[kind].lane(payload);
      const action = {
        id,
        kind,
        payload,
        lane,
        order: Math.max(Date.now(), (actions.at(-1)?.order ?? 0) + 1),
        createdAt: serverNowIso(),
        attempts: 0,
        waited: waitingIn(lane).some((ahead) => ahead.waited),
      };
      const saving = storage.set(PREFIX + action.id, action);
      firstSaves.set(action.id, Promise.allSettled([saving]));
      show(action.id, action);
      try {
        await saving;
      } catch (cause) {
        show(action.id, null);
        throw new Error('This device has no room to save that. Free some space and try again.', { cause });
      } finally {
        firstSaves.delete(action.id);
      }
      drain(lane);
      return action;
    },

    /** Tries everything that waits, now. Resolves when each lane is empty or stuck. */
    flush: () => Promise.all([...new Set(actions.map((action) => action.lane))].map(drain)),

    async retry(id) {
      await amend(id, { refusal: null, waited: true });
      if (find(id)) await drain(find(id).lane);
    },

    async dismiss(id) {
      const action = find(id);
      if (action && canDismiss(action)) await remove(action);
    },
  };
}
