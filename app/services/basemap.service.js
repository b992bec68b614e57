import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../stores/session';
import { directoryKey } from '../sync/accounts/cache';

/** What the browser draws under the markers: `{kind, url, attribution, streets, bounds?, maxZoom?}`, once known. */
export function useBasemap() {
  const { api, serverUrl } = useAccount();
  const { data } = useQuery({ queryKey: directoryKey('basemap'), queryFn: () => api.get('/basemap') });
  return useMemo(
    () =>
      data?.url.startsWith('/')
        ? { ...data, url: serverUrl + data.url, countriesUrl: `${serverUrl}/basemap/shapes.json` }
        : data,
    [data, serverUrl],
  );
}
