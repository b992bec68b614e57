import * as z from 'zod';
import {
  allDifferent,
  counter,
  flag,
  id,
  latitude,
  list,
  longitude,
  pageQuery,
  text,
  time,
  yesOrNo,
} from '../fields.js';

export const MAX_STOPS = 500;
const MAX_ARRANGED_ROUNDS = 200;
const MAX_ARRANGED_STOPS = 2000;

const version = counter('The version');
const taskIds = list('Stops', id, MAX_STOPS);
const place = z.object(
  { lat: latitude, lng: longitude, address: text('Address', 1, 300).optional() },
  'Give a place as its lat and lng.',
);

export const newRoundSchema = z.object({
  driverId: id,
  startAt: time('The start'),
  taskIds,
  again: taskIds.optional(),
  start: place.optional(),
  end: place.optional(),
});

const changes = newRoundSchema.extend({ start: place.nullable(), end: place.nullable() }).partial();

export const roundChangeSchema = changes.extend({ version });
export const roundSendSchema = z.object({ version });
export const roundAcceptSchema = z.object({ version, at: time('The time').optional() });

const arranged = changes
  .extend({ id: id.optional(), version: version.optional(), discard: flag('Discard').optional() })
  .superRefine((round, context) => {
    const [needed, which] = round.id ? [['version'], 'A change'] : [['driverId', 'startAt'], 'A new round'];
    for (const field of needed.filter((name) => round[name] === undefined))
      context.addIssue({ code: 'custom', path: [field], message: `${which} needs its ${field}.` });
  });

const isFewStops = (rounds) => rounds.flatMap((round) => round.taskIds ?? []).length <= MAX_ARRANGED_STOPS;

export const arrangementSchema = z.object({
  rounds: list('Rounds', arranged, MAX_ARRANGED_ROUNDS)
    .refine((rounds) => allDifferent(rounds.flatMap((round) => round.id ?? [])), 'Name each round once.')
    .refine(isFewStops, `One change can hold ${MAX_ARRANGED_STOPS} stops at most.`),
  keepDrafts: flag('Keep drafts').optional(),
  returns: list(
    'Returns',
    z.object({ taskId: id, assigneeId: id.optional(), groupId: id.optional() }),
    MAX_ARRANGED_STOPS,
  ).optional(),
});

export const roundQuerySchema = pageQuery.extend(
  z.object({ from: time('From'), to: time('To'), driverId: id, outstanding: yesOrNo }).partial().shape,
);
