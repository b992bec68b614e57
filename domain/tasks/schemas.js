import * as z from 'zod';
import { hasOneCurrency, isCurrency, MAX_AMOUNT_MINOR, MIXED_CURRENCIES } from '../money.js';
import { FAIL_REASONS, REJECT_REASONS } from './reasons.js';
import { PRIORITIES } from './statuses.js';
import {
  amount,
  choice,
  counter,
  flag,
  id,
  latitude,
  list,
  longitude,
  optionalText,
  text,
  time,
  wholeNumber,
} from '../fields.js';

export const MAX_STEPS = 100;
export const MAX_STOCK_LINES = 200;
export const MAX_COSTS = 100;
export const MAX_BULK_TASKS = 1000;
export const MAX_PHOTOS = 10;
export const MAX_QUANTITY = 1_000_000_000;
export const DEFAULT_SERVICE_MINUTES = 5;

const version = counter('The version');
const attempt = counter('The attempt');
const note = optionalText('The note', 200);

const stepSchema = z.object({ id: id.optional(), text: text('A step', 1, 500) });

const stockLineSchema = z.object({
  id: id.optional(),
  sku: text('SKU', 1, 64),
  description: text('Description', 0, 200),
  expectedQty: wholeNumber('Quantity', 0, MAX_QUANTITY),
  barcode: optionalText('Barcode', 128),
});

const CURRENCY_SENTENCE = 'Use an ISO 4217 currency code such as EUR.';
const costSchema = z.object({
  id: id.optional(),
  label: text('Label', 1, 120),
  amountMinor: wholeNumber('The amount in minor units', -MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR),
  currency: z.string({ error: CURRENCY_SENTENCE }).trim().toUpperCase().refine(isCurrency, CURRENCY_SENTENCE),
});

/** What a dispatcher writes about a task, apart from who gets it. */
export const taskDetailsSchema = z.object({
  title: text('Title', 3, 80),
  reference: optionalText('Reference', 60),
  customerName: text('Customer', 1, 120),
  customerPhone: optionalText('Phone', 40),
  address: text('Address', 1, 300),
  lat: latitude,
  lng: longitude,
  approximate: flag('Approximate').optional(),
  windowStart: time('The start'),
  windowEnd: time('The end'),
  priority: choice('Priority', PRIORITIES).optional(),
  serviceMinutes: amount('Time at the door', 1440).optional(),
  load: amount('Load', MAX_QUANTITY).optional(),
  instructions: text('Instructions', 0, 2000).optional(),
  requiresSignature: flag('Signature required').optional(),
  formId: id.nullish(),
  steps: list('Steps', stepSchema, MAX_STEPS).optional(),
  stock: list('Stock lines', stockLineSchema, MAX_STOCK_LINES).optional(),
  costs: list('Costs', costSchema, MAX_COSTS).refine(hasOneCurrency, MIXED_CURRENCIES).optional(),
});

/** What a new task has for each detail that may be left out. */
export const defaultDetails = () => ({
  reference: null,
  serviceMinutes: DEFAULT_SERVICE_MINUTES,
  load: 0,
  customerPhone: null,
  approximate: false,
  priority: 'normal',
  instructions: '',
  requiresSignature: false,
  steps: [],
  stock: [],
  costs: [],
});

const LONGEST_WINDOW_MS = 366 * 24 * 3_600_000;

const lengthOf = ({ windowStart, windowEnd }) => Date.parse(windowEnd) - Date.parse(windowStart);
const orderProblem = (window) =>
  lengthOf(window) < 0 ? 'The window cannot end before it starts.' : undefined;

/** A sentence if the window is wrong. One that is already `stored` may stay as long as it is. */
export function windowProblem(window, stored) {
  const kept = window.windowStart === stored?.windowStart && window.windowEnd === stored?.windowEnd;
  if (lengthOf(window) > LONGEST_WINDOW_MS && !kept)
    return 'The window cannot be longer than a year. Check the year of its start and end.';
  return orderProblem(window);
}

