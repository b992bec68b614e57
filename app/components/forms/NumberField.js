import { parseWholeNumber } from '../../../domain/numbers';
import Field from './Field';

/** Gives a number for digits and null for nothing. Other text is passed on, for the schema to refuse in its own words. */
export default function NumberField({ onChange, ...field }) {
  const read = (text) => parseWholeNumber(text).value ?? (text || null);
  return <Field inputMode="numeric" onChange={(text) => onChange(read(text))} {...field} />;
}
