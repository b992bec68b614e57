import { useRef } from 'react';
import { useController } from 'react-hook-form';
import DateTimeField from '../../../components/DateTimeField';
import FormField from '../../../components/FormField';
import FieldPair from '../../../components/task/FieldPair';

/** Moving the start moves the end with it, so the window keeps its length. */
export default function WindowFields({ form }) {
  const { control } = form;
  const { field: start, fieldState } = useController({ control, name: 'windowStart' });
  const lastStart = useRef(null);

  function moveStart(date) {
    // A date that is being typed passes through null.
    const from = start.value ?? lastStart.current;
    const end = form.getValues('windowEnd');
    lastStart.current = from;
    if (date && from && end >= from) {
      form.setValue('windowEnd', new Date(date.getTime() + (end - from)), { shouldDirty: true });
    }
    start.onChange(date);
  }

  return (
    <FieldPair>
      <DateTimeField
        label="Window start"
        value={start.value}
        onChange={moveStart}
        error={fieldState.error?.message}
      />
      <FormField control={control} name="windowEnd" as={DateTimeField} label="Window end" />
    </FieldPair>
  );
}