const windowRule = (problemOf) => (window, context) => {
  const message = problemOf(window);
  if (message) context.addIssue({ code: 'custom', path: ['windowEnd'], message });
};

const recipient = { assigneeId: id.nullish(), groupId: id.nullish() };
const notBoth = ({ assigneeId, groupId }) => !(assigneeId && groupId);
const notBothRule = { path: ['assigneeId'], error: 'Choose a driver or a group, not both.' };

export const newTaskSchema = taskDetailsSchema
  .extend(recipient)
  .superRefine(windowRule(windowProblem))
  .refine(notBoth, notBothRule);

const throughReassign = z.never({ error: 'Change who has a task with reassign.' }).optional();

export const taskEditSchema = taskDetailsSchema
  .partial()
  .extend({
    version,
    latestForm: flag('“Latest form”').nullish(),
    assigneeId: throughReassign,
    groupId: throughReassign,
  })
  .superRefine(windowRule(orderProblem));

const withRecipient = (base) =>
  base
    .extend({ ...recipient, note })
    .refine(notBoth, notBothRule)
    .refine(({ assigneeId, groupId }) => Boolean(assigneeId || groupId), {
      path: ['assigneeId'],
      error: 'Choose a driver or a group.',
    });

export const reassignSchema = withRecipient(z.object({ version }));
export const withdrawSchema = z.object({ version, note });

const bulk = (action) =>
  z.object({ action: z.literal(action), tasks: list('Tasks', z.object({ id, version }), MAX_BULK_TASKS) });
export const bulkChangeSchema = z.discriminatedUnion(
  'action',
  [
    withRecipient(bulk('reassign').extend({ keepRounds: flag('Keep rounds').optional() })),
    bulk('withdraw').extend({ note }),
    bulk('move').extend({ days: wholeNumber('Days', -366, 366).refine(Boolean, 'Choose another day.') }),
  ],
  { error: 'The action must be one of: reassign, withdraw, move.' },
);

const driverWrite = z.object({ attempt: attempt.optional(), at: time('The time').optional() });

export const acceptSchema = driverWrite.extend({ version });
export const startSchema = acceptSchema.extend({ vehicleId: id.nullish() });

const OTHER_SENTENCE = 'Describe the reason in 5–200 characters.';
const withReason = (base, reasons, more) =>
  base
    .extend({ reason: choice('The reason', Object.keys(reasons)), note, ...more })
    .refine(({ reason, note }) => reason !== 'other' || note?.length >= 5, {
      path: ['note'],
      error: OTHER_SENTENCE,
    });

export const rejectSchema = withReason(acceptSchema, REJECT_REASONS);
const withFailure = (base) =>
  withReason(base, FAIL_REASONS, { photoKeys: list('Photos', id, MAX_PHOTOS).optional() });
export const failSchema = withFailure(acceptSchema);

export const stepTickSchema = driverWrite.extend({
  done: flag('Done'),
  text: stepSchema.shape.text.optional(),
});
export const driverCostSchema = costSchema.extend(driverWrite.shape);
export const costCorrectionSchema = driverCostSchema.omit({ id: true, attempt: true });

const lateRecord = driverWrite.extend({ id: id.optional() });
export const lateRecordSchema = z.discriminatedUnion(
  'kind',
  [
    withReason(lateRecord.extend({ kind: z.literal('rejection') }), REJECT_REASONS),
    withFailure(lateRecord.extend({ kind: z.literal('failure') })),
    lateRecord.extend({ kind: z.enum(['cost', 'cost_removal']), cost: costSchema.extend({ id }) }),
  ],
  { error: 'The kind must be one of: rejection, failure, cost, cost_removal.' },
);

export const decision = choice('The decision', ['accept', 'set_aside']);
export const lateRecordReviewSchema = z.object({ decision, cost: costSchema.omit({ id: true }).optional() });

export const seenSchema = z.object({ ids: list('Tasks', id, 500) });
