import { stackFor } from './signedInScreens';

/** Shaped like the browser's query. A phone has the screens at hand. */
export default function useSignedInScreens(account) {
  return { data: account && stackFor(account) };
}
