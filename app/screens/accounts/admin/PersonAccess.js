import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useState } from 'react';
import Card from '../../../components/ui/Card';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import LabelledValue from '../../../components/ui/LabelledValue';
import Notice from '../../../components/ui/Notice';
import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import { useAdmin, useFreshUser } from '../../../services/admin.service';

/** Whether and how someone can sign in: a fresh link, deactivation, reactivation. */
export default function PersonAccess({ userId, onInvited, onDone }) {
  const admin = useAdmin();
  const user = useFreshUser(userId);
  const [confirming, setConfirming] = useState(false);
  const step = useMutation({ mutationFn: (run) => run(), networkMode: 'always' });
  const setActive = (active) => admin.changeUser(userId, { active }).then(onDone);
  const lastContact = user.lastContactAt ? format(user.lastContactAt, 'EEE d MMM yyyy, HH:mm') : 'Never';

  return (
    <>
      <LabelledValue icon="mail-outline" label="E-mail" value={user.email} />
      <LabelledValue icon="pulse-outline" label="Last contact" value={lastContact} />
      <SettingsGroup>
        {user.active && (
          <SettingsRow
            icon="link-outline"
            label="New sign-in link"
            hint="For a lost invitation or a forgotten password"
            onPress={() => step.mutate(() => admin.reinvite(userId).then(onInvited))}
          />
        )}
        {user.active ? (
          <SettingsRow
            danger
            icon="person-remove-outline"
            label="Deactivate"
            onPress={() => setConfirming(true)}
          />
        ) : (
          <SettingsRow
            icon="person-add-outline"
            label="Reactivate"
            onPress={() => step.mutate(() => setActive(true))}
          />
        )}
      </SettingsGroup>
      <Notice tone="danger" message={step.error?.message} />
      {confirming && (
        <ConfirmDialog
          icon="person-remove-outline"
          title={`Deactivate ${user.displayName}?`}
          message="They are signed out at once, and their open tasks return to Needs action."
          confirmTitle="Deactivate now"
          onConfirm={() => setActive(false)}
          onClose={() => setConfirming(false)}
        >
          <Card panel>
            <LabelledValue icon="pulse-outline" label="Last contact" value={lastContact} />
            <LabelledValue
              icon="cloud-offline-outline"
              label="Unsent work"
              value="Any proof taken since then stays on their phone, and arrives only if you reactivate them."
            />
          </Card>
        </ConfirmDialog>
      )}
    </>
  );
}
