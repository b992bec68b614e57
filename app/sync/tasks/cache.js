import { taskQueryParams } from '../../../domain/tasks/query.js';
import { byWindow, taskMatcher } from '../../../domain/tasks/filters.js';
import { isFinished } from '../../../domain/tasks/statuses.js';
import { KEPT_OFFLINE } from '../core/cache';
import { serverNow } from '../core/clock';
import { proofsKey } from '../proofs/actions';

const GATHER_MS = 30;
const REMEMBERED_REVISIONS = 5_000;

export const taskKeys = {
  all: ['tasks'],
  lists: ['tasks', 'list'],
  list: (query) => ['tasks', 'list', query],
  ones: ['tasks', 'one'],
  one: (id) => ['tasks', 'one', id],
  events: (id) => ['tasks', 'events', id],
  lateRecords: (id) => ['tasks', 'lateRecords', id],
  history: ['history'],
};

export const startOfToday = () => new Date(new Date(serverNow()).setHours(0, 0, 0, 0)).toISOString();

/** A driver's list has one key whatever the date, so that it still opens offline after midnight. */
export const driverTasksQuery = ({ tasks }) => ({
  queryKey: taskKeys.list({}),
  queryFn: ({ signal }) => tasks.fetchList({ from: startOfToday(), outstanding: true }, { signal }),
  ...KEPT_OFFLINE,
});

// Copies that may predate their task's removal, and so are never added to a list.
const possiblyOld = new WeakSet();

/** The list with `copies` (Tasks, or `{id, revision, removed}`) worked in; the same list if none is news. */
function mergeCopies(list, copies, matches) {
  const byId = new Map(list.map((task) => [task.id, task]));
  let changed = false;
  for (const copy of copies) {
    const known = byId.get(copy.id);
    if (known ? known.revision > copy.revision : possiblyOld.has(copy)) continue;
    if (copy.removed || !matches(copy)) {
      changed = byId.delete(copy.id) || changed;
    } else if (known?.revision !== copy.revision) {
      byId.set(copy.id, copy);
      changed = true;
    }
  }
  return changed ? [...byId.values()].sort(byWindow) : list;
}

const everyTask = () => true;

/** Keeps every cached task and task list current, in whatever order copies and replies arrive. */
export function createTaskCache({ api, live, queryClient, onClose }) {
  const revisions = new Map();
  let gathered = [];
  let timer = null;
  onClose(() => clearTimeout(timer));

  function workIn() {
    const copies = gathered;
    gathered = [];
    clearTimeout(timer);
    timer = null;
    if (copies.length === 0) return;
    live.patch(taskKeys.lists, (list, [, , query]) => mergeCopies(list, copies, taskMatcher(query)));
    const latest = new Map(copies.map((copy) => [copy.id, copy]));
    live.patch(taskKeys.ones, (known, [, , id]) =>
      latest.has(id)
        ? (mergeCopies(known ? [known] : [], copies, (copy) => copy.id === id)[0] ?? null)
        : known,
    );
    for (const { id, removed } of latest.values()) if (!removed) live.refetch(taskKeys.events(id));
    if (copies.some((copy) => copy.removed || isFinished(copy))) live.refetch(taskKeys.history);
  }

  function gather(copy) {
    if (revisions.get(copy.id) > copy.revision) return;
    revisions.delete(copy.id);
    revisions.set(copy.id, copy.revision);
    if (revisions.size > REMEMBERED_REVISIONS) revisions.delete(revisions.keys().next().value);
    gathered.push(copy);
  }

  const find = (id) =>
    queryClient
      .getQueriesData({ queryKey: taskKeys.lists })
      .map(([, list]) => list?.find((task) => task.id === id))
      .find(Boolean);

  function receive(copy) {
    gather(copy);
    workIn();
  }

  return {
    find,
    /** Shows a Task that the server has just sent in a reply. */
    receive,

    /** The same for a reply that may be old, such as a repeat: it never brings back a task that has gone. */
    refresh(task) {
      possiblyOld.add(task);
      receive(task);
    },

    /** For the socket: the first copy shows at once, and a burst behind it redraws once. */
    receiveSoon(copy) {
      gather(copy);
      if (timer) return;
      workIn();
      timer = setTimeout(workIn, GATHER_MS);
    },

    async fetchList(query, options) {
      const listed = await api.getAll('/tasks', { ...options, params: taskQueryParams(query) });
      // A task whose window is edited between two pages can appear on both.
      return mergeCopies([], listed, everyTask);
    },

    /** The Task, or null if this user may not see it. */
    fetchOne: (id, signal) => api.find(`/tasks/${encodeURIComponent(id)}`, { signal }),
  };
}

export function followTasks({ socket, queue, tasks, live }) {
  socket.on('task.updated', tasks.receiveSoon);
  // A driver who has lost a task hears of a decision on what they sent only by message.
  socket.on('message.new', ({ taskId }) => {
    if (taskId) [proofsKey(taskId), taskKeys.lateRecords(taskId)].forEach(live.refetch);
  });
  queue.on('refused', () => live.refetch(taskKeys.all));
  queue.on('delivered', async ({ kind, payload }, reply) => {
    if (!queue.kinds[kind].apply) return;
    // A proof's reply is not the Task that it changed.
    const task = reply.id === payload.taskId ? reply : await tasks.fetchOne(payload.taskId);
    if (task) tasks.refresh(task);
    else live.refetch(taskKeys.all);
  });
}
