// The builder's fields hold text as typed. This turns a form into such values, and values into a request.
import { sentencesByField } from '../../../domain/errors';
import { formChangeSchema } from '../../../domain/forms/schemas';
import { mayMeanThousands, parseDecimal } from '../../../domain/numbers';

const LIMITS = ['min', 'max'];
const THOUSANDS_OR_DECIMALS = 'For thousands, leave out the separator. For decimals, add a 0 at the end.';

function limitText(limit) {
  const text = String(limit ?? '');
  return mayMeanThousands(text) ? `${text}0` : text;
}

function readLimit(typed) {
  if (!typed.trim()) return {};
  return mayMeanThousands(typed) ? { error: THOUSANDS_OR_DECIMALS } : parseDecimal(typed);
}

export const questionValues = ({ label = '', required = false, options = [], unit, min, max, ...field }) => ({
  ...field,
  label,
  required,
  options: options.join('\n'),
  unit: unit ?? '',
  min: limitText(min),
  max: limitText(max),
});

export const valuesOf = ({ name = '', active = true, fields = [] } = {}) => ({
  name,
  active,
  fields: fields.map(questionValues),
});

/** The form as far as it can be read, mistakes and all. */
export const typedForm = ({ fields, ...form }) => ({
  ...form,
  fields: fields.map((field) => ({
    ...field,
    options: field.options.split(/[\r\n]+/).flatMap((option) => option.trim() || []),
    unit: field.unit.trim() || null,
    ...Object.fromEntries(LIMITS.map((limit) => [limit, readLimit(field[limit]).value])),
  })),
});

/** Gives the form as `data`, and in `errors` a sentence for each field that is wrong. */
export function readValues(values) {
  const { data, error } = formChangeSchema.safeParse(typedForm(values));
  // All of a question's choices are typed in one field.
  const errors = sentencesByField(
    (error?.issues ?? []).map(({ path, message }) => ({ path: path.slice(0, 3), message })),
  );
  for (const [index, field] of values.fields.entries()) {
    for (const limit of LIMITS) errors[`fields.${index}.${limit}`] ??= readLimit(field[limit]).error;
  }
  return { data, errors };
}
