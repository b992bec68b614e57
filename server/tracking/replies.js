// What the tracking routes answer, for the OpenAPI document.
import { z } from 'zod';
import { LOCATION_STATES } from '../../domain/tracking/fix.js';
import { BREAK_REASONS } from '../../domain/tracking/trail.js';

const time = z.iso.datetime();
const reading = z.number().nullable();
const place = { lat: z.number(), lng: z.number() };
const period = z.object({ from: time, to: time });
const ofDriver = z.object({ userId: z.string(), accuracyM: reading, speedKmh: reading });

export const tally = z.object({ stored: z.int(), ignored: z.int(), news: z.string().optional() });
export const shift = z.object({ onShift: z.boolean() });

export const rows = z.object({
  items: z.array(
    ofDriver
      .extend({
        sharing: z.boolean(),
        lastContactAt: time.nullable(),
        lat: reading,
        lng: reading,
        at: time.nullable(),
        batteryPct: reading,
        headingDeg: reading,
        recentSpeedKmh: reading,
        locationState: z.enum([...LOCATION_STATES, 'signed_out']).nullable(),
      })
      .meta({ id: 'DriverPosition' }),
  ),
});

export const trail = z.object({
  items: z.array(ofDriver.extend({ ...place, at: time }).meta({ id: 'Position' })),
  distanceKm: z.number(),
  stops: z.array(period.extend(place)),
  gaps: z.array(period.extend({ break: z.enum(BREAK_REASONS).optional() })),
  roads: z.array(period.extend({ line: z.array(z.array(z.number()).length(3)) })),
});
