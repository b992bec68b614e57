import { StyleSheet, View } from 'react-native';
import { FIELD_LABELS } from '../../../domain/imports/fields.js';
import FieldPair from '../../components/forms/FieldPair';
import Select from '../../components/forms/Select';
import List from '../../components/ui/List';
import Text from '../../components/ui/Text';
import useIsWide from '../../components/ui/useIsWide';
import { colors, space } from '../../constants/theme';

const FIELD_OPTIONS = Object.entries(FIELD_LABELS).map(([value, label]) => ({ value, label }));
const DATE_ORDERS = [
  { value: 'dmy', label: 'Day first: 31/01' },
  { value: 'mdy', label: 'Month first: 01/31' },
];
const HEADER_LINES = 50;

export const columnName = ({ header }, at) => header || `Column ${at + 1}`;

const headerOptions = ({ headerLine }) =>
  Array.from({ length: Math.max(HEADER_LINES, headerLine) + 1 }, (_, value) => ({
    value,
    label: value ? `Line ${value}` : 'No header',
  }));

function Reading({ file, settings, dense }) {
  const choices = [
    file.sheets.length > 1 && ['sheet', 'Sheet', file.sheets.map((name) => ({ value: name, label: name }))],
    ['headerLine', 'Header', headerOptions(file)],
    file.dateOrder && ['dateOrder', 'Dates', DATE_ORDERS],
  ];
  return (
    <FieldPair least={150}>
      {choices.filter(Boolean).map(([name, label, options]) => (
        <Select
          key={name}
          {...{ label, options, dense }}
          value={{ ...file, ...(settings.isPending && settings.variables) }[name]}
          onChange={(value) => settings.mutate({ [name]: value })}
        />
      ))}
    </FieldPair>
  );
}

/** How the file is read, and each column with its first cells and the one of `fields` that it is taken for. */
export default function Columns({ file, settings, fields, onFields, header }) {
  const dense = useIsWide();
  const columns = file.columns.map((column, at) => ({ ...column, id: `${at}`, field: fields[at] }));
  return (
    <List
      role="group"
      aria-label="Columns"
      data={columns}
      header={
        <>
          {header}
          <Reading {...{ file, settings, dense }} />
          <Text variant="caption">
            {file.remembered
              ? 'These columns are as they were chosen for an earlier file like this one.'
              : 'What you correct here is remembered for the next file like this one.'}
          </Text>
        </>
      }
      renderItem={({ item, index }) => (
        <View key={item.id} style={styles.column}>
          <FieldPair least={150}>
            <View>
              <Text variant="strong" numberOfLines={2} color={item.field ? undefined : colors.label}>
                {columnName(item, index)}
              </Text>
              <Text variant="caption" numberOfLines={2}>
                {item.samples.join(' · ') || 'Empty'}
              </Text>
            </View>
            <Select
              hideLabel
              dense={dense}
              label={`${columnName(item, index)} holds`}
              placeholder="Not imported"
              options={FIELD_OPTIONS}
              value={item.field}
              onChange={(field) => onFields(fields.map((other, at) => (at === index ? field : other)))}
            />
          </FieldPair>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  column: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.card },
});
