import { useMutation, useQuery } from '@tanstack/react-query';
import { additionSchema } from '../../domain/proofs/schemas.js';
import { useAccount } from '../stores/session';
import { queueAddition, receivePod } from '../sync/proofs/actions';
import { photoRequestsQuery } from '../sync/proofs/photoRequests';
import { useFormDraft } from './formDraft.service';
import { usePendingActions } from './queue.service';
import { useRepeatableApi } from './repeatable.service';

/** A driver's `unanswered` requests for a photo. An answer that waits in the queue counts. */
export function usePhotoRequests() {
  const account = useAccount();
  const query = useQuery({ ...photoRequestsQuery(account), enabled: account.role === 'driver' });
  const answered = usePendingActions().map(({ payload, refusal }) => !refusal && payload.requestId);
  return { query, unanswered: query.data?.filter(({ id }) => !answered.includes(id)) ?? [] };
}

/** The draft of an addition to the proof `subject`, and a Button's props for `submitting` it. It answers any request. */
export function useAddition({ podId, taskId, taskTitle }, onAdded) {
  const account = useAccount();
  const subject = { podId, taskId, taskTitle };
  const form = useFormDraft(subject, 1);
  const requestId = usePhotoRequests().unanswered.find((request) => request.podId === podId)?.id;
  const adding = useMutation({
    async mutationFn({ note, photos }) {
      const { error } = additionSchema.safeParse({ note, photoKey: photos[0]?.file });
      if (error) throw new Error(error.issues[0].message);
      await form.editor.submit((kept) => queueAddition(account, { ...subject, ...kept, note, requestId }));
    },
    onSuccess: onAdded,
  });
  return {
    ...form,
    problem: (adding.variables === form.draft && adding.error?.message) || form.roll.warning,
    submitting: { loading: adding.isPending, onPress: () => adding.mutate(form.draft) },
  };
}

/** The office's side: `ask.mutate(note)` and `withdraw.mutate()`. */
export function usePhotoRequestChanges({ id, photoRequest }) {
  const account = useAccount();
  const api = useRepeatableApi();
  const path = `/pods/${id}/photo-requests`;
  const onSuccess = (pod) => receivePod(account, pod);
  return {
    ask: useMutation({ mutationFn: (note) => api.post(path, { note }), onSuccess }),
    withdraw: useMutation({ mutationFn: () => api.delete(`${path}/${photoRequest.id}`), onSuccess }),
  };
}
