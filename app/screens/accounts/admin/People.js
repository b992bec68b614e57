import { useState } from 'react';
import { foldText, searchWords } from '../../../../domain/text';
import Avatar from '../../../components/ui/Avatar';
import Field from '../../../components/forms/Field';
import { textColumn } from '../../../components/table/columns';
import Pill from '../../../components/ui/Pill';
import useIsWide from '../../../components/ui/useIsWide';
import { ROLE_LABELS } from '../../../constants/roles';
import { colors } from '../../../constants/theme';
import { useGroups, useUsers } from '../../../services/directory.service';
import PersonSheet from './PersonSheet';
import Register from '../../../components/accounts/Register';

const SEARCH_FROM = 8;

function standing(user) {
  if (!user.active) return <Pill label="Deactivated" />;
  return user.invited && <Pill label="Invited" tone="warning" />;
}

const columnsWith = (groupsOf) => [
  textColumn('Name', (user) => user.displayName, { muted: false }),
  textColumn('Role', (user) => ROLE_LABELS[user.role], { width: 100 }),
  textColumn('Groups', (user) => groupsOf(user).join(', ')),
  textColumn('E-mail', (user) => user.email, { flex: 1.4 }),
  textColumn('Phone', (user) => user.phone, { width: 150 }),
  {
    key: 'access',
    title: 'Access',
    width: 110,
    muted: true,
    cell: (user) => standing(user) || 'Active',
    sortBy: ({ active, invited }) => (active ? Number(invited) : 2),
  },
];

export default function People() {
  const wide = useIsWide();
  const users = useUsers();
  const groups = useGroups().data ?? [];
  const [search, setSearch] = useState('');
  const sought = searchWords(search);
  const found = users.data
    ?.filter((user) => sought.every((word) => foldText(`${user.displayName} ${user.email}`).includes(word)))
    .sort((a, b) => b.active - a.active || a.displayName.localeCompare(b.displayName));

  const groupsOf = (user) => groups.filter(({ id }) => user.groupIds.includes(id)).map(({ name }) => name);
  const describe = (user) => ({
    leading: <Avatar name={user.displayName} color={user.active ? colors.accent : colors.controlBorder} />,
    title: user.displayName,
    detail: [ROLE_LABELS[user.role], ...groupsOf(user)].join(' · '),
    trailing: standing(user),
  });

  return (
    <Register
      query={users}
      items={found}
      describe={describe}
      table={{ label: 'People', columns: columnsWith(groupsOf) }}
      header={
        users.data?.length >= SEARCH_FROM && (
          <Field
            label="Search people"
            hideLabel
            dense={wide}
            icon="search"
            placeholder="Name or e-mail"
            value={search}
            onChange={setSearch}
          />
        )
      }
      empty={{ icon: 'search', title: 'Nobody matches', hint: 'Try part of a name or an e-mail address.' }}
      addTitle="Invite someone"
      Editor={PersonSheet}
    />
  );
}
