// The editor's fields hold text as typed. This turns a task into such values, and values into a request.
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { sentencesByField } from '../../../../domain/errors';
import { amountText, hasOneCurrency, MIXED_CURRENCIES } from '../../../../domain/money';
import { parseQuantity } from '../../../../domain/proofs/quantities';
import {
  DEFAULT_SERVICE_MINUTES,
  defaultDetails,
  taskDetailsSchema,
  windowProblem,
} from '../../../../domain/tasks/schemas';
import { isDueToExpire } from '../../../../domain/tasks/transitions';
import { placeValues, readPin } from '../../../components/places/typedAddress';
import { readCost } from '../../../components/tasks/CostFields';
import { NOBODY } from '../../../components/tasks/RecipientField';

export function comingWindow(now) {
  const start = addHours(startOfHour(now), 1);
  return { windowStart: start, windowEnd: addHours(start, 2) };
}

export const blankValues = (now) => ({
  ...defaultDetails(),
  title: '',
  customerName: '',
  customerPhone: '',
  ...placeValues(null),
  reference: '',
  load: null,
  ...comingWindow(now),
  recipient: NOBODY,
});

/** A driver's own costs are not the dispatcher's to edit or copy; the server keeps them through an edit. */
export const valuesOf = (task) => ({
  title: task.title,
  customerName: task.customerName,
  customerPhone: task.customerPhone ?? '',
  ...placeValues(task),
  reference: task.reference ?? '',
  serviceMinutes: task.serviceMinutes,
  load: task.load || null,
  windowStart: new Date(task.windowStart),
  windowEnd: new Date(task.windowEnd),
  priority: task.priority,
  instructions: task.instructions,
  requiresSignature: task.requiresSignature,
  formId: task.formId,
  steps: task.steps.map(({ id, text }) => ({ id, text })),
  stock: task.stock.map(({ id, sku, barcode, description, expectedQty }) => ({
    id,
    sku,
    barcode: barcode ?? '',
    description,
    expectedQty: String(expectedQty),
  })),
  costs: task.costs
    .filter((cost) => !cost.addedBy)
    .map(({ id, label, amountMinor, currency }) => ({
      id,
      label,
      amount: amountText(amountMinor, currency),
      currency,
    })),
  recipient: NOBODY,
});

/** A copy moves a window that is already over. */
export function copiedValues(task, now) {
  const values = valuesOf(task);
  const withoutIds = (lines) => lines.map(({ id, ...line }) => line);
  return {
    ...values,
    ...(Date.parse(task.windowEnd) < now && comingWindow(now)),
    steps: withoutIds(values.steps),
    stock: withoutIds(values.stock),
    costs: withoutIds(values.costs),
  };
}

/** The next task of a batch keeps the window, priority, form, signature rule and recipient. */
export const followingValues = (
  { windowStart, windowEnd, priority, formId, requiresSignature, recipient },
  now,
) => ({
  ...blankValues(now),
  windowStart,
  windowEnd,
  priority,
  formId,
  requiresSignature,
  recipient,
});

const BLANK_WITHOUT = { steps: ['text'], stock: ['sku', 'description'], costs: ['label', 'amount'] };

// A line that was added and left empty is skipped; `row` remembers where the others stand in the form.
const filledLines = (values, list) =>
  values[list]
    .map((line, row) => ({ ...line, row }))
    .filter((line) => BLANK_WITHOUT[list].some((name) => line[name].trim()));

export function readWindow({ windowStart, windowEnd }) {
  const times = { windowStart: windowStart?.toISOString(), windowEnd: windowEnd?.toISOString() };
  const errors = {};
  if (!windowStart) errors.windowStart = 'Choose the day and time that the window starts.';
  if (!windowEnd) errors.windowEnd = 'Choose the day and time that the window ends.';
  const problem = windowProblem(times);
  if (problem) errors.windowEnd = problem;
  return { times, errors };
}

/** Whether a task with this window would expire the moment it is sent out. */
export const expiresAtOnce = (windowEnd, now) => isDueToExpire({ status: 'assigned', windowEnd }, now);

/** Gives the task's details as `data`, and in `errors` a sentence for each field that is wrong. */
export function readValues(values) {
  const place = readPin(values);
  const window = readWindow(values);
  const typed = {
    ...values,
    ...place.pin,
    ...window.times,
    serviceMinutes: values.serviceMinutes ?? DEFAULT_SERVICE_MINUTES,
    load: values.load ?? 0,
    steps: filledLines(values, 'steps'),
    stock: filledLines(values, 'stock').map((line) => {
      const { value, error } = parseQuantity(line.expectedQty);
      return { ...line, expectedQty: value, error };
    }),
    costs: filledLines(values, 'costs').map(readCost),
  };
  const result = taskDetailsSchema.safeParse(typed);
  const issues = (result.error?.issues ?? [])
    .filter(({ message }) => message !== MIXED_CURRENCIES)
    .map(({ path: [name, index, field], message }) => ({
      path: field ? [name, typed[name][index].row, field.replace('amountMinor', 'amount')] : [name],
      message,
    }));

  const errors = { ...place.errors, ...sentencesByField(issues), ...window.errors };
  for (const { row, error } of typed.stock) if (error) errors[`stock.${row}.expectedQty`] = error;
  for (const cost of typed.costs) {
    if (cost.error) errors[`costs.${cost.row}.amount`] = cost.error;
    if (!hasOneCurrency([typed.costs[0], cost])) errors[`costs.${cost.row}.currency`] ??= MIXED_CURRENCIES;
  }
  return { data: result.data && { ...result.data, ...(values.latestForm && { latestForm: true }) }, errors };
}
