// The editor's fields hold text as typed. This turns a task into such values, and values into a request.
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { formatCoordinates, parseCoordinates } from '../../../../domain/coordinates';
import { sentencesByField } from '../../../../domain/errors';
import { amountText, hasOneCurrency, MIXED_CURRENCIES, parseAmount } from '../../../../domain/money';
import { taskDetailsSchema, WINDOW_SENTENCE, windowInOrder } from '../../../../domain/schemas/tasks';

const NO_PIN = 'Pick a match for the address, or paste coordinates such as 53.34981, -6.26031.';

function windowValues(start, end) {
  return {
    startDay: format(start, 'yyyy-MM-dd'),
    startTime: format(start, 'HH:mm'),
    endDay: format(end, 'yyyy-MM-dd'),
    endTime: format(end, 'HH:mm'),
  };
}

function comingWindow(now) {
  const start = addHours(startOfHour(now), 1);
  return windowValues(start, addHours(start, 2));
}

export const blankValues = (now) => ({
  title: '',
  customerName: '',
  customerPhone: '',
  address: '',
  coordinates: '',
  approximate: false,
  ...comingWindow(now),
  priority: 'normal',
  instructions: '',
  requiresSignature: false,
  steps: [],
  stock: [],
  costs: [],
  recipient: '',
});

export const valuesOf = (task) => ({
  title: task.title,
  customerName: task.customerName,
  customerPhone: task.customerPhone ?? '',
  address: task.address,
  coordinates: formatCoordinates(task),
  approximate: task.approximate,
  ...windowValues(task.windowStart, task.windowEnd),
  priority: task.priority,
  instructions: task.instructions,
  requiresSignature: task.requiresSignature,
  steps: task.steps.map(({ id, text }) => ({ id, text })),
  stock: task.stock.map(({ id, sku, description, expectedQty }) => ({
    id,
    sku,
    description,
    expectedQty: String(expectedQty),
  })),
  costs: task.costs.map(({ id, label, amountMinor, currency }) => ({
    id,
    label,
    amount: amountText(amountMinor, currency),
    currency,
  })),
  recipient: '',
});

/** A copy leaves out what a driver added, and moves a window that is already over. */
export function copiedValues(task, now) {
  const values = valuesOf({ ...task, costs: task.costs.filter((cost) => !cost.addedBy) });
  const withoutIds = (lines) => lines.map(({ id, ...line }) => line);
  return {
    ...values,
    ...(Date.parse(task.windowEnd) < now && comingWindow(now)),
    steps: withoutIds(values.steps),
    stock: withoutIds(values.stock),
    costs: withoutIds(values.costs),
  };
}

/** The next task of a batch keeps the window, priority, signature rule and recipient. */
export const followingValues = (values) => ({
  ...values,
  title: '',
  customerName: '',
  customerPhone: '',
  address: '',
  coordinates: '',
  approximate: false,
  instructions: '',
  steps: [],
  stock: [],
  costs: [],
});

export function momentOf(day, time) {
  const moment = parseISO(`${day}T${time}`);
  return day && time && !Number.isNaN(moment.getTime()) ? moment.toISOString() : undefined;
}

export const costOf = ({ id, label, amount, currency }) => {
  const code = currency.trim().toUpperCase();
  return { id, label, currency: code, ...parseAmount(amount, code) };
};

const FORM_NAMES = { lat: 'coordinates', lng: 'coordinates', windowStart: 'startTime', windowEnd: 'endTime' };

/** Sentences keyed as the schema and the server name fields, rekeyed as the form does. */
export const byFormField = (sentences) =>
  Object.fromEntries(
    Object.entries(sentences).map(([name, sentence]) => [
      FORM_NAMES[name] ?? name.replace('amountMinor', 'amount'),
      sentence,
    ]),
  );

/** Gives `{details}` to send, or `{errors}` with a sentence for each field that is wrong. */
export function readValues(values) {
  const pin = parseCoordinates(values.coordinates);
  const costs = values.costs.map(costOf);
  const typed = {
    ...values,
    ...pin,
    windowStart: momentOf(values.startDay, values.startTime),
    windowEnd: momentOf(values.endDay, values.endTime),
    stock: values.stock.map((line) => ({
      ...line,
      expectedQty: line.expectedQty.trim() ? Number(line.expectedQty) : NaN,
    })),
    costs,
  };
  const result = taskDetailsSchema.safeParse(typed);
  const { costs: listError, ...errors } = byFormField(sentencesByField(result.error?.issues ?? []));
  if (listError && listError !== MIXED_CURRENCIES) errors.costs = listError;

  if (!pin) errors.coordinates = NO_PIN;
  if (!typed.windowStart) errors.startTime = 'Choose the day and time that the window starts.';
  if (!typed.windowEnd) errors.endTime = 'Choose the day and time that the window ends.';
  if (!windowInOrder(typed)) errors.endTime = WINDOW_SENTENCE;
  costs.forEach((cost, index) => {
    if (cost.error) errors[`costs.${index}.amount`] = cost.error;
    if (!hasOneCurrency([costs[0], cost])) errors[`costs.${index}.currency`] ??= MIXED_CURRENCIES;
  });
  return Object.keys(errors).length ? { errors } : { details: result.data };
}

/** The fields of `details` that differ from the task, so that an edit overwrites nothing else. */
export function changesTo(task, details) {
  const before = readValues(valuesOf(task)).details;
  return Object.fromEntries(
    Object.entries(details).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
}
