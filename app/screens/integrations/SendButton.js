import { useMutation } from '@tanstack/react-query';
import Button from '../../components/ui/Button';
import { useIntegrationChanges } from '../../services/integrations.service';
import { showToast } from '../../stores/toasts';

/** Asks the server for one of a webhook's `action`s. What came of it then shows among the deliveries. */
export default function SendButton({ webhook, action, ...button }) {
  const { act } = useIntegrationChanges('webhooks');
  const { mutate, isPending } = useMutation({
    mutationFn: () => act(webhook.id, action),
    onError: ({ message }) => showToast(message, { tone: 'danger' }),
    networkMode: 'always',
  });
  return <Button compact variant="secondary" loading={isPending} onPress={() => mutate()} {...button} />;
}
