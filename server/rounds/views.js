import { z } from 'zod';
import { isDispatcher } from '../../domain/accounts/access.js';
import { SKIPS } from '../../domain/rounds/skips.js';
import { copierOf } from '../tasks/views.js';

const time = z.iso.datetime();
const basis = z.enum(['roads', 'straight']);
const place = z.object({ lat: z.number(), lng: z.number(), address: z.string().optional() });
const leg = z.object({ distanceKm: z.number(), minutes: z.number(), basis: basis.nullable() });

const stop = z.object({
  taskId: z.string(),
  number: z.int(),
  attempt: z.int().nullable(),
  driverId: z.string(),
  state: z.enum(['open', 'completed', 'failed', 'expired']),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  windowStart: time,
  windowEnd: time,
  serviceMinutes: z.number(),
  load: z.number(),
  leg,
  arriveAt: time,
  beginAt: time,
  leaveAt: time,
  missesWindow: z.boolean(),
  startedAt: time.nullable(),
  arrivedAt: time.nullable(),
  finishedAt: time.nullable(),
  skip: z.enum(Object.keys(SKIPS)).nullable(),
});

export const roundReply = z
  .object({
    id: z.string(),
    orgId: z.string(),
    driverId: z.string(),
    state: z.enum(['draft', 'sent']),
    version: z.int(),
    officeVersion: z.int(),
    revision: z.int(),
    sentAt: time.nullable(),
    startAt: time,
    endAt: time,
    start: place.nullable(),
    end: place.nullable(),
    distanceKm: z.number(),
    driveMinutes: z.number(),
    basis,
    load: z.number(),
    missedWindows: z.int(),
    stops: z.array(stop),
    endLeg: leg,
  })
  .meta({ id: 'Round' });

const copy = copierOf(roundReply);

/** What a reader is shown of a round. A driver who took it over learns nothing of the stops that another finished. */
export const roundView = (reader, round) =>
  copy(
    isDispatcher(reader)
      ? round
      : { ...round, stops: round.stops.filter(({ driverId }) => driverId === reader.id) },
  );
