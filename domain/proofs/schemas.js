import * as z from 'zod';
import {
  allDifferent,
  choice,
  counter,
  flag,
  id,
  latitude,
  list,
  longitude,
  optionalText,
  text,
  time,
  wholeNumber,
} from '../fields.js';
import { answersShape } from '../forms/schemas.js';
import { decision, MAX_QUANTITY, MAX_STEPS, MAX_STOCK_LINES } from '../tasks/schemas.js';
import { MAX_PHOTOS, PHOTO_SENTENCE } from './requirements.js';
import { MAX_CODE_LENGTH, MAX_SCANS } from './scans.js';

export const PROOF_LIMITS = {
  signerName: 200,
  caption: 200,
  reason: 200,
  note: 2000,
  quantity: MAX_QUANTITY,
};

const note = optionalText('The note', PROOF_LIMITS.note);

const fix = {
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  accuracyM: z.number('The accuracy must be a number of metres.').nullish(),
};

const deliveredLine = z.object({
  stockLineId: id,
  deliveredQty: wholeNumber('The quantity', 0, PROOF_LIMITS.quantity),
  signedQty: wholeNumber('The quantity signed for', 0, PROOF_LIMITS.quantity).nullish(),
  reason: optionalText('The reason', PROOF_LIMITS.reason),
});

const photoDetail = z.object({
  key: id,
  takenAt: time('The time of a photo').nullish(),
  ...fix,
  caption: optionalText('A caption', PROOF_LIMITS.caption),
  quality: choice('The quality', ['dark', 'blurred']).nullish(),
});

const scan = z.object({
  code: text('A code', 1, MAX_CODE_LENGTH),
  scanned: flag('“Scanned”'),
  at: time('The time of a scan').nullish(),
});

const photoKeys = (ifNone) =>
  z
    .array(id, ifNone)
    .min(1, ifNone)
    .max(MAX_PHOTOS, `A proof holds ${MAX_PHOTOS} photos at most.`)
    .refine(allDifferent, 'List each photo once.');

export const podSchema = z.object({
  taskId: id,
  photoKeys: photoKeys(PHOTO_SENTENCE),
  capturedAt: time('The time of capture'),
  signatureKey: id.nullish(),
  signedAt: time('The time of signing').nullish(),
  signatureLost: flag('“Signature lost”').nullish(),
  signerName: optionalText('The signer’s name', PROOF_LIMITS.signerName),
  ...fix,
  note,
  attempt: counter('The attempt').nullish(),
  version: counter('The version').nullish(),
  delivered: list('Stock lines', deliveredLine, MAX_STOCK_LINES)
    .refine((lines) => allDifferent(lines.map((line) => line.stockLineId)), 'List each stock line once.')
    .default([]),
  scans: list('Scans', scan, MAX_SCANS).nullish(),
  doneSteps: list('Steps', z.object({ id, doneAt: time('The time of a step').nullish() }), MAX_STEPS).default(
    [],
  ),
  photoDetails: list('Photos', photoDetail, MAX_PHOTOS).default([]),
  ...answersShape,
});

export const paperProofSchema = podSchema.pick({ signerName: true, delivered: true }).extend({
  version: counter('The version'),
  photoKeys: photoKeys('Add a photo of the paper note.'),
  reason: text('The reason', 1, PROOF_LIMITS.reason),
  driverId: id.nullish(),
  deliveredAt: time('The time of delivery').nullish(),
});

export const reviewSchema = z.object({ decision });

export const photoRequestSchema = z.object({ note: optionalText('The note', PROOF_LIMITS.reason) });

export const additionSchema = z
  .object({ note, photoKey: id.nullish(), requestId: id.nullish(), at: time('The time').nullish() })
  .refine((addition) => Boolean(addition.note || addition.photoKey), {
    path: ['note'],
    error: 'Write a note or take a photo.',
  });
