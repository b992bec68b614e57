import * as z from 'zod';
import {
  choice,
  flag,
  latitude,
  list,
  longitude,
  optionalText,
  pageQuery,
  text,
  wholeNumber,
  yesOrNo,
} from '../fields.js';
import { FIELDS, MAX_COLUMNS, MAX_ROWS, MENDABLE, OUTCOMES, ROW_STATES } from './fields.js';

const day = z.iso.date({ error: 'The date must be a day such as 2030-01-31.' });
export const lineNumber = wholeNumber('The line', 0, 2 ** 31 - 1);
const revision = wholeNumber('The revision', 0, 2 ** 31 - 1);

const isRow = (row) => Array.isArray(row) && row.every((cell) => cell === null || typeof cell !== 'object');
const ROWS_SENTENCE = 'Rows must be a list of lists of texts or numbers.';

export const newImportQuery = z.object({ date: day.optional() });
export const newImportSchema = newImportQuery.extend({
  name: optionalText('The name', 200),
  rows: z.array(z.unknown().refine(isRow, ROWS_SENTENCE), ROWS_SENTENCE).optional(),
  text: z.string('The pasted cells must be text.').optional(),
});

export const importSettingsSchema = z.object({
  fields: list('Fields', choice('A field', FIELDS).nullable(), MAX_COLUMNS).optional(),
  date: day.optional(),
  dateOrder: choice('The date order', ['dmy', 'mdy']).nullish(),
  sheet: z
    .union([z.string().max(200), z.int().min(0)], 'Give the sheet’s name, or its place from 0.')
    .optional(),
  headerLine: lineNumber.optional(),
});

export const importsQuery = pageQuery.extend({ needsAction: yesOrNo.optional() });

export const importRowsQuery = pageQuery.extend({
  state: z
    .string()
    .transform((states) => states.split(','))
    .pipe(z.array(choice('The state', ROW_STATES)))
    .optional(),
  outcome: choice('The outcome', OUTCOMES).optional(),
  since: z.coerce.number('The revision must be a whole number.').pipe(revision).optional(),
});

const mendedCell = z.object({
  field: choice('The field', MENDABLE),
  line: lineNumber.nullish(),
  value: text('The cell', 0, 4000),
});

export const rowMendSchema = z.object({
  cells: list('Cells', mendedCell, 1000).optional(),
  pin: z.object({ lat: latitude, lng: longitude }, 'A pin needs lat and lng.').nullish(),
  confirmed: flag('Confirmed').optional(),
  skipped: flag('Skipped').optional(),
});

export const rowChoiceSchema = z.object({
  lines: list('Lines', lineNumber, MAX_ROWS).optional(),
  revision: revision.optional(),
});
