import * as z from 'zod';
import { counter, id, text, time } from '../fields.js';

export const messageSchema = z.object({
  threadId: id,
  text: text('A message', 1, 2000),
  photoKey: id.nullish(),
  taskId: id.nullish(),
  at: time('The time').nullish(),
});

export const readSchema = z.object({ upTo: counter('The position').optional() });
