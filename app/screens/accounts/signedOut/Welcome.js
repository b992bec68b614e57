import { StyleSheet } from 'react-native';
import PrivacyLink from '../../../components/accounts/PrivacyLink';
import Button from '../../../components/ui/Button';
import Notice from '../../../components/ui/Notice';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import { space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { useServerInfo, useSignIn } from '../../../services/auth.service';
import { useSession } from '../../../stores/session';
import AuthFrame from './AuthFrame';
import ServerChoice from './ServerChoice';

const ROLE_ICONS = { driver: 'car-outline', dispatcher: 'map-outline', admin: 'shield-checkmark-outline' };

function DemoSignIns({ signIns }) {
  const signIn = useSignIn();
  return (
    <>
      <SettingsGroup title="Try the demo">
        {signIns.map(({ label, role, email, password }) => (
          <SettingsRow
            key={email}
            icon={ROLE_ICONS[role]}
            label={label}
            hint={signIn.isPending && signIn.variables.email === email ? 'Signing in…' : email}
            onPress={() => signIn.isPending || signIn.mutate({ email, password })}
          />
        ))}
      </SettingsGroup>
      <Notice tone="danger" message={signIn.error?.message} />
    </>
  );
}

export default function Welcome() {
  const { serverUrl, expired } = useSession();
  const info = useServerInfo();
  return (
    <AuthFrame
      front
      title="Driver Dispatch"
      subtitle="Your tasks, your drivers and proof of every delivery, in one place."
    >
      {expired && (
        <Notice
          title="You were signed out"
          message="Sign in again. Work that was not sent is still on this device."
        />
      )}
      <Notice
        tone="danger"
        message={info.error?.message}
        action={{ title: 'Try again', loading: info.isFetching, onPress: () => info.refetch() }}
      />
      {info.data?.setupNeeded && (
        <Notice
          title="This server is not set up yet"
          message="Open the one-time set-up link that it printed when it started. That creates your organisation and its admin."
        />
      )}
      {info.data?.demo && <DemoSignIns signIns={info.data.demo.signIns} />}
      <ServerChoice />
      {serverUrl ? (
        <>
          <Button title="Sign in" onPress={() => goTo('SignIn')} />
          <Button
            variant="link"
            title="Request a demo"
            onPress={() => goTo('DemoRequest')}
            style={styles.link}
          />
        </>
      ) : null}
      <PrivacyLink />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -space.sm },
});
