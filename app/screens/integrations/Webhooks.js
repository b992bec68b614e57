import Register from '../../components/accounts/Register';
import IconDisc from '../../components/ui/IconDisc';
import Pill from '../../components/ui/Pill';
import { useWebhooks } from '../../services/integrations.service';
import WebhookForm from './WebhookForm';
import WebhookSheet from './WebhookSheet';
import { eventsWords } from './webhookWords';

const Editor = (props) => (props.item ? <WebhookSheet {...props} /> : <WebhookForm {...props} />);

function describe(webhook) {
  const { url, waiting, failed } = webhook;
  const behind = [waiting > 0 && `${waiting} waiting`, failed > 0 && `${failed} failed`]
    .filter(Boolean)
    .join(', ');
  return {
    leading: <IconDisc name="flash-outline" size={40} />,
    title: url.replace(/^https:\/\//i, ''),
    detail: eventsWords(webhook),
    trailing: behind ? <Pill label={behind} tone={failed > 0 ? 'danger' : 'warning'} /> : null,
  };
}

export default function Webhooks() {
  return (
    <Register
      query={useWebhooks()}
      describe={describe}
      empty={{
        icon: 'flash-outline',
        title: 'No webhooks yet',
        hint: 'A webhook tells another program at once when a task is started, completed or changed.',
      }}
      addTitle="Add a webhook"
      Editor={Editor}
    />
  );
}
