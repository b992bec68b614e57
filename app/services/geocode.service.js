import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../stores/session';

const MOST_SHOWN = 5;

/** Matches for a half-typed address, best first. Blank text searches nothing. */
export function useAddressSearch(text) {
  const { api } = useAccount();
  const q = text.trim();
  // A blank search has the server load its index of towns before the first keystroke needs it.
  useEffect(() => void api.get('/geocode').catch(() => {}), [api]);
  return useQuery({
    queryKey: ['geocode', q],
    queryFn: async ({ signal }) =>
      (await api.get('/geocode', { params: { q }, signal })).items.slice(0, MOST_SHOWN),
    enabled: q !== '',
    placeholderData: q ? keepPreviousData : undefined,
    // Each saved task adds its address to the matches.
    staleTime: 0,
    gcTime: 0,
  });
}
