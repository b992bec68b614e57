import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useGroups, useUsers } from '../../services/directory.service';
import Segments from '../ui/Segments';
import Select from '../forms/Select';
import SearchedChoice from '../forms/SearchedChoice';

/** `field` is the name under which the API takes `id`. */
export const NOBODY = { field: 'assigneeId', id: null };

export const recipientBody = ({ field, id }) => (id ? { [field]: id } : {});

const KINDS = [
  { value: 'assigneeId', label: 'Assign to a driver' },
  { value: 'groupId', label: 'Offer to a group' },
];

const SEARCH_FROM = 50;

const { compare } = new Intl.Collator();
const byLabel = (a, b) => compare(a.label, b.label);

/** Who gets a task: a driver, or whichever member of a group accepts first. */
export default function RecipientField({ value, onChange, error, placeholder }) {
  const users = useUsers();
  const groups = useGroups();
  const drivers = (users.data ?? []).filter((user) => user.role === 'driver' && user.active);
  const toGroup = value.field === 'groupId';
  const source = toGroup ? groups : users;
  const options = toGroup
    ? (groups.data ?? []).map(({ id, name }) => ({ value: id, label: name }))
    : drivers.map(({ id, displayName }) => ({ value: id, label: displayName }));

  function hint() {
    if (!source.data) return source.error?.message ?? 'Loading…';
    if (options.length === 0) return `An admin can add ${toGroup ? 'groups' : 'drivers'} under Admin.`;
    if (!toGroup || !value.id) return undefined;
    const members = drivers.filter((driver) => driver.groupIds.includes(value.id)).length;
    if (members === 0) return 'This group has no drivers yet, so nobody will see the task.';
    return members === 1
      ? 'This group has one driver.'
      : `The first of its ${members} drivers to accept gets it.`;
  }

  const Choice = options.length < SEARCH_FROM ? Select : SearchedChoice;
  return (
    <View style={styles.field}>
      <Segments
        label="Send to"
        options={KINDS}
        value={value.field}
        onChange={(field) => field !== value.field && onChange({ field, id: null })}
      />
      <Choice
        key={value.field}
        label={toGroup ? 'Group' : 'Driver'}
        icon={toGroup ? 'people-outline' : 'person-outline'}
        options={options.sort(byLabel)}
        placeholder={placeholder ?? (toGroup ? 'Choose a group' : 'Choose a driver')}
        value={value.id}
        onChange={(id) => onChange({ ...value, id })}
        hint={hint()}
        error={error}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
});
