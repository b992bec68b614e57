import { useMutation } from '@tanstack/react-query';
import Sheet from '../../../components/overlays/Sheet';
import Button from '../../../components/ui/Button';
import Notice from '../../../components/ui/Notice';

/** A sheet whose one button waits until it is `ready`, runs `onSubmit`, and stays open with the reason if that fails. */
export default function ChoiceSheet({ title, submitTitle, ready, onSubmit, onClose, children }) {
  const run = useMutation({ mutationFn: () => onSubmit(), onSuccess: onClose });
  const footer = (
    <>
      <Notice tone="danger" message={Object.values(run.error?.fields ?? {})[0] ?? run.error?.message} />
      <Button title={submitTitle} disabled={!ready} loading={run.isPending} onPress={() => run.mutate()} />
    </>
  );
  return <Sheet {...{ title, footer, onClose }}>{children}</Sheet>;
}
