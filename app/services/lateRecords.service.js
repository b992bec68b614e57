import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { storedDrafts } from '../sync/proofs/storedDrafts';
import { taskKeys } from '../sync/tasks/cache';
import { usePendingActions } from './queue.service';

/** This driver's late records: the `unsent` actions, and the `sent` ones until each is dismissed. */
export function useOwnLateRecords() {
  const { lateRecords } = storedDrafts(useAccount());
  return {
    unsent: usePendingActions().filter(({ kind, refusal }) => kind === 'lateRecord' && !refusal),
    sent: Object.entries(useStore(lateRecords.store).items).map(([name, notice]) => ({
      ...notice,
      dismiss: () => lateRecords.drop(name),
    })),
  };
}

export function useLateRecordState({ id, taskId, state }) {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: taskKeys.lateRecords(taskId),
    queryFn: ({ signal }) => api.getAll(`/tasks/${taskId}/late-records`, { signal }),
    ...KEPT_OFFLINE,
  });
  return data?.find((record) => record.id === id)?.state ?? state;
}

/** Gives `review(decision, cost?)`. */
export function useReviewLateRecord({ id, taskId }) {
  const { api, tasks } = useAccount();
  return (decision, cost) =>
    api.post(`/tasks/${taskId}/late-records/${id}/review`, { decision, cost }).then(tasks.receive);
}
