import { useMutation } from '@tanstack/react-query';
import Dialog from './Dialog';
import Notice from '../ui/Notice';

/** Asks before something destructive, runs `onConfirm`, and stays open with the reason if that fails. */
export default function ConfirmDialog({ confirmTitle, onConfirm, children, ...dialog }) {
  const run = useMutation({ mutationFn: () => onConfirm(), networkMode: 'always' });
  return (
    <Dialog
      tone="danger"
      confirm={{ title: confirmTitle, loading: run.isPending, onPress: () => run.mutate() }}
      {...dialog}
    >
      {children}
      <Notice tone="danger" message={run.error?.message} />
    </Dialog>
  );
}
