import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { proofsKey, receivePod } from '../sync/proofs/actions';
import { storedDrafts } from '../sync/proofs/storedDrafts';
import { usePendingActions } from './queue.service';

/** Each `copy` of a task's Pods is cached by itself. */
export const proofsQuery = ({ api }, taskId, copy) => ({
  queryKey: [...proofsKey(taskId), copy],
  queryFn: ({ signal }) => api.getAll(`/tasks/${encodeURIComponent(taskId)}/pods`, { signal }),
});

/** A task's Pods: all for a dispatcher, their own for a driver. They change only along with the task's `revision`. */
export function useProofs(taskId, { revision, enabled = true }) {
  const account = useAccount();
  const { role, userId } = account;
  return useQuery({
    ...proofsQuery(account, taskId, revision),
    select: (pods) => pods.filter((pod) => role !== 'driver' || pod.driverId === userId),
    placeholderData: (before, query) => (query?.queryKey[1] === taskId ? before : undefined),
    // A driver who has lost the task hears nothing more of it.
    refetchOnMount: 'always',
    enabled,
    ...KEPT_OFFLINE,
  });
}

export const useUnsentProofs = () => usePendingActions().filter(({ kind }) => kind === 'proof');

/** `{[taskId]: {taskTitle}}` for this driver's proofs that went to review, until each is dismissed. */
export function useReviewNotices() {
  const { reviews } = storedDrafts(useAccount());
  return { notices: useStore(reviews.store).items, dismiss: reviews.drop };
}

export function useReviewProof(pod) {
  const account = useAccount();
  return useMutation({
    mutationFn: (decision) => account.api.post(`/pods/${pod.id}/review`, { decision }),
    onSuccess: (reviewed) => receivePod(account, reviewed),
  });
}

export function useAdditions(pod) {
  return {
    allowed: pod.driverId === useAccount().userId,
    unsent: usePendingActions().filter(({ payload }) => payload.podId === pod.id),
    subject: { podId: pod.id, taskId: pod.taskId, taskTitle: pod.task.title },
  };
}
