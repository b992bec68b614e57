import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { newUserSchema } from '../../../../domain/accounts/schemas';
import ChipChoice from '../../../components/forms/ChipChoice';
import EmailField from '../../../components/forms/EmailField';
import FormField, { submitting } from '../../../components/forms/FormField';
import FormSheet from '../../../components/forms/FormSheet';
import { useChanges, useListChanges } from '../../../components/forms/useChanges';
import Segments from '../../../components/ui/Segments';
import Text from '../../../components/ui/Text';
import { ROLE_LABELS } from '../../../constants/roles';
import { useAdmin, useFreshUser } from '../../../services/admin.service';
import { useGroups } from '../../../services/directory.service';
import Invitation from './Invitation';
import PersonAccess from './PersonAccess';
import StopWorkDialog from './StopWorkDialog';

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

const NEW_PERSON = { displayName: '', email: '', role: 'driver', groupIds: [] };
const detailsOf = ({ displayName, email, phone = null, role }) => ({ displayName, email, phone, role });

export default function PersonSheet({ item, autoFocus, onClose }) {
  const admin = useAdmin();
  const user = useFreshUser(item?.id) ?? item;
  const groups = useGroups().data ?? [];
  const [invitation, setInvitation] = useState(null);
  const [question, setQuestion] = useState(null);
  const opening = item ?? NEW_PERSON;
  const form = useForm({
    resolver: zodResolver(newUserSchema),
    defaultValues: { ...detailsOf(opening), groupIds: opening.groupIds },
  });
  const changesIn = useChanges(detailsOf(opening));
  const groupChangesIn = useListChanges(opening.groupIds);
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  const invite = async (person) =>
    setInvitation(await admin.invite({ ...person, groupIds: role === 'driver' ? person.groupIds : [] }));

  async function store(values, { active, withLink }) {
    const changes = changesIn(detailsOf(values));
    const { added, removed } = groupChangesIn(values.groupIds);
    const membership =
      changes.role && role !== 'driver' ? { groupIds: [] } : { addGroupIds: added, removeGroupIds: removed };
    const saved = await admin.changeUser(user.id, { ...changes, ...membership, active });
    // Correcting an e-mail ends the invitation, which may have gone to the wrong address.
    if (!withLink && !(changes.email && saved.invited && saved.active)) return onClose();
    setInvitation(await admin.reinvite(user.id));
  }

  /** Every button of the sheet saves what was typed in it. */
  function save(values, also = {}) {
    const ask = (cause) => setQuestion({ cause, onConfirm: () => store(values, also) });
    if (also.active === false) return ask('deactivation');
    const stopsDriving = user.active && user.role === 'driver' && role !== 'driver' && role !== opening.role;
    return stopsDriving ? ask('role') : store(values, also);
  }
  const saveWith = (also) => submitting(form, (values) => save(values, also));

  return (
    <FormSheet
      form={form}
      title={invitation ? 'Invitation' : (user?.displayName ?? 'Invite someone')}
      submitTitle={user ? 'Save' : 'Create invitation'}
      onSubmit={user ? save : invite}
      onClose={onClose}
      result={invitation && <Invitation link={invitation.inviteUrl} name={invitation.user.displayName} />}
    >
      <FormField
        control={control}
        name="displayName"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <FormField control={control} name="email" as={EmailField} autoComplete="off" />
      <FormField
        control={control}
        name="phone"
        label="Phone (optional)"
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
      />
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
      {user && (
        <PersonAccess
          user={user}
          onNewLink={saveWith({ withLink: true })}
          onDeactivate={saveWith({ active: false })}
          onReactivate={saveWith({ active: true })}
        />
      )}
      {question && <StopWorkDialog user={user} {...question} onClose={() => setQuestion(null)} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
});
