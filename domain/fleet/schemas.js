import * as z from 'zod';
import { amount, flag, text } from '../fields.js';
import { MAX_QUANTITY } from '../tasks/schemas.js';

export const groupSchema = z.object({ name: text('Group name', 2, 40) });

export const vehicleSchema = z.object({
  registration: text('Registration', 2, 12),
  label: text('Label', 0, 60),
  capacity: amount('Capacity', MAX_QUANTITY).nullish(),
  active: flag('Active').optional(),
});
export const vehicleChangeSchema = vehicleSchema.partial();
