import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import * as z from 'zod';
import FormField, { submitting } from '../../../components/forms/FormField';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import { publicApi } from '../../../services/auth.service';
import { chooseServer, useSession } from '../../../stores/session';
import { serverAddress } from './serverAddress';
import Submit from './Submit';

const NO_ANSWER = 'No Driver Dispatch server answers there. Check the address and your connection.';

function AddressForm({ current, onDone }) {
  const form = useForm({
    resolver: zodResolver(z.object({ address: serverAddress })),
    defaultValues: { address: current ?? '' },
  });
  const connect = submitting(form, async ({ address }) => {
    const answers = await publicApi(address)
      .get('/health')
      // A server with a full disk is still the right one.
      .catch(({ code }) => code === 'unavailable');
    if (!answers) return form.setError('address', { message: NO_ANSWER });
    await chooseServer(address);
    onDone();
  });
  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label="Server address"
        icon="server-outline"
        placeholder="dispatch.example.com"
        hint="Your admin knows it. An invitation link fills it in."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={connect}
      />
      <Submit form={form} title="Connect" onPress={connect} />
    </>
  );
}

/** A phone has to be told where its server is; a browser already knows. */
export default function ServerChoice() {
  const serverUrl = useSession((session) => session.serverUrl);
  const [editing, setEditing] = useState(false);
  if (Platform.OS === 'web') return null;
  if (editing || !serverUrl) return <AddressForm current={serverUrl} onDone={() => setEditing(false)} />;
  return (
    <SettingsGroup>
      <SettingsRow
        icon="server-outline"
        label="Change server"
        hint={serverUrl}
        onPress={() => setEditing(true)}
      />
    </SettingsGroup>
  );
}
