import { deflateSync, inflateSync } from 'node:zlib';
import { prepared } from '../db/queries.js';

const byId = prepared((db, $) =>
  db.selectFrom('pods').select('pod').where('id', '=', $.id).where('orgId', '=', $.orgId),
);
const ofTask = prepared((db, $) =>
  db.selectFrom('pods').select(['fingerprint', 'pod']).where('taskId', '=', $.taskId),
);

/** A Pod is kept for ever and seldom read, so its column holds it compressed. Releases up to 0.2.0 stored plain JSON. */
export const storedPod = (pod) => deflateSync(JSON.stringify(pod)).toString('base64');

const jsonOf = ({ pod }) => (pod.startsWith('{') ? pod : inflateSync(Buffer.from(pod, 'base64')));

export const toPod = (row) => JSON.parse(jsonOf(row));
export const bytesOfPod = (row) => Buffer.byteLength(jsonOf(row));

export const readPod = async (db, orgId, id) => (await byId(db, { id, orgId })).rows.map(toPod)[0];

export const podRowsOf = async (db, taskId) => (await ofTask(db, { taskId })).rows;
