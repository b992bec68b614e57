import * as z from 'zod';
import { counter, flag, id, text, time } from '../fields.js';

export const messageSchema = z.object({
  threadId: id,
  text: text('A message', 1, 2000),
  photoKey: id.nullish(),
  taskId: id.nullish(),
  at: time('The time').nullish(),
});

export const readSchema = z.object({ upTo: counter('The position').optional() });

export const broadcastSchema = z
  .object({ text: messageSchema.shape.text, groupId: id.optional(), onShift: flag('On shift').optional() })
  .refine(({ groupId, onShift }) => groupId || onShift, {
    path: ['groupId'],
    error: 'Choose a group, or everyone on shift.',
  });
