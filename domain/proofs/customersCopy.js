import { isReference } from './scans.js';

/**
 * The evidence in a Pod or a failure that its customer may have. A paper note may hold prices or a whole day's
 * stops, and a code that is not the task's may be another customer's label.
 */
export const forCustomer = (record) => ({
  ...record,
  ...(record.paper && { photos: [], photoKeys: [] }),
  scans: record.scans?.filter(({ code, stockLineId }) => stockLineId || isReference(record.task, code)),
});

export const asCopy = (copy, record) => (copy === 'customer' ? forCustomer(record) : record);
