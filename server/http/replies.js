// What routes answer, for the OpenAPI document. Replies are not checked against these at run time; tests do that.
import { z } from 'zod';
import { ROLES } from '../../domain/accounts/access.js';
import { ERRORS } from '../../domain/errors.js';
import { photoRulesSchema } from '../../domain/proofs/failurePhotos.js';
import { CHANGEABLE_DETAILS } from '../../domain/tasks/changes.js';
import { RECORD_KIND_LABELS, RECORD_STATE_LABELS } from '../../domain/tasks/lateRecords.js';
import { PRIORITIES, STATUSES } from '../../domain/tasks/statuses.js';
import { PAUSE_REASONS } from '../../domain/tracking/workday.js';
import { form, formCopy } from '../forms/replies.js';

const text = z.string();
const maybeText = text.nullable();
const time = z.iso.datetime();
const maybeTime = time.nullable();
const flag = z.boolean();
const count = z.int();
const named = (id, shape) => z.object(shape).meta({ id });

export const pageOf = (item) => ({ 200: z.object({ items: z.array(item), next: maybeText }) });

export const anything = z.unknown();
export const created = z.object({ id: text });
export const token = z.object({ token: text });

export const org = named('Organisation', {
  id: text,
  name: text,
  timeZone: text,
  contactLine: maybeText,
  logoKey: maybeText,
  positionRetentionDays: count.nullable(),
  customerRetentionDays: count.nullable(),
  defaultFormId: maybeText,
  failPhotoRules: photoRulesSchema,
  linksShowVan: flag,
  depot: z.object({ address: text, lat: z.number(), lng: z.number() }).nullable(),
  createdAt: time,
});

export const user = named('User', {
  id: text,
  orgId: text,
  role: z.enum(ROLES),
  displayName: text,
  email: text,
  phone: maybeText,
  groupIds: z.array(text),
  vehicleId: maybeText,
  pushEnabled: flag,
  sharingLocation: flag,
  pausedFor: z.enum(PAUSE_REASONS).nullable(),
  active: flag,
  invited: flag,
  lastContactAt: maybeTime,
});

export const signedIn = token.extend({ user });
export const invitation = z.object({ user, inviteToken: text, inviteUrl: text });
export const group = named('Group', { id: text, orgId: text, name: text });
export const vehicle = named('Vehicle', {
  id: text,
  orgId: text,
  registration: text,
  label: text,
  capacity: z.number().nullable(),
  active: flag,
});

export const taskEvent = named('TaskEvent', {
  id: text,
  taskId: text,
  taskTitle: text,
  attempt: count,
  type: text,
  actorId: maybeText,
  actorName: maybeText,
  recipientName: text.optional(),
  roundId: text.optional(),
  fromPaper: flag.optional(),
  note: maybeText,
  at: time,
  receivedAt: time,
});

const cost = { label: text, amountMinor: count, currency: text };

export const lateRecord = named('LateRecord', {
  id: text,
  taskId: text,
  attempt: count,
  driverId: text,
  driverName: text,
  kind: z.enum(Object.keys(RECORD_KIND_LABELS)),
  reason: maybeText,
  note: maybeText,
  photoKeys: z.array(text),
  flags: z.array(text).optional(),
  cost: z.object({ id: text, ...cost }).nullable(),
  at: time,
  receivedAt: time,
  state: z.enum(Object.keys(RECORD_STATE_LABELS)),
  reviewReason: text,
  reviewedAt: maybeTime,
  reviewedByName: maybeText,
});

const taskChange = z.object({
  detail: z.enum(CHANGEABLE_DETAILS),
  version: count,
  was: z.object({ address: text, windowStart: time, windowEnd: time }).partial().optional(),
});

const lines = (shape) => z.array(z.object({ id: text, taskId: text, ...shape }));

/** A field of a task reaches drivers only if it is named here: see tasks/views.js. */
export const driverTask = z.object({
  id: text,
  orgId: text,
  title: text,
  reference: maybeText,
  customerName: text,
  customerPhone: maybeText,
  address: text,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  approximate: flag,
  windowStart: time,
  windowEnd: time,
  priority: z.enum(PRIORITIES),
  serviceMinutes: z.number(),
  load: z.number(),
  instructions: text,
  requiresSignature: flag,
  formId: maybeText,
  form: formCopy.nullable(),
  steps: lines({ order: count, text, done: flag, doneAt: maybeTime }),
  stock: lines({
    sku: text,
    barcode: maybeText,
    description: text,
    expectedQty: count,
    deliveredQty: count.nullable(),
  }),
  costs: lines({ ...cost, addedBy: maybeText, addedByName: text.optional(), attempt: count.optional() }),
  status: z.enum(STATUSES),
  assigneeId: maybeText,
  groupId: maybeText,
  roundId: maybeText,
  vehicleId: maybeText,
  rejectReason: maybeText,
  failReason: maybeText,
  reasonNote: maybeText,
  failPhotoKeys: z.array(text),
  failFlags: z.array(text),
  needsAction: flag,
  proofCount: count,
  proofsInReview: count,
  proofFlags: z.array(text),
  version: count,
  revision: count,
  attempt: count,
  provenAttempt: count.optional(),
  createdBy: text,
  createdAt: time,
  updatedAt: time,
  sentAt: maybeTime,
  seenAt: maybeTime,
  acceptedAt: maybeTime,
  startedAt: maybeTime,
  arrivedAt: maybeTime,
  finishedAt: maybeTime,
  withdrawnAt: maybeTime,
  erasedAt: time.optional(),
  erasedByName: maybeText.optional(),
  takenBack: flag,
  lastEvent: taskEvent,
  dispatchNote: maybeText.optional(),
  changes: z.array(taskChange).optional(),
});

/** What dispatchers are shown. A field that is theirs alone goes here. */
export const task = named('Task', {
  ...driverTask.shape,
  draftRoundId: text.optional(),
  lateRecords: z.array(lateRecord).optional(),
});

export const message = named('Message', {
  id: text,
  orgId: text,
  threadId: text,
  position: count,
  senderId: text,
  senderName: text,
  senderRole: z.enum(ROLES),
  text,
  photoKey: maybeText,
  taskId: maybeText,
  taskTitle: maybeText,
  clientId: maybeText,
  writtenAt: time,
  sentAt: time,
  readAt: maybeTime,
});

export const thread = named('Thread', {
  id: text,
  driverId: text,
  driverName: text,
  active: z.boolean(),
  unread: count,
  lastMessage: message.nullable(),
});

export const error = named('Error', {
  code: z.enum(Object.keys(ERRORS)),
  message: text,
  fields: z.record(text, text).optional(),
  task: task.optional(),
  form: form.optional(),
});

export const customerTask = task.pick({ status: true, windowStart: true, windowEnd: true });
