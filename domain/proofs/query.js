// How proofs and failed attempts, together called outcomes, are chosen for a list or a ZIP.
import * as z from 'zod';
import { choice, id, list, pageQuery, text, time, yesOrNo } from '../fields.js';
import { commaList } from '../tasks/query.js';
import { FLAG_LABELS } from './flags.js';

export const ANY_FLAG = 'any';
export const MAX_EXPORTED = 20_000;

const podFilters = z
  .object({
    from: time('From'),
    to: time('To'),
    driverId: id,
    flag: commaList(choice('A flag', [...Object.keys(FLAG_LABELS), ANY_FLAG])),
    checked: yesOrNo,
    q: text('The search', 0, 200),
  })
  .partial();

const outcomeFilters = podFilters.extend({
  kind: choice('The kind', ['proof', 'failure', 'all']).optional(),
  ids: z
    .string('Give the ids with commas between.')
    .transform((ids) => ids.split(',').map((each) => each.trim()))
    .pipe(list('Ids', id, MAX_EXPORTED))
    .optional(),
});

export const receiptQuery = z.object({ copy: choice('The copy', ['full', 'customer']).default('full') });
export const podsQuery = podFilters.extend(pageQuery.shape);
export const outcomesQuery = outcomeFilters.extend(pageQuery.shape);
export const exportQuery = outcomeFilters.extend(receiptQuery.shape);
