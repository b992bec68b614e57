import { z } from 'zod';
import { FINISHED_STATUSES } from '../../domain/tasks/statuses.js';

const [text, count, number, time] = [z.string(), z.int(), z.number(), z.iso.datetime()];
const each = (schema, ...names) => Object.fromEntries(names.map((name) => [name, schema]));

const results = each(count, 'completed', 'onTime', 'late', 'failed');
const driven = { driverId: text, driverName: text, distanceKm: number, shiftMinutes: count };
const cost = z.object({ label: text, currency: text, amountMinor: count });
const stock = z.object({ sku: text, description: text, expectedQty: count, deliveredQty: count });
const answer = z.object({
  ...each(text, 'fieldId', 'kind', 'label', 'text'),
  unit: text.nullish(),
  value: z.union([text, number, z.boolean()]),
});

export const REPORT_ITEMS = {
  drivers: z.object({ ...driven, ...results, arrivals: count, doorMinutes: number.nullable() }),
  shifts: z.object({ ...driven, day: z.iso.date(), from: time, to: time }),
  days: z.object({ day: z.iso.date(), ...results }),
  costs: cost.extend({ count }),
  stock,
  tasks: z.object({
    ...each(text, 'taskId', 'title', 'customerName', 'address'),
    ...each(text.nullable(), 'driverId', 'driverName', 'reference', 'customerPhone'),
    ...each(time, 'windowStart', 'windowEnd', 'finishedAt'),
    ...each(time.nullable(), 'startedAt', 'arrivedAt'),
    ...each(number.nullable(), 'lateMs', 'doorMinutes'),
    ...each(text.nullable(), 'reason', 'note', 'podId', 'signerName'),
    attempt: count,
    status: z.enum([...FINISHED_STATUSES, 'taken_back']),
    onTime: z.boolean().nullable(),
    flags: z.array(text),
    costs: z.array(cost),
    stock: z.array(stock),
    answers: z.array(answer),
    link: text.nullish(),
  }),
};

export const report = z.object({
  items: z.union(Object.entries(REPORT_ITEMS).map(([title, item]) => z.array(item).meta({ title }))),
  next: text.nullable(),
  daysToMeasure: count.optional(),
});
