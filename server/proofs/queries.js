import { deflateSync, inflateSync } from 'node:zlib';
import { prepared } from '../db/queries.js';

const byId = prepared((db, $) =>
  db.selectFrom('pods').select('pod').where('id', '=', $.id).where('orgId', '=', $.orgId),
);
const ofTask = prepared((db, $) =>
  db.selectFrom('pods').select(['fingerprint', 'pod']).where('taskId', '=', $.taskId),
);

// Stored Pods can be read only with these very bytes. A new field need not be among them.
const dictionary = Buffer.from(
  `id taskId attempt state reviewReason reviewedAt reviewedBy reviewedByName driverId driverName vehicle registration
  label capturedAt receivedAt lat lng accuracyM distanceM photoKeys photos key sha256 width height takenAt caption
  quality signatureKey signatureSha256 signerName signedAt note task title customerName customerPhone address
  approximate windowStart windowEnd instructions requiresSignature version delivered stockLineId sku description
  expectedQty deliveredQty reason steps text done doneAt costs amountMinor currency additions flags`
    .split(/\s+/)
    .map((name) => `,"${name}":`)
    .join(''),
);

/** A Pod is kept for ever and seldom read, so its column holds it compressed. Releases up to 0.2.0 stored plain JSON. */
export const storedPod = (pod) => deflateSync(JSON.stringify(pod), { dictionary }).toString('base64');

const jsonOf = ({ pod }) =>
  pod.startsWith('{') ? pod : inflateSync(Buffer.from(pod, 'base64'), { dictionary });

/** The one reader of a stored Pod. Give a new field its default here. */
export function toPod(row) {
  const pod = JSON.parse(jsonOf(row));
  pod.form ??= null;
  pod.answers ??= [];
  pod.scans ??= [];
  pod.task.reference ??= null;
  pod.checkedAt ??= null;
  pod.checkedByName ??= null;
  pod.paper ??= null;
  pod.photoRequest ??= null;
  for (const addition of pod.additions) addition.request ??= null;
  return pod;
}

export const bytesOfPod = (row) => Buffer.byteLength(jsonOf(row));

export const readPod = async (db, orgId, id) => (await byId(db, { id, orgId })).rows.map(toPod)[0];

export const podRowsOf = async (db, taskId) => (await ofTask(db, { taskId })).rows;

export const podsAwaitingPhoto = (db, driverId) =>
  db.selectFrom('pods').where('driverId', '=', driverId).where('photoRequestId', 'is not', null);
