import * as z from 'zod';
import { choice, latitude, list, longitude } from '../fields.js';

export const MAX_BATCH = 1000;
export const MAX_AHEAD_MS = 2 * 60_000;
export const LOCATION_STATES = ['ok', 'denied', 'approximate', 'off'];

const fixSchema = z.object({ lat: latitude, lng: longitude, at: z.iso.datetime({ offset: true }) });

// Each fix is judged alone: one bad entry must not keep a phone's whole backlog out.
const sentFix = z.unknown().describe('{lat, lng, at, accuracyM?, speedKmh?, batteryPct?}');
export const positionBatchSchema = z.object({ positions: list('Positions', sentFix, MAX_BATCH) });

export const locationReportSchema = z.object({ locationState: choice('Location state', LOCATION_STATES) });

// Receivers report "unknown" as a negative number, which must not cost the fix itself.
const known = (value, max = Infinity) =>
  Number.isFinite(value) && value >= 0 && value <= max ? value : null;

/** A fix as the rules in this folder take it, with `at` in epoch ms. Null if it cannot be true. */
export function readFix(sent, nowMs, phone) {
  if (!fixSchema.safeParse(sent).success) return null;
  const at = Date.parse(sent.at);
  if (at > nowMs + MAX_AHEAD_MS) return null;
  return {
    lat: sent.lat,
    lng: sent.lng,
    at,
    accuracyM: known(sent.accuracyM),
    speedKmh: known(sent.speedKmh),
    batteryPct: known(sent.batteryPct, 100),
    phone,
  };
}

export const byTime = (a, b) => a.at - b.at;
