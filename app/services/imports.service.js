import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '../stores/session';
import { useSocketEvent } from './socket.service';

const POLL_MS = 500;
const RECENT = 10;

export const importKeys = {
  lists: ['imports', 'list'],
  one: (id) => ['imports', 'one', id],
  rows: (id) => ['imports', 'rows', id],
};

/** Also while that is under way, and after Undo. */
export const isCommitted = (file) => file.created !== undefined;

const pathOf = (id) => `/imports/${encodeURIComponent(id)}`;
const countRows = ({ counts }) => Object.values(counts).reduce((sum, count) => sum + count);

function useImportList(name, load) {
  const { api, live } = useAccount();
  const queryKey = [...importKeys.lists, name];
  useSocketEvent('import.updated', () => live.refetch(queryKey));
  return useQuery({ queryKey, queryFn: ({ signal }) => load(api, signal), staleTime: 0 });
}

/** Anyone's imports that have rows neither imported nor skipped, newest first. */
export const useUnfinishedImports = () =>
  useImportList('unfinished', (api, signal) =>
    api.getAll('/imports', { params: { needsAction: true }, signal }),
  );

export const useRecentImports = () =>
  useImportList(
    'recent',
    async (api, signal) => (await api.get('/imports', { params: { limit: RECENT }, signal })).items,
  );

/** An Import, or null once it is gone. */
export function useImport(id) {
  const { api, live } = useAccount();
  useSocketEvent('import.updated', (news) => news.id === id && live.refetch(importKeys.one(id)));
  return useQuery({
    queryKey: importKeys.one(id),
    queryFn: ({ signal }) => api.find(pathOf(id), { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.state === 'working' && POLL_MS,
  });
}

/** Fetches only what has changed since the rows were last loaded: 20,000 of them are some 20 MB. */
async function loadRows({ api, queryClient }, id, { signal, onProgress }) {
  const file = queryClient.getQueryData(importKeys.one(id));
  const known = queryClient.getQueryData(importKeys.rows(id));
  const total = countRows(file);

  async function added({ revision: since, rows }) {
    let loaded = 0;
    const onPage = ({ items, next }) =>
      onProgress(next ? Math.min(1, (loaded += items.length) / total) : null);
    const changed = await api.getAll(`${pathOf(id)}/rows`, { params: { since }, signal, onPage });
    const byLine = new Map([...rows, ...changed].map((row) => [row.line, row]));
    return { revision: file.revision, rows: [...byLine.values()].sort((a, b) => a.line - b.line) };
  }

  const updated = known && (await added(known));
  // Rows that have gone show only in the count.
  return updated?.rows.length === total ? updated : added({ rows: [] });
}

/** A `query` of `{rows, revision}` that follows the Import, and the `progress` of a load that takes several pages. */
export function useImportRows({ id, revision, state }) {
  const account = useAccount();
  const [progress, onProgress] = useState(null);
  const atRest = state !== 'working';
  const query = useQuery({
    queryKey: importKeys.rows(id),
    queryFn: ({ signal }) => loadRows(account, id, { signal, onProgress }),
    enabled: atRest,
    structuralSharing: false,
    gcTime: 0,
  });
  const loadedAt = query.data?.revision;
  useEffect(() => {
    if (atRest && loadedAt < revision) account.live.refetch(importKeys.rows(id));
  }, [account, id, atRest, loadedAt, revision]);
  return { query, progress: query.isFetching ? progress : null };
}

const CHANGES = {
  settings: (api, path, settings) => api.patch(path, settings),
  mend: (api, path, { line, ...mend }) => api.patch(`${path}/rows/${line}`, mend),
  confirm: (api, path, choice) => api.post(`${path}/confirm`, choice),
  skip: (api, path, choice) => api.post(`${path}/skip`, choice),
  commit: (api, path) => api.post(`${path}/commit`),
  undo: (api, path) => api.post(`${path}/undo`),
  discard: (api, path) => api.delete(path),
};

/** A mutation for one of `CHANGES`. Each is safe to repeat after a lost reply. */
export function useImportChange({ id }, name, options) {
  const { api, live } = useAccount();
  return useMutation({
    async mutationFn(body) {
      const reply = await CHANGES[name](api, pathOf(id), body).catch((error) => {
        live.refetch(importKeys.one(id));
        throw error;
      });
      live.refetch(importKeys.lists);
      const file = reply.import ?? reply;
      live.patch(importKeys.one(id), (known) => (known?.revision < file.revision ? file : known));
      // So that a row's button waits until the row shows the change.
      if (body?.line || body?.lines) await live.refetch(importKeys.rows(id));
      return reply;
    },
    ...options,
  });
}
