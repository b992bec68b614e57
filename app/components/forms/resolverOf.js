import { toNestErrors } from '@hookform/resolvers';

/** A react-hook-form resolver for fields that are converted before a schema sees them. `read` gives `{data, errors}`. */
export default function resolverOf(read) {
  return (values, _context, options) => {
    const { data, errors } = read(values);
    const wrong = Object.entries(errors).filter(([, message]) => message);
    if (wrong.length === 0) return { values: data, errors: {} };
    const byName = Object.fromEntries(wrong.map(([name, message]) => [name, { type: 'invalid', message }]));
    return { values: {}, errors: toNestErrors(byName, options) };
  };
}
