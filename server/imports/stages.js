// Reading, committing and undoing are jobs. Each goes on from what is stored, so any server can finish it.
import { Refusal } from '../../domain/errors.js';
import { addJob } from '../jobs/commands.js';
import { jobById } from '../jobs/queries.js';
import { lockRecord, saveRecord } from './rows.js';

export const IMPORT_JOB = 'import';

export async function beginStage(trx, { id, orgId, role, displayName }, record, stage, changes) {
  const input = { importId: record.id, actor: { id, orgId, role, displayName } };
  const jobId = await addJob(trx, { kind: IMPORT_JOB, orgId, input });
  await saveRecord(trx, record, { ...changes, stage, jobId });
}

export const endStage = (trx, record, changes) =>
  saveRecord(trx, record, { ...changes, stage: null, jobId: null });

/** `{isWorking, progress, problem}`. A stage whose job has given up is not at work, and may be begun again. */
export async function workOn(db, { stage, jobId }) {
  const job = stage && (await jobById(db, jobId));
  if (job && job.state !== 'failed') return { isWorking: true, progress: job.progress ?? 0, problem: null };
  return {
    isWorking: false,
    progress: 1,
    problem: stage ? (job?.problem ?? 'The work was interrupted.') : null,
  };
}

export const overtaken = () => new Refusal('invalid_transition', 'The import has been changed or deleted.');

/** Gives a job's `step((trx, record) => result)`: one write, unless its stage has been overtaken. */
export const stepsOf = (app, job, signal) => (work) => {
  signal.throwIfAborted();
  return app.write(async (trx) => {
    const record = await lockRecord(trx, job.input.importId);
    if (record?.jobId !== job.id) throw overtaken();
    return work(trx, record);
  });
};
