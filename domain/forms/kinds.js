import * as z from 'zod';
import { choice, flag, text } from '../fields.js';
import { describeRange, isOutOfRange, measure, withUnit } from './measures.js';

export const ANSWER_LIMITS = { text: 1000, barcode: 1000 };

const quoted = ({ label }) => `“${label}”`;
const asGiven = ({ value }) => value;

/**
 * Every kind of question. The app's inputs have the same keys.
 * - `settings`: what a field of this kind holds beside its label
 * - `schema(field, proof)`: what its value must be
 * - `words(answer, field, pod)`, `remark(answer, field)`: the answer on screen and in print
 * - `flagged(answer, field)`: the office should look at it
 */
export const ANSWER_KINDS = {
  tick: {
    label: 'Tick',
    settings: [],
    schema: (field) => flag(quoted(field)),
    words: ({ value }) => (value ? 'Yes' : 'No'),
  },
  text: {
    label: 'Text',
    settings: [],
    schema: (field) => text(quoted(field), 1, ANSWER_LIMITS.text),
    words: asGiven,
  },
  number: {
    label: 'Number',
    settings: ['unit', 'min', 'max'],
    schema: (field) => measure(quoted(field)),
    words: ({ value }, field) => withUnit(value, field),
    remark: ({ value }, field) => isOutOfRange(value, field) && `Should be ${describeRange(field)}`,
    flagged: ({ value }, field) => isOutOfRange(value, field),
  },
  choice: {
    label: 'Choice',
    settings: ['options'],
    schema: (field) => choice(quoted(field), field.options),
    words: asGiven,
  },
  photo: {
    label: 'Photo',
    settings: [],
    schema: (field, { photoKeys }) =>
      z.enum(photoKeys, `${quoted(field)} must be one of the proof’s photos.`),
    words: ({ value }, _field, { photoKeys }) => `Photo ${photoKeys.indexOf(value) + 1}`,
  },
  barcode: {
    label: 'Barcode',
    settings: [],
    schema: (field) => text(quoted(field), 1, ANSWER_LIMITS.barcode),
    words: asGiven,
    remark: ({ scanned }) => scanned != null && (scanned ? 'Scanned' : 'Typed'),
  },
};
