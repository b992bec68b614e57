// A field has the same name in a Task, an event, a Pod, a message, a stop and whatever else tells of a task. So one
// table says what is left of each.
import { FAIL_REASONS, REJECT_REASONS } from '../tasks/reasons.js';

export const ERASED = 'Erased';
export const ERASED_TITLE = 'Erased task';

const CHOSEN_REASONS = Object.keys({ ...FAIL_REASONS, ...REJECT_REASONS });

const each = (names, blank) => names.split(' ').map((name) => [name, blank]);

const BLANKS = new Map([
  ...each('title taskTitle', () => ERASED_TITLE),
  ['customerName', () => 'Customer erased'],
  ['address', () => 'Address erased'],
  ...each('text detail', () => ERASED),
  ['instructions', () => ''],
  ['approximate', () => true],
  ...each('reference customerPhone barcode lat lng accuracyM distanceM reasonNote dispatchNote', () => null),
  ...each('signerName signatureKey signatureSha256 photoKey sha256 photoRequest', () => null),
  ...each('photos photoKeys failPhotoKeys scans answers changes', () => []),
  ['note', (note, { type }) => (type === 'cost_corrected' || type === 'cost_removed' ? note : null)],
  ['reason', (reason) => (!reason || CHOSEN_REASONS.includes(reason) ? reason : ERASED)],
  // A Pod's questions would read as never answered. A task keeps them, to read a late proof by.
  ['form', (form, { answers }) => (answers ? null : form)],
]);

/** An array or object with `change(value, name)` in place of each value; the very same one if nothing changes. */
function mapValues(source, change) {
  if (typeof source !== 'object' || source === null) return source;
  const entries = Object.entries(source).map(([name, value]) => [name, change(value, name)]);
  if (entries.every(([name, value]) => Object.is(value, source[name]))) return source;
  return Array.isArray(source) ? entries.map(([, value]) => value) : Object.fromEntries(entries);
}

/** What is left of a record about one task. Wherever it named the customer, it says who erased them, and when. */
export function withoutCustomer(record, erasure) {
  const left = mapValues(record, (value, name) =>
    BLANKS.has(name) ? BLANKS.get(name)(value, record) : withoutCustomer(value, erasure),
  );
  const { erasedAt, erasedByName } = erasure;
  return left?.customerName ? { ...left, erasedAt, erasedByName } : left;
}

/** For what arrives about a task that may have been erased meanwhile. */
export const asKeptFor = (task, record) => (task.erasedAt ? withoutCustomer(record, task) : record);

/** The same for every record in any data that is about a task among `erasures`, a Map by task id. */
export function withoutCustomers(data, erasures) {
  const erasure = erasures.get(data?.taskId ?? data?.id);
  return erasure
    ? withoutCustomer(data, erasure)
    : mapValues(data, (value) => withoutCustomers(value, erasures));
}
