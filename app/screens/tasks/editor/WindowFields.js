import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import DateTimeField from '../../../components/forms/DateTimeField';
import FormField from '../../../components/forms/FormField';
import FieldPair from '../../../components/forms/FieldPair';
import { serverNow } from '../../../sync/core/clock';
import { expiresAtOnce } from './taskForm';

/** Moving the start moves the end with it, so the window keeps its length. */
export default function WindowFields({ form }) {
  const { control } = form;
  const { field: start, fieldState } = useController({
    control,
    name: 'windowStart',
    rules: { deps: 'windowEnd' },
  });
  const end = useWatch({ control, name: 'windowEnd' });
  const lastStart = useRef(null);

  function moveStart(date) {
    // A date that is being typed passes through null.
    const from = start.value ?? lastStart.current;
    lastStart.current = from;
    if (date && from && end >= from) {
      form.setValue('windowEnd', new Date(date.getTime() + (end - from)), { shouldDirty: true });
    }
    start.onChange(date);
  }

  const tooOld = end && expiresAtOnce(end.toISOString(), serverNow());
  return (
    <FieldPair>
      <DateTimeField
        label="Window start"
        value={start.value}
        onChange={moveStart}
        error={fieldState.error?.message}
      />
      <FormField
        control={control}
        name="windowEnd"
        as={DateTimeField}
        label="Window end"
        hint={tooOld && 'Over 24 hours ago: the task would expire at once.'}
      />
    </FieldPair>
  );
}
