import { taskQueryParams } from '../../../domain/tasks/query.js';
import { byWindow, taskMatcher } from '../../../domain/tasks/filters.js';
import { isFinished } from '../../../domain/tasks/statuses.js';

const GATHER_MS = 30;
const REMEMBERED_REVISIONS = 5_000;

export const taskKeys = {
  all: ['tasks'],
  lists: ['tasks', 'list'],
  list: (query) => ['tasks', 'list', query],
  one: (id) => ['tasks', 'one', id],
  events: (id) => ['tasks', 'events', id],
  history: ['history'],
};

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
export function createTaskCache({ api, queryClient, onClose }) {
  const revisions = new Map();
  const fetchesUnderWay = new Set();
  let gathered = [];
  let timer = null;
  onClose(() => clearTimeout(timer));

  const cachedLists = () => queryClient.getQueryCache().findAll({ queryKey: taskKeys.lists });

  function replaceData(query, data) {
    const { isInvalidated, data: before } = query.state;
    if (data === before) return;
    queryClient.setQueryData(query.queryKey, data);
    // One patched row does not make up for the events that the query missed.
    if (isInvalidated) query.invalidate();
  }

  function workIn() {
    const copies = gathered;
    gathered = [];
    clearTimeout(timer);
    timer = null;
    for (const meanwhile of fetchesUnderWay) meanwhile.push(...copies);
    for (const list of cachedLists()) {
      const { data } = list.state;
      if (data) replaceData(list, mergeCopies(data, copies, taskMatcher(list.queryKey[2])));
    }
    const byId = new Map(copies.map((copy) => [copy.id, copy]));
    for (const query of queryClient.getQueryCache().findAll({ queryKey: taskKeys.all })) {
      const [, part, id] = query.queryKey;
      if (!byId.has(id)) continue;
      const { data } = query.state;
      const { removed } = byId.get(id);
      if (part === 'one') {
        const [task] = mergeCopies(data ? [data] : [], copies, (copy) => copy.id === id);
        replaceData(query, task ?? (removed ? null : data));
      }
      if (part === 'events' && !removed) queryClient.invalidateQueries({ queryKey: query.queryKey });
    }
    if (copies.some((copy) => copy.removed || isFinished(copy))) {
      queryClient.invalidateQueries({ queryKey: taskKeys.history });
    }
  }

  function gather(copy) {
    if (revisions.get(copy.id) > copy.revision) return;
    revisions.delete(copy.id);
    revisions.set(copy.id, copy.revision);
    if (revisions.size > REMEMBERED_REVISIONS) revisions.delete(revisions.keys().next().value);
    gathered.push(copy);
  }

  /** Events that arrive while a request is under way may be newer than its reply. */
  async function withEventsMeanwhile(load, matches) {
    const meanwhile = [];
    fetchesUnderWay.add(meanwhile);
    try {
      return mergeCopies(await load(), meanwhile, matches);
    } finally {
      fetchesUnderWay.delete(meanwhile);
    }
  }

  const find = (id) =>
    cachedLists()
      .map((list) => list.state.data?.find((task) => task.id === id))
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

    fetchList: (query, options) =>
      withEventsMeanwhile(
        // A task whose window is edited between two pages can appear on both.
        async () =>
          mergeCopies(
            [],
            await api.getAll('/tasks', { ...options, params: taskQueryParams(query) }),
            everyTask,
          ),
        taskMatcher(query),
      ),

    /** The Task, or null if this user may not see it. */
    async fetchOne(id, signal) {
      const load = () =>
        api.get(`/tasks/${encodeURIComponent(id)}`, { signal }).then(
          (task) => [task],
          (error) => (error.code === 'not_found' ? [] : Promise.reject(error)),
        );
      return (await withEventsMeanwhile(load, (task) => task.id === id))[0] ?? null;
    },
  };
}
