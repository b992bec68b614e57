import { z } from 'zod';
import { MAX_PHOTOS } from './requirements.js';

export const PROOF_LIMITS = { signerName: 100, caption: 200, reason: 200, note: 2000, quantity: 1_000_000 };

const optionalText = (max) =>
  z
    .string()
    .trim()
    .max(max, `Use ${max} characters or fewer`)
    .nullish()
    .transform((text) => text || null);
const reference = (message) => z.string(message).min(1, message).max(100, message);
const instant = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time' })
  .transform((text) => new Date(text).toISOString());
const counter = z.int().min(0).nullish();

const fix = {
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  accuracyM: z.number().nullish(),
};

const deliveredLine = z.object({
  stockLineId: reference('Name the stock line'),
  deliveredQty: z
    .int('Enter a whole number')
    .min(0, 'A quantity cannot be negative')
    .max(PROOF_LIMITS.quantity, 'That quantity is too large'),
  reason: optionalText(PROOF_LIMITS.reason),
});

const photoDetail = z.object({
  key: reference('Name the photo'),
  takenAt: instant.nullish(),
  ...fix,
  caption: optionalText(PROOF_LIMITS.caption),
  quality: z.enum(['dark', 'blurred']).nullish(),
});

const allDifferent = (values) => new Set(values).size === values.length;

export const podSchema = z.object({
  taskId: reference('Name the task'),
  photoKeys: z
    .array(reference('Upload this photo first'), 'Take at least one photo')
    .min(1, 'Take at least one photo')
    .max(MAX_PHOTOS, `A proof holds ${MAX_PHOTOS} photos at most`)
    .refine(allDifferent, 'List each photo once'),
  capturedAt: instant,
  signatureKey: reference('Upload the signature first').nullish(),
  signerName: optionalText(PROOF_LIMITS.signerName),
  ...fix,
  note: optionalText(PROOF_LIMITS.note),
  attempt: counter,
  version: counter,
  delivered: z
    .array(deliveredLine)
    .refine((lines) => allDifferent(lines.map((line) => line.stockLineId)), 'List each stock line once')
    .default([]),
  photoDetails: z.array(photoDetail).max(MAX_PHOTOS).default([]),
});

export const reviewSchema = z.object({
  decision: z.enum(['accept', 'set_aside'], 'Accept the proof or set it aside'),
});

export const additionSchema = z
  .object({
    note: optionalText(PROOF_LIMITS.note),
    photoKey: reference('Upload the photo first').nullish(),
    at: instant.nullish(),
  })
  .refine((addition) => addition.note || addition.photoKey, {
    path: ['note'],
    error: 'Write a note or take a photo',
  });
