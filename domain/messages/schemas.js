import * as z from 'zod';
import { id, text } from '../fields.js';

export const messageSchema = z.object({
  threadId: id,
  text: text('A message', 1, 2000),
  photoKey: id.nullish(),
  taskId: id.nullish(),
});
