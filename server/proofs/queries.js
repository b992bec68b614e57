import { prepared } from '../db/queries.js';

const byId = prepared((db, $) =>
  db.selectFrom('pods').select('pod').where('id', '=', $.id).where('orgId', '=', $.orgId),
);
const ofTask = prepared((db, $) =>
  db.selectFrom('pods').select(['fingerprint', 'pod']).where('taskId', '=', $.taskId),
);

export const toPod = (row) => JSON.parse(row.pod);

export const readPod = async (db, orgId, id) => (await byId(db, { id, orgId })).rows.map(toPod)[0];

export const podRowsOf = async (db, taskId) => (await ofTask(db, { taskId })).rows;
