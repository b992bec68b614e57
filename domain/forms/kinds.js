import * as z from 'zod';
import { choice, flag, text } from '../fields.js';
import { describeRange, doubtAbout, isOutOfRange, measure, parseMeasure, withUnit } from './measures.js';

const LONGEST_ANSWER = 2000;
const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const quoted = ({ label }) => `“${label}”`;
const asGiven = ({ value }) => value;
const someText = (field) => text(quoted(field), 1, LONGEST_ANSWER);

/**
 * Every kind of question.
 * - `settings`: what a field of this kind holds beside its label
 * - `schema(field, proof)`: what its value must be
 * - `input(field)`: the app's `control` for it, with that control's props
 * - `read(entered, field)`: `{value}` or `{error}`, where the value is not simply what was entered
 * - `doubt(entered, value, field)`: a warning for the driver
 * - `words(answer, field, pod)`, `remark(answer, field)`: the answer on screen and in print
 * - `flag(answer, field)`: the flag that it gives the proof
 */
export const ANSWER_KINDS = {
  tick: {
    label: 'Tick',
    icon: 'checkbox-outline',
    settings: [],
    schema: (field) => flag(quoted(field)),
    // An empty box could not tell "no" from "overlooked".
    input: () => ({ control: 'options', options: YES_OR_NO }),
    words: ({ value }) => YES_OR_NO.find((option) => option.value === value).label,
  },
  text: {
    label: 'Text',
    icon: 'text-outline',
    settings: [],
    schema: someText,
    input: () => ({ control: 'text', maxLength: LONGEST_ANSWER }),
    words: asGiven,
  },
  number: {
    label: 'Number',
    icon: 'speedometer-outline',
    settings: ['unit', 'min', 'max'],
    schema: (field) => measure(quoted(field)),
    input: (field) => ({ control: 'number', unit: field.unit, range: describeRange(field) }),
    read: parseMeasure,
    doubt: doubtAbout,
    words: ({ value }, field) => withUnit(value, field),
    remark: ({ value }, field) => isOutOfRange(value, field) && `Should be ${describeRange(field)}`,
    flag: ({ value }, field) => isOutOfRange(value, field) && 'out_of_range',
  },
  choice: {
    label: 'Choice',
    icon: 'list-outline',
    settings: ['options'],
    schema: (field) => choice(quoted(field), field.options),
    input: ({ options }) => ({
      control: 'options',
      options: options.map((label) => ({ value: label, label })),
    }),
    words: asGiven,
  },
  photo: {
    label: 'Photo',
    icon: 'camera-outline',
    settings: [],
    schema: (field, { photoKeys }) =>
      z.enum(photoKeys, `${quoted(field)} must be one of the proof’s photos.`),
    // The camera asks for these itself, ahead of the other questions.
    input: null,
    words: ({ value }, _field, { photoKeys }) => `Photo ${photoKeys.indexOf(value) + 1}`,
  },
  barcode: {
    label: 'Barcode',
    icon: 'barcode-outline',
    settings: [],
    schema: someText,
    input: () => ({ control: 'code', maxLength: LONGEST_ANSWER }),
    words: asGiven,
    remark: ({ scanned }) => scanned != null && (scanned ? 'Scanned' : 'Typed'),
  },
};
