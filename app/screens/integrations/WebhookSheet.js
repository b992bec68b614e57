import { useState } from 'react';
import ConfirmedButton from '../../components/overlays/ConfirmedButton';
import Sheet from '../../components/overlays/Sheet';
import Button from '../../components/ui/Button';
import LabelledValue from '../../components/ui/LabelledValue';
import Row from '../../components/ui/Row';
import { useIntegrationChanges, useWebhooks } from '../../services/integrations.service';
import Deliveries from './Deliveries';
import SendButton from './SendButton';
import WebhookForm from './WebhookForm';
import { eventsWords } from './webhookWords';

export default function WebhookSheet({ item, onClose }) {
  const { remove } = useIntegrationChanges('webhooks');
  const [editing, setEditing] = useState(false);
  const webhook = useWebhooks().data?.find(({ id }) => id === item.id) ?? item;
  if (editing) return <WebhookForm item={webhook} onClose={() => setEditing(false)} />;
  const sends = eventsWords(webhook) + (webhook.withLink ? ', with the customer’s link' : '');
  return (
    <Sheet title="Webhook" onClose={onClose}>
      <LabelledValue icon="globe-outline" label="Address" value={webhook.url} />
      <LabelledValue icon="flash-outline" label="Sends" value={sends} />
      <Row wrap>
        <SendButton webhook={webhook} action="test" icon="paper-plane-outline" title="Send a test" />
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          title="Edit"
          onPress={() => setEditing(true)}
        />
        <ConfirmedButton
          compact
          icon="trash-outline"
          title="Delete"
          question="Delete this webhook?"
          message="The other program hears nothing more, not even what is waiting to be sent."
          confirmTitle="Delete webhook"
          onConfirm={() => remove(webhook.id).then(onClose)}
        />
      </Row>
      <Deliveries webhook={webhook} />
    </Sheet>
  );
}
