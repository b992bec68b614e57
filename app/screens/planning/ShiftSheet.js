import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { useForm, useWatch } from 'react-hook-form';
import { sentencesByField } from '../../../domain/errors.js';
import { shiftSchema } from '../../../domain/planning/schemas.js';
import Checkbox from '../../components/forms/Checkbox';
import DateTimeField from '../../components/forms/DateTimeField';
import DecimalField from '../../components/forms/DecimalField';
import FieldPair from '../../components/forms/FieldPair';
import FormField from '../../components/forms/FormField';
import FormSheet from '../../components/forms/FormSheet';
import resolverOf from '../../components/forms/resolverOf';
import { formatClock } from '../../components/tasks/formatting';

/** The first moment, `from` then on, at which the clock shows what it does at `time`. */
function nextAt(time, from) {
  const sameDay = set(from, { hours: time.getHours(), minutes: time.getMinutes() });
  return addDays(sameDay, Number(sameDay < new Date(from))).toISOString();
}

function readShift({ start, end, capacity, forAll }, { driverId }, dayStart) {
  if (!start || !end) return { errors: { start: !start && 'Give a time.', end: !end && 'Give a time.' } };
  const startAt = nextAt(start, dayStart);
  const hours = { startAt, endAt: nextAt(end, startAt) };
  const { error } = shiftSchema.safeParse({ driverId, ...hours, capacity: capacity ?? undefined });
  const wrong = sentencesByField(error?.issues ?? []);
  return { data: { ...hours, capacity, forAll }, errors: { end: wrong.endAt, capacity: wrong.capacity } };
}

/** One driver's hours and capacity, on the day that begins at `dayStart`. */
export default function ShiftSheet({ shift, dayStart, onSave, onClose }) {
  const { name, startAt, endAt, capacity, vehicle } = shift;
  const form = useForm({
    resolver: resolverOf((values) => readShift(values, shift, dayStart)),
    defaultValues: { start: new Date(startAt), end: new Date(endAt), capacity, forAll: false },
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const overnight = start && end && formatClock(end) < formatClock(start);
  const time = { control, as: DateTimeField, mode: 'time' };
  return (
    <FormSheet form={form} title={name} submitTitle="Use for this plan" onSubmit={onSave} onClose={onClose}>
      <FieldPair>
        <FormField {...time} name="start" label="Sets out" affects="end" />
        <FormField {...time} name="end" label="Back by" hint={overnight && 'On the next day'} />
      </FieldPair>
      <FormField control={control} name="forAll" as={Checkbox} label="The same hours for everyone ticked" />
      <FormField
        control={control}
        name="capacity"
        as={DecimalField}
        label="Capacity"
        hint={`In the unit of the tasks’ loads. Empty means ${vehicle?.capacity == null ? 'no limit' : `the vehicle’s ${vehicle.capacity}`}.`}
      />
    </FormSheet>
  );
}
