import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Table from '../../components/table/Table';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { colors } from '../../constants/theme';
import { hoursOf } from '../rounds/builder/roundWords';
import ShiftSheet from './ShiftSheet';
import { capacityOf, noteOn } from './shiftWords';

const nameOf = ({ name }) => name;
const pencil = <Icon name="create-outline" label="Change" size={16} color={colors.label} />;

const COLUMNS = [
  { key: 'name', title: 'Driver', cell: nameOf },
  { key: 'hours', title: 'Hours', width: 96, cell: hoursOf },
  { key: 'note', title: 'Note', hideTitle: true, width: 88, muted: true, cell: noteOn },
  { key: 'capacity', title: 'Capacity', width: 76, right: true, cell: (shift) => capacityOf(shift) ?? 'Any' },
  { key: 'change', title: 'Change', hideTitle: true, width: 32, cell: () => pencil },
];
const WITHOUT_NOTES = COLUMNS.filter(({ key }) => key !== 'note');

function ShiftCard({ shift, onPress }) {
  const capacity = capacityOf(shift);
  const facts = [hoursOf(shift), noteOn(shift), capacity !== null && `Capacity ${capacity}`];
  return (
    <Card flush onPress={onPress}>
      <Row>
        <View style={styles.words}>
          <Text variant="strong">{shift.name}</Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        {pencil}
      </Row>
    </Card>
  );
}

/** Who works, ticked, each with their hours and capacity. `onChange(driverIds, fields)` hears of every change. */
export default function Roster({ shifts, dayStart, header, onChange }) {
  const [editing, setEditing] = useState(null);
  const ticked = useMemo(() => new Set(shifts.filter(({ works }) => works).map(({ id }) => id)), [shifts]);
  const card = useCallback((shift) => <ShiftCard shift={shift} onPress={() => setEditing(shift)} />, []);

  function save({ forAll, capacity, ...hours }) {
    if (forAll) onChange([...ticked], hours);
    onChange([editing.id], { ...hours, capacity, works: true });
    setEditing(null);
  }

  return (
    <>
      <Table
        label="Drivers"
        items={shifts}
        columns={shifts.some(noteOn) ? COLUMNS : WITHOUT_NOTES}
        {...{ card, header, ticked, nameOf }}
        onTick={(ids, works) => onChange(ids, { works })}
        onOpen={setEditing}
      />
      {editing && (
        <ShiftSheet shift={editing} dayStart={dayStart} onSave={save} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
