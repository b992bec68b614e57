export const toJob = (row) =>
  row && {
    ...row,
    input: JSON.parse(row.input),
    progress: JSON.parse(row.progress),
    result: JSON.parse(row.result),
  };

/** `state` is `waiting`, `working`, `done` or `failed`. */
export const isOpen = (job) => job?.state === 'waiting' || job?.state === 'working';

export const jobById = (db, id) =>
  db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst().then(toJob);

export const newestJob = (db, { orgId, kind }) =>
  db
    .selectFrom('jobs')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('kind', '=', kind)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst()
    .then(toJob);

/** The id of the job of this kind that has been due the longest, but for some jobs and organisations. */
export async function nextDueId(db, { kind, nowMs, exceptIds, exceptOrgIds }) {
  const row = await db
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', kind)
    .where('dueAt', '<=', nowMs)
    .$if(exceptIds.length > 0, (query) => query.where('id', 'not in', exceptIds))
    .$if(exceptOrgIds.length > 0, (query) => query.where('orgId', 'not in', exceptOrgIds))
    .orderBy('dueAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return row?.id;
}
