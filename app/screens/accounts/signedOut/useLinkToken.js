import { useSyncExternalStore } from 'react';
import { onFragmentChange, readFragment } from '../../../device/links/fragment';

/** The server's links carry their token in the fragment, which no proxy sees. Other links have it in the query. */
export default function useLinkToken(route) {
  const fragment = useSyncExternalStore(onFragmentChange, readFragment);
  return route.params?.token ?? new URLSearchParams(fragment).get('token');
}
