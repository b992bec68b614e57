import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { groupSchema } from '../../../domain/fleet/schemas';
import ChipChoice from '../../components/forms/ChipChoice';
import ConfirmedButton from '../../components/overlays/ConfirmedButton';
import FormField from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import { useChanges, useListChanges } from '../../components/forms/useChanges';
import IconDisc from '../../components/ui/IconDisc';
import Text from '../../components/ui/Text';
import { countWords } from '../../components/ui/words';
import { useAdmin } from '../../services/admin.service';
import { useGroups, useUsers } from '../../services/directory.service';
import Register from '../../components/accounts/Register';

const MOST_LISTED = 50;

const resolver = zodResolver(groupSchema, undefined, { raw: true });

function GroupSheet({ item: group, autoFocus, onClose }) {
  const admin = useAdmin();
  const drivers = (useUsers().data ?? []).filter((user) => user.role === 'driver' && user.active);
  // If a member could not be saved, saving again must not make a second group.
  const savedId = useRef(group?.id);
  const defaultValues = {
    name: group?.name ?? '',
    members: drivers.filter(({ groupIds }) => groupIds.includes(group?.id)).map(({ id }) => id),
  };
  const form = useForm({ resolver, defaultValues });
  const changesIn = useChanges({ name: defaultValues.name });
  const memberChangesIn = useListChanges(defaultValues.members);

  async function save({ name, members }) {
    if (changesIn({ name }).name) savedId.current = (await admin.saveGroup(savedId.current, { name })).id;
    const { added, removed } = memberChangesIn(members);
    for (const id of added) await admin.changeUser(id, { addGroupIds: [savedId.current] });
    for (const id of removed) await admin.changeUser(id, { removeGroupIds: [savedId.current] });
    onClose();
  }

  return (
    <FormSheet form={form} title={group ? 'Edit group' : 'New group'} onSubmit={save} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="Group name"
        icon="people-outline"
        autoFocus={autoFocus}
      />
      {drivers.length > MOST_LISTED ? (
        <Text variant="caption">To put a driver in it, open them under People.</Text>
      ) : (
        <FormField
          control={form.control}
          name="members"
          as={ChipChoice}
          label="Drivers"
          options={drivers
            .map(({ id, displayName }) => ({ value: id, label: displayName }))
            .sort((a, b) => a.label.localeCompare(b.label))}
          empty="None yet. Invite them under People."
        />
      )}
      {group && (
        <ConfirmedButton
          icon="trash-outline"
          title="Delete group"
          question={`Delete ${group.name}?`}
          message="Tasks on offer to it return to Needs action. Its drivers keep their own tasks."
          confirmTitle="Delete"
          onConfirm={() => admin.deleteGroup(group.id).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

export default function Groups() {
  const groups = useGroups();
  const users = useUsers().data ?? [];
  const describe = ({ id, name }) => ({
    leading: <IconDisc name="people-outline" size={40} />,
    title: name,
    detail: countWords(users.filter((user) => user.active && user.groupIds.includes(id)).length, 'driver'),
  });
  return (
    <Register
      query={groups}
      describe={describe}
      empty={{
        icon: 'people-outline',
        title: 'No groups yet',
        hint: 'Offer a task to a group, and the first of its drivers to accept gets it.',
      }}
      addTitle="Add a group"
      Editor={GroupSheet}
    />
  );
}
