import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { isDispatcher } from '../../../domain/accounts/access';
import { plainDigits } from '../../../domain/numbers';
import { taskQuerySchema } from '../../../domain/tasks/query';
import { NO_FILTERS, setFilters, useFilters } from '../../stores/filters';
import { useAccount } from '../../stores/session';
import DriverFilter from '../accounts/DriverFilter';
import Button from '../ui/Button';
import ChipChoice from '../forms/ChipChoice';
import DateTimeField from '../forms/DateTimeField';
import Field from '../forms/Field';
import Row from '../ui/Row';
import Sheet from '../overlays/Sheet';
import FieldPair from '../forms/FieldPair';
import { choicesFor } from './filterChoices';
import { formatClock } from './formatting';

const DAY = { mode: 'date', read: parseISO, write: (date) => format(date, 'yyyy-MM-dd') };
// Any day without a clock change would do.
const TIME = { mode: 'time', read: (text) => parseISO(`2001-01-15T${text}`), write: formatClock };
// An iPhone unfolds its wheel inside the field, which takes the sheet's whole width.
const TIME_FIELD_WIDTH = Platform.OS === 'ios' ? 280 : 160;

function distanceHint(origin, originName) {
  if (origin) return `In a straight line from ${originName ?? 'you'}.`;
  return originName ? 'There are no tasks to measure yet.' : 'Turn on location to filter by distance.';
}

function OpenFilterSheet({ scope, origin, originName, onClose }) {
  const applied = useFilters(scope);
  const [draft, setDraft] = useState(applied);
  const [errors, setErrors] = useState({});
  const choices = choicesFor(scope);
  const byDriver = isDispatcher(useAccount()) && scope === 'history';

  const bound = (name) => ({
    value: draft[name],
    error: errors[name],
    onChange(value) {
      setDraft((current) => ({ ...current, [name]: value }));
      setErrors({});
    },
  });
  const boundMoment = (name, { mode, read, write }) => ({
    ...bound(name),
    mode,
    clearable: true,
    value: draft[name] ? read(draft[name]) : null,
    onChange: (date) => bound(name).onChange(date ? write(date) : ''),
  });

  function apply() {
    const typedKm = plainDigits(String(draft.maxKm ?? ''))
      .trim()
      .replace(',', '.');
    const distance = taskQuerySchema.shape.maxKm.safeParse(typedKm || undefined);
    if (distance.error) return setErrors({ maxKm: distance.error.issues[0].message });
    if (draft.toDay && draft.toDay < draft.fromDay) {
      return setErrors({ toDay: 'The last day cannot be before the first.' });
    }
    setFilters(scope, { ...draft, maxKm: distance.data ?? null });
    onClose();
  }

  function reset() {
    setDraft(NO_FILTERS);
    setErrors({});
  }

  const acrossMidnight = draft.timeTo && draft.timeFrom > draft.timeTo;
  const footer = (
    <Row>
      <Button variant="secondary" title="Reset" onPress={reset} />
      <Button title="Show tasks" onPress={apply} style={styles.main} />
    </Row>
  );
  return (
    <Sheet title="Filter tasks" holdsInput={draft !== applied} onClose={onClose} footer={footer}>
      {byDriver && <DriverFilter {...bound('assigneeId')} />}
      <ChipChoice label="Weekday" options={choices.weekdays} {...bound('weekdays')} />
      <Field
        label="Maximum distance (km)"
        icon="navigate-outline"
        inputMode="decimal"
        placeholder={origin ? 'Any distance' : '—'}
        editable={Boolean(origin)}
        aria-disabled={!origin}
        hint={distanceHint(origin, originName)}
        onSubmitEditing={apply}
        {...bound('maxKm')}
        {...(!origin && { value: '' })}
      />
      <ChipChoice label="Status" options={choices.status} {...bound('status')} />
      <ChipChoice label="Priority" options={choices.priority} {...bound('priority')} />
      <FieldPair least={200}>
        <DateTimeField label="First day" {...boundMoment('fromDay', DAY)} />
        <DateTimeField label="Last day" {...boundMoment('toDay', DAY)} />
      </FieldPair>
      <FieldPair least={TIME_FIELD_WIDTH}>
        <DateTimeField label="Starts from" {...boundMoment('timeFrom', TIME)} />
        <DateTimeField
          label="Starts by"
          hint={acrossMidnight ? 'On the next day.' : undefined}
          {...boundMoment('timeTo', TIME)}
        />
      </FieldPair>
    </Sheet>
  );
}

/** One sheet for every task list. `origin` is where distance is measured from, named by `originName` unless it is the driver. */
export default function FilterSheet({ visible, ...sheet }) {
  return visible ? <OpenFilterSheet {...sheet} /> : null;
}

const styles = StyleSheet.create({
  main: { flex: 1 },
});
