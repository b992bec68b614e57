import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { newUserSchema, userChangeSchema } from '../../../../domain/accounts/schemas';
import ChipChoice from '../../../components/forms/ChipChoice';
import EmailField from '../../../components/forms/EmailField';
import FormField from '../../../components/forms/FormField';
import FormSheet from '../../../components/forms/FormSheet';
import Segments from '../../../components/ui/Segments';
import Text from '../../../components/ui/Text';
import { ROLE_LABELS } from '../../../constants/roles';
import { useAdmin } from '../../../services/admin.service';
import { useGroups } from '../../../services/directory.service';
import Invitation from './Invitation';
import PersonAccess from './PersonAccess';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));
const ROLE_HINTS = {
  driver: 'Sees and works their own tasks and their groups’ offers.',
  dispatcher: 'Creates tasks, follows the map and messages drivers.',
  admin: 'A dispatcher who also manages people, groups and vehicles.',
};

function RoleChoice({ value, onChange }) {
  return (
    <View style={styles.choice}>
      <Text variant="label">Role</Text>
      <Segments label="Role" options={ROLE_OPTIONS} value={value} onChange={onChange} />
      <Text variant="caption">{ROLE_HINTS[value]}</Text>
    </View>
  );
}

export default function PersonSheet({ item: user, autoFocus, onClose }) {
  const admin = useAdmin();
  const groups = useGroups().data ?? [];
  const [invitation, setInvitation] = useState(null);
  const form = useForm({
    resolver: zodResolver(user ? userChangeSchema : newUserSchema),
    defaultValues: user
      ? { displayName: user.displayName, role: user.role, groupIds: user.groupIds }
      : { displayName: '', email: '', role: 'driver', groupIds: [] },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  async function save(values) {
    const person = { ...values, groupIds: values.role === 'driver' ? values.groupIds : [] };
    if (!user) return setInvitation(await admin.invite(person));
    await admin.changeUser(user.id, person);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={invitation ? 'Invitation' : (user?.displayName ?? 'Invite someone')}
      submitTitle={user ? 'Save' : 'Create invitation'}
      onSubmit={save}
      onClose={onClose}
      result={
        invitation && <Invitation link={invitation.inviteUrl} name={(invitation.user ?? user).displayName} />
      }
    >
      <FormField
        control={control}
        name="displayName"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      {!user && <FormField control={control} name="email" as={EmailField} autoComplete="off" />}
      <FormField control={control} name="role" as={RoleChoice} />
      {role === 'driver' && (
        <FormField
          control={control}
          name="groupIds"
          as={ChipChoice}
          label="Groups"
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          empty="None yet. Add them under Groups."
        />
      )}
      {user && <PersonAccess userId={user.id} onInvited={setInvitation} onDone={onClose} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
});
