import { z } from 'zod';
import { UNPLACED_REASONS } from '../../domain/planning/schemas.js';
import { roundReply } from '../rounds/views.js';

const [text, number, flag, time] = [z.string(), z.number(), z.boolean(), z.iso.datetime()];
const taskIds = z.array(text);
const fields = (...names) => Object.fromEntries(names.map((name) => [name, true]));

const proposedStop = roundReply.shape.stops.element.omit(
  fields('attempt', 'startedAt', 'arrivedAt', 'finishedAt', 'skip'),
);
const proposedRound = roundReply
  .pick(
    fields(
      'driverId',
      'startAt',
      'endAt',
      'start',
      'end',
      'distanceKm',
      'driveMinutes',
      'basis',
      'load',
      'missedWindows',
      'endLeg',
    ),
  )
  .extend({ taskIds, capacity: number.nullable(), stops: z.array(proposedStop) });

export const plan = z
  .object({
    id: text,
    state: z.enum(['working', 'ready', 'failed']),
    progress: number,
    stage: z.enum(['waiting', 'roads', 'search']).nullable(),
    problem: text.nullable(),
    basis: roundReply.shape.basis,
    applied: flag,
    distanceKm: number,
    driveMinutes: number,
    rounds: z.array(proposedRound),
    unplaced: z.array(z.object({ taskId: text, reason: z.enum(Object.keys(UNPLACED_REASONS)) })),
  })
  .meta({ id: 'Plan' });

export const applied = z.object({
  rounds: z.array(roundReply),
  skipped: z.array(z.object({ taskId: text, code: text, message: text })),
  edited: taskIds,
});

const shift = {
  driverId: text,
  works: flag,
  startAt: time,
  endAt: time,
  capacity: number.nullable(),
  freeAt: time.nullable(),
};
export const setup = z.object({
  date: z.iso.date(),
  from: time,
  to: time,
  taskIds,
  more: flag,
  drivers: z.array(z.object(shift)),
});

export const bestOrder = z.object({
  version: z.int(),
  taskIds,
  isBetter: flag,
  savedMinutes: number,
  missedWindows: z.int(),
  missedBefore: z.int(),
});

const suggestion = z.object({
  driverId: text,
  addedMinutes: number,
  arriveAt: time,
  isLate: flag,
  overtimeMinutes: z.int(),
  overCapacity: flag,
  makesLate: z.array(z.object({ taskId: text, title: text, customerName: text, minutes: z.int() })),
  number: z.int().nullable(),
  place: z.object({
    driverId: text,
    roundId: text.nullable(),
    roundVersion: z.int().nullable(),
    beforeTaskId: text.nullable(),
  }),
});
export const suggestions = z.object({ items: z.array(suggestion) });
