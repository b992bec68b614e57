import SettingsGroup from '../../../components/ui/SettingsGroup';
import SettingsRow from '../../../components/ui/SettingsRow';
import LastContact from './LastContact';

/** Whether and how someone can sign in: a fresh link, deactivation, reactivation. */
export default function PersonAccess({ user, onNewLink, onDeactivate, onReactivate }) {
  return (
    <>
      <LastContact user={user} />
      <SettingsGroup>
        {user.active && (
          <SettingsRow
            icon="link-outline"
            label="New sign-in link"
            hint="For a lost invitation or a forgotten password"
            onPress={onNewLink}
          />
        )}
        {user.active ? (
          <SettingsRow danger icon="person-remove-outline" label="Deactivate" onPress={onDeactivate} />
        ) : (
          <SettingsRow icon="person-add-outline" label="Reactivate" onPress={onReactivate} />
        )}
      </SettingsGroup>
    </>
  );
}
