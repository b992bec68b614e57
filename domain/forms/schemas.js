import * as z from 'zod';
import { allDifferent, choice, counter, flag, id, list, optionalText, text } from '../fields.js';
import { MAX_PHOTOS } from '../tasks/schemas.js';
import { photoFields } from './answers.js';
import { ANSWER_KINDS } from './kinds.js';
import { measure } from './measures.js';

export const FORM_LIMITS = { name: 80, fields: 50, label: 200, options: 50, option: 120, unit: 20 };

const NO_OPTIONS = 'Give the choices to pick from.';

/** A setting of another kind is dropped, so that changing a field's kind needs no clearing up. */
const withOwnSettings = ({ id, kind, label, required, ...settings }) => ({
  ...(id && { id }),
  kind,
  label,
  required: required ?? false,
  ...Object.fromEntries(ANSWER_KINDS[kind].settings.map((name) => [name, settings[name] ?? null])),
});

const fieldSchema = z
  .object({
    id: id.nullish(),
    kind: choice('The kind', Object.keys(ANSWER_KINDS)),
    label: text('The label', 1, FORM_LIMITS.label),
    required: flag('Required').nullish(),
    options: list('Choices', text('A choice', 1, FORM_LIMITS.option), FORM_LIMITS.options)
      .refine(allDifferent, 'List each choice once.')
      .nullish(),
    unit: optionalText('The unit', FORM_LIMITS.unit),
    min: measure('The lowest').nullish(),
    max: measure('The highest').nullish(),
  })
  .refine(({ kind, options }) => kind !== 'choice' || options?.length > 0, {
    path: ['options'],
    error: NO_OPTIONS,
  })
  .refine(({ min, max }) => (min ?? -Infinity) <= (max ?? Infinity), {
    path: ['max'],
    error: 'The highest cannot be below the lowest.',
  })
  .transform(withOwnSettings);

export const formSchema = z.object({
  name: text('The name', 1, FORM_LIMITS.name),
  fields: list('Questions', fieldSchema, FORM_LIMITS.fields)
    .min(1, 'Add at least one question.')
    .refine(
      (fields) => photoFields({ fields }).length <= MAX_PHOTOS,
      `A form can ask for ${MAX_PHOTOS} photos at most.`,
    ),
});

export const formChangeSchema = formSchema
  .extend({ active: flag('Active'), version: counter('The version').nullable() })
  .partial();

// Whether a value suits its question is for `readAnswers`, which has the form.
const answerSchema = z.object({
  fieldId: id,
  value: z
    .union([z.boolean(), z.number(), z.string()], 'An answer must be true, false, a number or text.')
    .nullish(),
  scanned: flag('“Scanned”').nullish(),
  lost: flag('“Lost”').nullish(),
});

/** What a proof says about its form. */
export const answersShape = {
  answers: list('Answers', answerSchema, FORM_LIMITS.fields)
    .refine((answers) => allDifferent(answers.map(({ fieldId }) => fieldId)), 'Answer each question once.')
    .nullish(),
  formId: id.nullish(),
  formVersion: counter('The form’s version').nullish(),
};
