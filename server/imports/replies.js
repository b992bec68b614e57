import { z } from 'zod';
import { FIELDS, OUTCOMES, ROW_STATES } from '../../domain/imports/fields.js';

const [text, count, number, flag, day, time] = [
  z.string(),
  z.int(),
  z.number(),
  z.boolean(),
  z.iso.date(),
  z.iso.datetime(),
];
const each = (names, schema) => Object.fromEntries(names.map((name) => [name, schema]));
const field = z.enum(FIELDS);

/** The part of a task that an import writes. */
export const importedTask = z.object({
  ...each(
    ['reference', 'title', 'customerName', 'customerPhone', 'address', 'instructions', 'priority'],
    text.nullish(),
  ),
  ...each(['lat', 'lng', 'serviceMinutes', 'load'], number.nullish()),
  ...each(['windowStart', 'windowEnd'], time.optional()),
  ...each(['approximate', 'requiresSignature'], flag),
  stock: z.array(z.object({ sku: text, description: text, expectedQty: number, barcode: text.nullish() })),
});

const question = z.object({
  about: z.enum(['sheet', 'fields', 'dateOrder']),
  message: text,
  choices: z.array(z.object({ value: text, label: text })).optional(),
});

export const anImport = z
  .object({
    id: text,
    name: text,
    createdAt: time,
    createdByName: text,
    revision: count,
    state: z.enum(['working', 'ready', 'committed', 'undone']),
    stage: z.enum(['reading', 'committing', 'undoing']).nullable(),
    progress: number,
    problem: text.nullable(),
    sheets: z.array(text),
    sheet: text.nullable(),
    headerLine: count,
    date: day,
    undated: count,
    dateOrder: z.enum(['dmy', 'mdy']).nullable(),
    columns: z.array(z.object({ header: text, field: field.nullable(), samples: z.array(text) })),
    remembered: flag,
    questions: z.array(question),
    counts: z.object(each(ROW_STATES, count)),
    waiting: count,
    needsAction: flag,
    expected: z.object(each(OUTCOMES, count)),
    days: z.array(day),
    busiestDay: day.nullable(),
    ...each([...OUTCOMES, 'withdrawn', 'kept'], count.optional()),
    roundIds: z.array(text).optional(),
  })
  .meta({ id: 'Import' });

export const row = z
  .object({
    id: text,
    line: count,
    lines: z.array(count),
    state: z.enum(ROW_STATES),
    confirmed: flag,
    committed: flag,
    task: importedTask.optional(),
    driverId: text.nullable(),
    taskId: text.nullable(),
    outcome: z.enum(OUTCOMES).nullable(),
    problems: z.array(z.object({ field: field.optional(), line: count.optional(), message: text })),
    notes: z.array(text),
    cells: z.array(z.object({ field, line: count, value: text })),
  })
  .meta({ id: 'ImportRow' });

export const mended = z.object({ row, import: anImport });
export const nothing = z.object({});
