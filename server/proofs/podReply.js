// The Pod, for the OpenAPI document.
import { z } from 'zod';
import { FLAG_LABELS } from '../../domain/proofs/flags.js';
import { REVIEW_REASON_LABELS, STATE_LABELS } from '../../domain/proofs/review.js';
import { answer, formCopy } from '../forms/replies.js';
import { task } from '../http/replies.js';
import { TASK_FIELDS } from './snapshot.js';

const text = z.string();
const maybeText = text.nullable();
const time = z.iso.datetime();
const count = z.int();
const oneOf = (labels) => z.enum(Object.keys(labels));
const listOf = (shape) => z.array(z.object(shape));
const fix = { lat: z.number().nullable(), lng: z.number().nullable(), accuracyM: z.number().nullable() };

export const photoRequest = z.object({
  id: text,
  note: maybeText,
  askedAt: time,
  askedBy: text,
  askedByName: text,
});

export const podReply = z
  .object({
    id: text,
    taskId: text,
    attempt: count,
    state: oneOf(STATE_LABELS),
    reviewReason: oneOf(REVIEW_REASON_LABELS).nullable(),
    reviewedAt: time.nullable(),
    reviewedBy: maybeText,
    reviewedByName: maybeText,
    checkedAt: time.nullable(),
    checkedByName: maybeText,
    driverId: text,
    driverName: text,
    vehicle: z.object({ id: text, registration: text, label: text }).nullable(),
    capturedAt: time,
    receivedAt: time,
    ...fix,
    distanceM: count.nullable(),
    flags: z.array(oneOf(FLAG_LABELS)),
    photoKeys: z.array(text),
    photos: listOf({
      key: text,
      sha256: text,
      width: count,
      height: count,
      takenAt: time,
      ...fix,
      caption: maybeText,
      quality: maybeText,
    }),
    signatureKey: maybeText,
    signatureSha256: maybeText,
    signerName: maybeText,
    signedAt: time.nullish(),
    note: maybeText,
    task: task.pick(Object.fromEntries(TASK_FIELDS.map((field) => [field, true]))),
    delivered: listOf({
      stockLineId: text,
      sku: text,
      barcode: text.nullish(),
      description: text,
      expectedQty: count,
      deliveredQty: count,
      signedQty: count.optional(),
      reason: maybeText,
    }),
    scans: listOf({ code: text, scanned: z.boolean(), at: time, stockLineId: maybeText }),
    form: formCopy.nullable(),
    answers: z.array(answer),
    steps: listOf({ id: text, text, done: z.boolean(), doneAt: time.nullable() }),
    costs: listOf({
      id: text,
      label: text,
      amountMinor: count,
      currency: text,
      addedByName: text.optional(),
    }),
    additions: listOf({
      id: text,
      note: maybeText,
      photoKey: maybeText,
      sha256: maybeText,
      at: time,
      receivedAt: time,
      request: photoRequest.nullable(),
    }),
    photoRequest: photoRequest.nullable(),
    paper: z.object({ reason: text, enteredBy: text, enteredByName: text }).nullable(),
  })
  .meta({ id: 'Pod' });
