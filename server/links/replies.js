import { z } from 'zod';
import { STAGES } from '../../domain/links/stage.js';
import { customerTask } from '../http/replies.js';

const time = z.iso.datetime();

export const link = z.object({ url: z.string(), token: z.string() });

/** All that a link shows. The reply is copied through this, so a field that is not named here cannot leave. */
export const delivery = customerTask
  .extend({
    orgName: z.string(),
    contactLine: z.string().nullable(),
    hasLogo: z.boolean(),
    timeZone: z.string(),
    stage: z.enum(STAGES),
    eta: time.nullable(),
    etaRange: z.object({ from: time, to: time }).nullable(),
    stopsBefore: z.int().nullable(),
    position: z.object({ lat: z.number(), lng: z.number(), at: time }).nullable(),
    map: z
      .object({
        zoom: z.int(),
        van: z.object({ x: z.number(), y: z.number() }),
        distanceKm: z.number().nullable(),
        hasStreets: z.boolean(),
      })
      .nullable(),
    proof: z
      .object({
        capturedAt: time,
        signerName: z.string().nullable(),
        result: z.enum(['all', 'part', 'none']),
        photos: z.array(z.string()),
        receipt: z.string(),
      })
      .nullable(),
  })
  .meta({ id: 'Delivery' });
