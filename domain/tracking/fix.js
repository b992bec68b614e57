import { z } from 'zod';

export const MAX_BATCH = 1000;
export const MAX_AHEAD_MS = 2 * 60_000;
export const LOCATION_STATES = ['ok', 'denied', 'approximate', 'off'];

// Receivers report "unknown" as a negative number, which must not cost the fix itself.
const reading = (max) => z.number().min(0).max(max).nullable().catch(null);

export const fixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  at: z.iso.datetime({ offset: true }),
  accuracyM: z.number().min(0).nullable().catch(null),
  speedKmh: reading(2000),
  batteryPct: reading(100),
});

export const positionBatchSchema = z.object({
  // Each fix is judged alone: one bad entry must not keep a phone's whole backlog out.
  positions: z
    .array(
      z.unknown().describe('{lat, lng, at, accuracyM?, speedKmh?, batteryPct?}'),
      'Send a list of positions.',
    )
    .max(MAX_BATCH, `Send at most ${MAX_BATCH} positions at a time.`),
  locationState: z.enum(LOCATION_STATES, `Use one of ${LOCATION_STATES.join(', ')}.`).optional(),
});

/** A fix as the rules in this folder take it, with `at` in epoch ms. Null if it cannot be true. */
export function readFix(sent, nowMs) {
  const { data } = fixSchema.safeParse(sent);
  if (!data) return null;
  data.at = Date.parse(data.at);
  return data.at <= nowMs + MAX_AHEAD_MS ? data : null;
}

export const byTime = (a, b) => a.at - b.at;
