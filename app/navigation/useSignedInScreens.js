import { isDispatcher } from '../../domain/accounts/access';
import * as dispatcher from './dispatcherScreens';
import * as driver from './driverScreens';

/** Shaped like the browser's query. A phone has the screens at hand. */
export default function useSignedInScreens(account) {
  return { data: account && (isDispatcher(account) ? dispatcher : driver).stackFor(account) };
}
