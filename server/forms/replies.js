import { z } from 'zod';
import { ANSWER_KINDS } from '../../domain/forms/kinds.js';

const text = z.string();

const field = z.object({
  id: text,
  kind: z.enum(Object.keys(ANSWER_KINDS)),
  label: text,
  required: z.boolean(),
  options: z.array(text).optional(),
  unit: text.nullish(),
  min: z.number().nullish(),
  max: z.number().nullish(),
});

/** What a task or a Pod keeps of a form. */
export const formCopy = z.object({ id: text, name: text, version: z.int(), fields: z.array(field) });

export const form = formCopy.extend({ orgId: text, active: z.boolean() }).meta({ id: 'Form' });

export const answer = z.object({
  fieldId: text,
  value: z.union([z.boolean(), z.number(), text]).nullable(),
  scanned: z.boolean().optional(),
  lost: z.boolean().optional(),
});
