import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { webhookSchema } from '../../../domain/integrations/schemas';
import ChipChoice from '../../components/forms/ChipChoice';
import FormField from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import SwitchRow from '../../components/forms/SwitchRow';
import { useChanges } from '../../components/forms/useChanges';
import Notice from '../../components/ui/Notice';
import { useIntegrationChanges } from '../../services/integrations.service';
import ShownOnce from './ShownOnce';
import { EVENT_OPTIONS } from './webhookWords';

function EventChoice({ value, onChange, error }) {
  return (
    <>
      <SwitchRow label="Every event" value={!value} onChange={(every) => onChange(every ? null : [])} />
      <Notice tone="danger" message={error} />
      {value && <ChipChoice label="Events" options={EVENT_OPTIONS} value={value} onChange={onChange} />}
    </>
  );
}

export default function WebhookForm({ item: webhook, autoFocus, onClose }) {
  const { add, change } = useIntegrationChanges('webhooks');
  const [made, setMade] = useState(null);
  const { url = '', events = null, withLink = false } = webhook ?? {};
  const defaultValues = { url, events, withLink };
  const form = useForm({ resolver: zodResolver(webhookSchema), defaultValues });
  const changesIn = useChanges(defaultValues);
  const { control } = form;
  const save = (values) =>
    webhook ? change(webhook.id, changesIn(values)).then(onClose) : add(values).then(setMade);
  return (
    <FormSheet
      form={form}
      title={webhook ? 'Edit webhook' : 'New webhook'}
      onSubmit={save}
      onClose={onClose}
      result={
        made && (
          <ShownOnce
            label="Signing secret"
            value={made.secret}
            copyTitle="Copy secret"
            advice="With it, the other program checks that each message came from this server."
          />
        )
      }
    >
      <FormField
        control={control}
        name="url"
        label="Address"
        icon="globe-outline"
        hint="Where the other program listens, starting with https://."
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <FormField
        control={control}
        name="withLink"
        as={SwitchRow}
        label="Include the customer’s link"
        hint="So that the other program can send it to them."
      />
      <FormField control={control} name="events" as={EventChoice} />
    </FormSheet>
  );
}
