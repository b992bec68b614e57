// A driver goes on with the form that they began, whatever the office has done since. The Pod records that one.
import { Refusal } from '../../domain/errors.js';
import { isSameForm, readAnswers } from '../../domain/forms/answers.js';
import { toTask } from '../tasks/rows.js';

async function formsEverHeld(db, task) {
  const edits = await db
    .selectFrom('task_edits')
    .select('task')
    .where('taskId', '=', task.id)
    .orderBy('version', 'desc')
    .execute();
  return [task, ...edits.map(toTask)].map(({ form }) => form).filter(Boolean);
}

/**
 * `{form, answers}` for a proof's Pod. The form is the one that the proof names, or else that of the task as it was
 * `seen`, or else any that the task has had. Refuses answers that fit none of them.
 */
export async function formAsSeen(db, task, seen, proof) {
  if (!task.form && !proof.answers?.length) return { form: null, answers: [] };
  const read = (form) => ({ form, ...readAnswers(form, proof) });
  const fits = ({ problems }) => Object.keys(problems).length === 0;
  const isNamed = (form) => isSameForm(form, { id: proof.formId, version: proof.formVersion });

  const held = proof.formId || proof.answers?.length ? await formsEverHeld(db, task) : [];
  const readings = [...held.filter(isNamed), seen.form, ...held].map(read);
  const { form, answers, problems } = readings.find(fits) ?? readings[0];
  if (!fits({ problems })) throw new Refusal('validation', Object.values(problems)[0], { fields: problems });
  return { form, answers };
}
