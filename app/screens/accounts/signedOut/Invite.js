import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Linking, Platform } from 'react-native';
import { acceptInviteSchema } from '../../../../domain/accounts/schemas';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import FormField, { submitting } from '../../../components/forms/FormField';
import LabelledValue from '../../../components/ui/LabelledValue';
import NewPasswordField from '../../../components/forms/NewPasswordField';
import Notice from '../../../components/ui/Notice';
import { Loading } from '../../../components/ui/QueryState';
import { APP_SCHEME } from '../../../constants/links';
import { goBack, goTo } from '../../../services/navigation.service';
import { useAcceptInvite, useInvitePreview } from '../../../services/auth.service';
import { useAccount, useSession } from '../../../stores/session';
import AuthFrame from './AuthFrame';
import { serverAddress } from './serverAddress';
import Submit from './Submit';
import useLinkToken from './useLinkToken';

const inBrowser = Platform.OS === 'web';
const inPhoneBrowser = inBrowser && /Android|iPhone|iPad/.test(navigator.userAgent);

function OpenInApp({ token, server }) {
  const link = `${APP_SCHEME}invite?${new URLSearchParams({ token, server })}`;
  return (
    <Notice
      icon="phone-portrait-outline"
      title="Have the Driver Dispatch app?"
      message="It keeps sharing your position while the screen is off. A browser cannot."
      action={{ title: 'Open in the app', onPress: () => Linking.openURL(link, '_self') }}
    />
  );
}

function ChoosePassword({ token, server }) {
  const account = useAccount();
  const preview = useInvitePreview(token, server);
  const accept = useAcceptInvite();
  const form = useForm({
    resolver: zodResolver(acceptInviteSchema.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const submit = submitting(form, ({ password }) =>
    accept({ serverUrl: server, inviteToken: token, email: preview.data.email, password }),
  );

  if (!preview.data) {
    const { error } = preview;
    return (
      <AuthFrame title="Invitation">
        {error ? <Notice tone="danger" message={error.message} /> : <Loading />}
        {error?.code === 'unreachable' && <Button title="Try again" onPress={() => preview.refetch()} />}
        {error?.fields?.inviteToken && !account && <Button title="Sign in" onPress={() => goTo('SignIn')} />}
      </AuthFrame>
    );
  }
  const { orgName, displayName, email } = preview.data;
  return (
    <AuthFrame
      title={`Join ${orgName}`}
      subtitle={`Hello, ${displayName}. Choose a password to sign in with ${email}.`}
    >
      {inPhoneBrowser && <OpenInApp token={token} server={server} />}
      {account && (
        <Notice tone="warning" message="Someone is signed in on this device. Joining signs them out." />
      )}
      <FormField control={form.control} name="password" as={NewPasswordField} onSubmitEditing={submit} />
      <Submit form={form} title="Join" onPress={submit} />
    </AuthFrame>
  );
}

export default function Invite({ route }) {
  const ownServer = useSession((session) => session.serverUrl);
  const [confirmed, setConfirmed] = useState(null);
  const token = useLinkToken(route);
  const named = route.params?.server;
  // A browser talks only to the server that it came from. On a phone anyone can write such a link.
  const server = inBrowser ? ownServer : serverAddress.safeParse(named ?? ownServer).data;

  if (!token || !server) {
    return (
      <AuthFrame
        title="This link is incomplete"
        subtitle="Open the whole link, or ask your admin for a new one."
      />
    );
  }
  if (inBrowser || confirmed === server) return <ChoosePassword key={token} token={token} server={server} />;
  return (
    <AuthFrame
      title="Is this your company’s server?"
      subtitle="Your password, position and photos will go to it."
    >
      <Card panel>
        <LabelledValue icon="server-outline" label="Server address" value={server} />
      </Card>
      <Button title="Yes, continue" onPress={() => setConfirmed(server)} />
      <Button variant="secondary" title="Cancel" onPress={goBack} />
    </AuthFrame>
  );
}
