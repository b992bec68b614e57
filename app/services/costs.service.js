import { isDispatcher } from '../../domain/accounts/access.js';
import { useAccount } from '../stores/session';
import { driverActions } from './taskActions.service';

/** `correctCost(cost)` and `removeCost(cost)`. A driver's are queued; a dispatcher's need a connection. */
export function useCostCorrections(task) {
  const account = useAccount();
  if (!isDispatcher(account)) return driverActions(account, task);
  const { api, tasks } = account;
  const pathOf = (cost) => `/tasks/${task.id}/costs/${cost.id}`;
  return {
    correctCost: (cost) => api.put(pathOf(cost), cost).then(tasks.receive),
    removeCost: (cost) => api.delete(pathOf(cost)).then(tasks.receive),
  };
}
