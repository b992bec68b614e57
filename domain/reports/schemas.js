import * as z from 'zod';
import { choice, id, pageQuery, text, time, yesOrNo } from '../fields.js';

function dayOrTime(label) {
  const error = `${label} must be a day such as 2030-01-31, or a time such as 2030-01-31T09:00:00Z.`;
  return z.union([z.iso.date({ abort: true, error }), time(label)], { error });
}

export const reportQuery = z
  .object({
    from: dayOrTime('From'),
    to: dayOrTime('To'),
    driverId: id,
    label: text('The label', 1, 120),
    currency: text('The currency', 3, 3),
    sku: text('The SKU', 1, 64),
    links: yesOrNo,
    provisional: yesOrNo,
  })
  .partial()
  .extend({ format: choice('The format', ['json', 'csv', 'xlsx']).default('json'), ...pageQuery.shape });
