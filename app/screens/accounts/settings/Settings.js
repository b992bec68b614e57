import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import PrivacyLink from '../../../components/accounts/PrivacyLink';
import Avatar from '../../../components/ui/Avatar';
import Button from '../../../components/ui/Button';
import Notice from '../../../components/ui/Notice';
import QueryState from '../../../components/ui/QueryState';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/frame/Screen';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import SwitchRow from '../../../components/forms/SwitchRow';
import PendingMark from '../../../components/tasks/PendingMark';
import { useConsentText } from '../../../components/tracking/consent';
import Text from '../../../components/ui/Text';
import { showToast } from '../../../stores/toasts';
import { ROLE_LABELS } from '../../../constants/roles';
import { sizes, space } from '../../../constants/theme';
import { useChangeSettings, useMe } from '../../../services/me.service';
import { useNotificationsBlocked } from '../../../services/push.service';
import PasswordSheet from './PasswordSheet';
import SignOutDialog from './SignOutDialog';
import VehiclePicker from './VehiclePicker';

function Identity({ me }) {
  return (
    <View style={styles.identity}>
      <Row gap={space.md}>
        <Avatar name={me.displayName} size={sizes.target} />
        <View style={styles.words}>
          <Text variant="section">{me.displayName}</Text>
          <Text variant="caption">{ROLE_LABELS[me.role]}</Text>
        </View>
        {me.pending && <PendingMark />}
      </Row>
      <Text variant="secondary">{me.email}</Text>
    </View>
  );
}

function Preferences({ me, forTask }) {
  const changeSettings = useChangeSettings();
  const blocked = useNotificationsBlocked();
  const sharingHint = useConsentText(
    'Dispatchers see where you are, only while you have a task accepted or in progress.',
  );
  const set = (name) => (value) =>
    changeSettings({ [name]: value }).catch(({ message }) => showToast(message, { tone: 'danger' }));
  const driving = me.role === 'driver';
  return (
    <>
      {forTask && !me.vehicleId && (
        <Notice tone="warning" message="Pick your vehicle, then go back and start the task." />
      )}
      {driving && <VehiclePicker value={me.vehicleId} onChange={set('vehicleId')} />}
      <SettingsGroup title="Preferences">
        {driving && (
          <SwitchRow
            icon="location-outline"
            label="Location sharing"
            hint={sharingHint}
            value={me.sharingLocation}
            onChange={set('sharingLocation')}
          />
        )}
        <SwitchRow
          icon="notifications-outline"
          label="Notifications"
          hint={
            driving
              ? 'New tasks, messages, the day’s first task, and when sharing stops.'
              : 'Proofs to review and messages, while the app is running.'
          }
          value={me.pushEnabled}
          onChange={set('pushEnabled')}
        />
      </SettingsGroup>
      {me.pushEnabled && blocked && (
        <Notice
          tone="warning"
          message="This phone blocks the app’s notifications, so they show only inside the app."
          action={{ title: 'Open phone settings', onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}

export default function Settings({ route, navigation }) {
  const taskId = route.params?.returnToTask;
  const query = useMe();
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  const backToTask = taskId && (
    <Button
      title="Back to the task"
      disabled={!query.data?.vehicleId}
      onPress={() => navigation.popTo('TaskDetail', { taskId })}
    />
  );
  return (
    <Screen title="Settings" footer={backToTask}>
      <QueryState query={query}>
        {(me) => (
          <>
            {!taskId && <Identity me={me} />}
            <Preferences me={me} forTask={Boolean(taskId)} />
          </>
        )}
      </QueryState>
      <SettingsGroup title="Account">
        <SettingsRow icon="key-outline" label="Change password" onPress={() => setOpened('password')} />
        <SettingsRow danger icon="log-out-outline" label="Sign out" onPress={() => setOpened('signOut')} />
      </SettingsGroup>
      <PrivacyLink />
      {opened === 'password' && <PasswordSheet onClose={close} />}
      {opened === 'signOut' && <SignOutDialog onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: space.sm },
  words: { flex: 1 },
});
