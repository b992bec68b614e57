import * as z from 'zod';
import { orgSchema } from '../accounts/schemas.js';
import { id, list, text } from '../fields.js';
import { searchWords } from '../text.js';

export const MAX_ERASED_AT_ONCE = 1000;

export const erasureSchema = z.object({ taskIds: list('Tasks', id, MAX_ERASED_AT_ONCE) });

export const erasurePreviewQuery = z
  .object({ q: text('The search', 0, 200).default(''), taskId: id.optional() })
  .refine(({ q, taskId }) => taskId || searchWords(q).length > 0, {
    path: ['q'],
    error: 'Give a search or a task.',
  });

export const periodQuery = z.object({
  days: z.preprocess(Number, orgSchema.shape.customerRetentionDays.unwrap().unwrap()),
});
