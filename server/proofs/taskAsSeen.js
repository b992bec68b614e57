// A proof may arrive days after the doorstep. It is judged against, and records, the task that the signer saw.
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { missingFromProof } from '../../domain/proofs/requirements.js';
import { toMs } from '../clock.js';
import { found } from '../http/errors.js';
import { assignmentsOf, toTask } from '../tasks/rows.js';

/** The task at the end of each attempt that this driver held, or as it is now in the one they hold; latest first. */
export async function attemptsHeld(db, task, driverId) {
  const held = (await assignmentsOf(db, task.id)).filter((row) => row.driverId === driverId);
  const stillTheirs = task.assigneeId === driverId && !task.takenBack;
  return held.map((row) => (stillTheirs && row.attempt === task.attempt ? task : toTask(row)));
}

/** The task as a Pod's author last had it in that Pod's attempt. */
export const attemptOf = async (db, task, pod) =>
  (await attemptsHeld(db, task, pod.driverId)).find(({ attempt }) => attempt === pod.attempt);

export const everHeldTask = async (db, userId) =>
  Boolean(
    await db
      .selectFrom('assignments')
      .select('id')
      .where('driverId', '=', userId)
      .limit(1)
      .executeTakeFirst(),
  );

function attemptOfProof(held, { attempt, version }) {
  const named = held.find((task) => task.attempt === attempt);
  return named ?? held.findLast((task) => task.version >= (version ?? Infinity)) ?? held[0];
}

const UNKNOWN_LINE = 'A quantity is for a stock line that this task does not have.';

const hasEveryLine = (task, { delivered }) =>
  delivered.every(({ stockLineId }) => task.stock.some(({ id }) => id === stockLineId));

function misfits(task, proof) {
  const fields = missingFromProof(task, {
    photoCount: proof.photoKeys.length,
    signature: proof.signatureKey ?? proof.signatureLost,
    signerName: proof.signerName,
  });
  if (!hasEveryLine(task, proof)) fields.delivered = UNKNOWN_LINE;
  return fields;
}

/**
 * The wordings that the signer may have seen, the likeliest first. A `version` names one. The others are tried
 * only when the client was behind, so that a miscounted or absent version never costs a proof.
 */
async function possibleWordings(trx, task, lastHeld, { version, capturedAt }) {
  if (version === task.version && lastHeld === task) return [task];
  const edits = await trx
    .selectFrom('task_edits')
    .selectAll()
    .where('taskId', '=', task.id)
    .where('version', '<', lastHeld.version)
    .orderBy('version', 'desc')
    .execute();
  if (version == null) return [lastHeld, ...edits.filter(({ at }) => at > toMs(capturedAt)).map(toTask)];
  const named = edits.findLast((edit) => edit.version >= version);
  return [named ? toTask(named) : lastHeld, lastHeld, ...edits.map(toTask)];
}

/** Another wording, with what the driver went on to do. */
function withProgress(wording, lastHeld) {
  const sameStep = (step) => lastHeld.steps.find(({ id, text }) => id === step.id && text === step.text);
  const addedSince = lastHeld.costs.filter(
    ({ id, addedBy }) => addedBy && !wording.costs.some((cost) => cost.id === id),
  );
  return {
    ...wording,
    attempt: lastHeld.attempt,
    vehicleId: lastHeld.vehicleId,
    steps: wording.steps.map((step) => sameStep(step) ?? step),
    costs: [...wording.costs, ...addedSince],
  };
}

/** Refuses a driver who never held the task, and a proof that never fitted it. */
export async function taskAsSeen(trx, task, driverId, proof) {
  const lastHeld = found(attemptOfProof(await attemptsHeld(trx, task, driverId), proof));
  const wordings = await possibleWordings(trx, task, lastHeld, proof);
  const fitting = wordings.find((wording) => Object.keys(misfits(wording, proof)).length === 0);
  if (fitting) return withProgress(fitting, lastHeld);
  const fields = misfits(wordings[0], proof);
  throw new Refusal('validation', Object.values(fields)[0], { fields });
}

/** For a paper note: the task as the office has it now, in the last attempt that the note's driver held. */
export async function taskOnPaper(trx, task, driverId, proof) {
  const [lastHeld] = driverId ? await attemptsHeld(trx, task, driverId) : [];
  if (!lastHeld)
    throw fieldRefusal('driverId', 'Choose a driver who has had this task, or send it to them first.');
  if (!hasEveryLine(task, proof)) throw fieldRefusal('delivered', UNKNOWN_LINE);
  return withProgress(task, lastHeld);
}
