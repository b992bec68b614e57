import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { groupSchema } from '../../../domain/schemas/accounts';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import FormField from '../../components/FormField';
import FormSheet from '../../components/FormSheet';
import IconDisc from '../../components/IconDisc';
import { countWords } from '../../components/words';
import { useAdmin } from '../../services/admin.service';
import { useGroups, useUsers } from '../../services/directory.service';
import Register from './Register';

function GroupSheet({ item: group, onClose }) {
  const admin = useAdmin();
  const [deleting, setDeleting] = useState(false);
  const form = useForm({ resolver: zodResolver(groupSchema), defaultValues: { name: group?.name ?? '' } });
  return (
    <FormSheet
      form={form}
      title={group ? 'Edit group' : 'New group'}
      onSubmit={(values) => admin.saveGroup(group?.id, values).then(onClose)}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label="Group name"
        icon="people-outline"
        hint="To put a driver in it, open them under People."
      />
      {group && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          title="Delete group"
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          icon="trash-outline"
          title={`Delete ${group.name}?`}
          message="Tasks on offer to it return to Needs action. Its drivers keep their own tasks."
          confirmTitle="Delete"
          onConfirm={() => admin.deleteGroup(group.id).then(onClose)}
          onClose={() => setDeleting(false)}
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
