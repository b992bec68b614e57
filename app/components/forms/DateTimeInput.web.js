import { format } from 'date-fns/format';
import { useState } from 'react';
import { sizes, space, type } from '../../constants/theme';

const MODES = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', read: (text) => `${text}T00:00` },
  time: { type: 'time', pattern: 'HH:mm', read: (text) => `${format(new Date(), 'yyyy-MM-dd')}T${text}` },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", read: (text) => text },
};

export default function DateTimeInput({ label, mode, value, onValueChange, disabled }) {
  const { type: inputType, pattern, read } = MODES[mode];
  // While it is being typed, a half-finished date must not be overwritten.
  const [typed, setTyped] = useState(null);

  function change({ target }) {
    const date = new Date(read(target.value));
    setTyped(target.value);
    onValueChange(target.value && !Number.isNaN(date.getTime()) ? date : null);
  }

  return (
    <input
      type={inputType}
      aria-label={label}
      disabled={disabled}
      value={typed ?? (value ? format(value, pattern) : '')}
      onChange={change}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
}

const style = {
  ...type.input,
  flex: 1,
  minWidth: 0,
  height: sizes.target,
  padding: `0 ${space.md}px`,
  border: 0,
  background: 'none',
  colorScheme: 'dark',
};
