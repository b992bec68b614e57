import { useState } from 'react';
import { mayMeanThousands, parseDecimal } from '../../../domain/numbers';
import Field from './Field';

function read(text) {
  if (!text.trim()) return null;
  return mayMeanThousands(text) ? text : (parseDecimal(text).value ?? text);
}

/** As NumberField, for a number that may have decimals. It shows what was typed, so that `2,` can become `2,5`. */
export default function DecimalField({ value, onChange, error, ...field }) {
  const [typed, setTyped] = useState('');
  const text = read(typed) === value ? typed : String(value ?? '');
  const isAmbiguous = typeof value === 'string' && mayMeanThousands(value);
  return (
    <Field
      inputMode="decimal"
      value={text}
      error={
        error &&
        (isAmbiguous ? 'For thousands, leave the separator out. For decimals, add a 0 at the end.' : error)
      }
      onChange={(next) => {
        setTyped(next);
        onChange(read(next));
      }}
      {...field}
    />
  );
}
