import { useRef } from 'react';
import { useController } from 'react-hook-form';
import DateTimeField from '../../../components/forms/DateTimeField';
import FieldPair from '../../../components/forms/FieldPair';
import { serverNow } from '../../../sync/core/clock';
import { expiresAtOnce } from './taskForm';

/** Until an end is chosen, moving the start moves the end with it, so the window keeps its length. */
export default function WindowFields({ form }) {
  const { control } = form;
  const { field: start, fieldState } = useController({
    control,
    name: 'windowStart',
    rules: { deps: 'windowEnd' },
  });
  const { field: endField, fieldState: endState } = useController({ control, name: 'windowEnd' });
  const end = endField.value;
  const endChosen = useRef(false);
  const lastStart = useRef(null);

  function moveStart(date) {
    // A date that is being typed passes through null.
    const from = start.value ?? lastStart.current;
    lastStart.current = from;
    if (!endChosen.current && date && from && end >= from) {
      form.setValue('windowEnd', new Date(date.getTime() + (end - from)), { shouldDirty: true });
    }
    start.onChange(date);
  }

  function chooseEnd(date) {
    endChosen.current = true;
    endField.onChange(date);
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
      <DateTimeField
        label="Window end"
        value={end}
        onChange={chooseEnd}
        error={endState.error?.message}
        hint={tooOld && 'Over 24 hours ago: the task would expire at once.'}
      />
    </FieldPair>
  );
}
