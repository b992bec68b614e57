import { commitRows } from './commit.js';
import { readImport } from './preview.js';
import { readRecord } from './rows.js';
import { stepsOf } from './stages.js';
import { undoRows } from './undo.js';

const STAGES = { reading: readImport, committing: commitRows, undoing: undoRows };

export async function runStage(app, read, job, { signal, report }) {
  const record = await readRecord(app.db, job.input.importId);
  if (record?.jobId !== job.id) return;
  const caller = { owner: job.orgId, signal };
  await STAGES[record.stage]({
    app,
    read,
    record,
    actor: job.input.actor,
    caller,
    step: stepsOf(app, job, signal),
    report,
  });
}
