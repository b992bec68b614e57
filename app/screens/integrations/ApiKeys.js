import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { apiKeySchema } from '../../../domain/integrations/schemas';
import Register from '../../components/accounts/Register';
import ChoiceRow from '../../components/forms/ChoiceRow';
import FormField from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import ConfirmedButton from '../../components/overlays/ConfirmedButton';
import Sheet from '../../components/overlays/Sheet';
import { formatMoment } from '../../components/tasks/formatting';
import IconDisc from '../../components/ui/IconDisc';
import LabelledValue from '../../components/ui/LabelledValue';
import Pill from '../../components/ui/Pill';
import { space } from '../../constants/theme';
import { useApiKeys, useIntegrationChanges } from '../../services/integrations.service';
import ShownOnce from './ShownOnce';

const ACCESS = {
  read: { title: 'Read', detail: 'Sees all that a dispatcher sees, and changes nothing.' },
  write: { title: 'Read and write', detail: 'Also sends orders and changes tasks, as a dispatcher does.' },
};

function AccessChoice({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Access" style={styles.choices}>
      {Object.entries(ACCESS).map(([access, words]) => (
        <ChoiceRow key={access} {...words} chosen={access === value} onPress={() => onChange(access)} />
      ))}
    </View>
  );
}

function NewKeySheet({ autoFocus, onClose }) {
  const { add } = useIntegrationChanges('api-keys');
  const [made, setMade] = useState(null);
  const form = useForm({ resolver: zodResolver(apiKeySchema), defaultValues: { name: '', access: 'read' } });
  return (
    <FormSheet
      form={form}
      title={made?.name ?? 'New API key'}
      submitTitle="Create key"
      onSubmit={(values) => add(values).then(setMade)}
      onClose={onClose}
      result={
        made && (
          <ShownOnce
            label="API key"
            value={made.key}
            copyTitle="Copy key"
            advice="The other program sends it as a Bearer token. Guard it like a password."
          />
        )
      }
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        icon="key-outline"
        hint="The program that will use it, such as “Web shop”. Timelines show this name."
        autoFocus={autoFocus}
      />
      <FormField control={form.control} name="access" as={AccessChoice} />
    </FormSheet>
  );
}

function KeySheet({ item, onClose }) {
  const { remove } = useIntegrationChanges('api-keys');
  const key = useApiKeys().data?.find(({ id }) => id === item.id) ?? item;
  return (
    <Sheet title={key.name} onClose={onClose}>
      <LabelledValue icon="key-outline" label="Access" value={ACCESS[key.access].title} />
      <LabelledValue
        icon="pulse-outline"
        label="Last used"
        value={key.lastUsedAt ? formatMoment(key.lastUsedAt) : 'Never'}
      />
      <LabelledValue
        icon="person-outline"
        label="Created"
        value={`${formatMoment(key.createdAt)}, by ${key.createdByName}`}
      />
      <ConfirmedButton
        icon="ban-outline"
        title="Revoke key"
        question={`Revoke ${key.name}?`}
        message="The program that uses it is refused at once. The tasks that it made stay."
        confirmTitle="Revoke"
        onConfirm={() => remove(key.id).then(onClose)}
      />
    </Sheet>
  );
}

const Editor = (props) => (props.item ? <KeySheet {...props} /> : <NewKeySheet {...props} />);

const describe = ({ name, access, lastUsedAt }) => ({
  leading: <IconDisc name="key-outline" size={40} />,
  title: name,
  detail: lastUsedAt ? `Used: ${formatMoment(lastUsedAt)}` : 'Never used',
  trailing: <Pill label={ACCESS[access].title} />,
});

export default function ApiKeys() {
  return (
    <Register
      query={useApiKeys()}
      describe={describe}
      empty={{
        icon: 'key-outline',
        title: 'No API keys yet',
        hint: 'A key lets a web shop send orders, or an accounts program read reports, without anyone’s password.',
      }}
      addTitle="Add a key"
      Editor={Editor}
    />
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
});
