import ClearButton from './ClearButton';
import DateTimeInput from './DateTimeInput';
import FieldFrame from './FieldFrame';

/** `mode` is date, time or datetime. `value` is a Date, an ISO string or null; `onChange` gets a Date or null. */
export default function DateTimeField({ mode = 'datetime', value, onChange, clearable, disabled, ...frame }) {
  const clear = clearable && value && <ClearButton label={frame.label} onPress={() => onChange(null)} />;
  return (
    <FieldFrame trailing={clear || null} {...frame}>
      <DateTimeInput
        label={frame.label}
        mode={mode}
        value={value ? new Date(value) : null}
        onValueChange={onChange}
        disabled={disabled}
      />
    </FieldFrame>
  );
}
