import * as z from 'zod';
import { allDifferent, amount, counter, flag, id, list, time } from '../fields.js';
import { newRoundSchema } from '../rounds/schemas.js';
import { withdrawSchema } from '../tasks/schemas.js';

export const MAX_PLANNED_TASKS = 2000;
const MAX_PLANNED_DRIVERS = 500;
const MAX_SECONDS = 1800;
const MAX_CAPACITY = 1e12;

export const UNPLACED_REASONS = {
  window: 'No driver can be there within its window.',
  capacity: 'No van has room for it.',
  hours: 'It does not fit in anyone’s hours.',
  unreachable: 'No road leads to its pin.',
};

export const shiftSchema = newRoundSchema
  .pick({ driverId: true, startAt: true, start: true, end: true })
  .extend({
    endAt: time('The end'),
    freeAt: time('The time from which the driver is free').optional(),
    capacity: amount('Capacity', MAX_CAPACITY).optional(),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ['endAt'],
    error: 'The end must be after the start.',
  });

export const planSchema = z.object({
  taskIds: list('Tasks', id, MAX_PLANNED_TASKS)
    .min(1, 'Choose a task to plan.')
    .refine(allDifferent, 'Name each task once.'),
  drivers: list('Drivers', shiftSchema, MAX_PLANNED_DRIVERS)
    .min(1, 'Choose a driver.')
    .refine((shifts) => allDifferent(shifts.map(({ driverId }) => driverId)), 'Name each driver once.'),
  balance: flag('Balance').default(false),
  spare: flag('Time to spare').default(false),
  seconds: amount('The time limit', MAX_SECONDS).positive('The time limit must be more than 0.').optional(),
});

export const applySchema = z.object({ send: flag('Send').optional() });

export const planSetupQuery = z.object({ date: z.iso.date('Give a date such as 2030-01-31.').optional() });

export const placementSchema = withdrawSchema
  .pick({ version: true, note: true })
  .extend({
    driverId: id,
    roundId: id.optional(),
    roundVersion: counter('The round’s version').optional(),
    beforeTaskId: id.optional(),
  })
  .refine(({ roundId, roundVersion }) => !roundId || roundVersion !== undefined, {
    path: ['roundVersion'],
    error: 'A place in a round needs the round’s version.',
  });
