import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../stores/session';

/** What the browser draws under the markers: `{kind, url, attribution, streets, bounds?, maxZoom?}`, once known. */
export function useBasemap() {
  const { api, serverUrl } = useAccount();
  const { data } = useQuery({ queryKey: ['basemap'], queryFn: () => api.get('/basemap') });
  return useMemo(
    () => (data?.url.startsWith('/') ? { ...data, url: serverUrl + data.url } : data),
    [data, serverUrl],
  );
}
