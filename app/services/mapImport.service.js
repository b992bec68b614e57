import { MutationObserver, useQuery } from '@tanstack/react-query';
import { MAP_PART_BYTES } from '../../domain/places/mapFile.js';
import { pickFile } from '../device/files/pickFile';
import { newId } from '../device/storage/ids';
import { useMapUpload } from '../stores/uploads';
import { useAccount } from '../stores/session';
import { directoryKey } from '../sync/accounts/cache';

// Under the basemap's key, so that news of a new map refetches both.
const STATUS_KEY = [...directoryKey('basemap'), 'status'];
const POLL_MS = 1000;
const PART_TIMEOUT_MS = 4 * 60_000;
const RETRIES = 8;

/** `{map?, import?, canUpload, basemapSet}`, kept fresh while an import runs. */
export function useMapStatus() {
  const { api } = useAccount();
  return useQuery({
    queryKey: STATUS_KEY,
    queryFn: ({ signal }) => api.get('/map/status', { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.import?.state === 'working' && POLL_MS,
  });
}

async function upload({ api, queryClient }, { name, size, read }) {
  // Each request is safe to repeat, so a lost reply or a gap in the signal only delays it.
  const patiently = (mutationFn) =>
    new MutationObserver(queryClient, {
      mutationFn,
      gcTime: 0,
      retry: (failures, error) => Boolean(error.transient) && failures < RETRIES,
    }).mutate();

  const path = `/map/uploads/${newId()}`;
  const asPart = { headers: { 'Content-Type': 'application/octet-stream' }, timeout: PART_TIMEOUT_MS };
  for (let offset = 0; offset < size; offset += MAP_PART_BYTES) {
    useMapUpload.setState({ sending: { name, progress: offset / size }, failure: null });
    await patiently(async () =>
      api.put(path, await read(offset, MAP_PART_BYTES), { ...asPart, params: { size, offset } }),
    );
  }
  queryClient.setQueryData(STATUS_KEY, await patiently(() => api.post(`${path}/import`, { name, size })));
}

/** Asks for a file, uploads it in parts and starts its import. `useMapUpload` tells how that goes. */
export async function chooseMap(account) {
  const file = await pickFile();
  if (!file) return;
  const failure = await upload(account, file).then(
    () => null,
    ({ message }) => ({ name: file.name, problem: message }),
  );
  useMapUpload.setState({ sending: null, failure });
}
