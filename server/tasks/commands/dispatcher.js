import { fieldRefusal } from '../../../domain/errors.js';
import { changesBetween, nameChanges, withChanges } from '../../../domain/tasks/changes.js';
import { defaultDetails, windowProblem } from '../../../domain/tasks/schemas.js';
import { isOpen, OPEN_STATUSES } from '../../../domain/tasks/statuses.js';
import { edit, freshAttempt, release, sendOut, withdraw } from '../../../domain/tasks/transitions.js';
import { lockUser } from '../../accounts/users.js';
import { toIso } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { locked } from '../../db/queries.js';
import { lockGroup } from '../../fleet/queries.js';
import { chosenForm, formChange } from '../../forms/queries.js';
import { ADMINS, assertRole, DISPATCHERS } from '../../http/access.js';
import { postMessage } from '../../messages/commands.js';
import { pushTaskEdited, pushTaskSentOut } from '../../push/pushService.js';
import { changeable, readable } from '../guards.js';
import { offersTo, tasksWithStatus, toTask } from '../rows.js';
import { taskView } from '../views.js';
import { lockTask } from './expiry.js';
import { withLines } from './lines.js';
import { saveTask } from './save.js';

/** The name of the driver or group, who must be able to take a task. */
async function checkedRecipientName(trx, orgId, { assigneeId, groupId }) {
  if (assigneeId) {
    const row = await lockUser(trx, orgId, assigneeId);
    if (row?.role !== 'driver' || !row.active)
      throw fieldRefusal('assigneeId', 'Choose one of your active drivers.');
    return row.displayName;
  }
  const group = await lockGroup(trx, orgId, groupId);
  if (!group) throw fieldRefusal('groupId', 'Choose one of your groups.');
  return group.name;
}

function blankTask(creator, now) {
  const task = {
    id: newId(),
    orgId: creator.orgId,
    ...defaultDetails(),
    proofCount: 0,
    proofsInReview: 0,
    proofFlags: [],
    version: 0,
    attempt: 0,
    createdBy: creator.id,
    createdAt: now,
    sentAt: null,
  };
  return { ...task, ...freshAttempt(task) };
}

async function tellFormerDriver(trx, before, after, sender, news) {
  if (!isOpen(before) || !before.assigneeId || before.assigneeId === after.assigneeId) return;
  const text = `“${before.title}” ${news} and is no longer yours.`;
  await postMessage(trx, { sender, threadId: before.assigneeId, text, task: before });
}

/** A command on one task. `apply(trx, actor, task, input)` gives the stored Task. */
const change =
  (apply) =>
  async (trx, actor, { taskId, version, ...input }) => {
    assertRole(actor, DISPATCHERS);
    const task = changeable(actor, await lockTask(trx, taskId), { version });
    return taskView(actor, await apply(trx, actor, task, input));
  };

export async function createTask(trx, actor, { assigneeId, groupId, ...details }) {
  assertRole(actor, DISPATCHERS);
  const blank = blankTask(actor, toIso(trx.now()));
  const form = await chosenForm(trx, actor.orgId, details.formId);
  const draft = { ...blank, ...withLines(blank, details), ...form };
  const created = { type: 'created', actor };
  if (!assigneeId && !groupId)
    return taskView(actor, await saveTask(trx, null, { ...draft, version: 1 }, created));
  const recipientName = await checkedRecipientName(trx, actor.orgId, { assigneeId, groupId });
  const sent = sendOut(draft, { assigneeId, groupId });
  const task = await saveTask(trx, null, sent, created, { type: sent.status, actor, recipientName });
  pushTaskSentOut(trx, task);
  return taskView(actor, task);
}

export const editTask = change(async (trx, actor, task, details) => {
  const { formId, latestForm, ...others } = details;
  const form = await formChange(trx, task, { formId, latestForm });
  const edited = edit(task, { ...withLines(task, others), ...form });
  const problem = windowProblem(edited, task);
  if (problem) throw fieldRefusal('windowEnd', problem);
  const changes = changesBetween(task, edited);
  if (changes.length === 0) return saveTask(trx, task, edited, { type: 'edited', actor });
  await trx
    .insertInto('task_edits')
    .values({ taskId: task.id, version: task.version, at: trx.now(), task: JSON.stringify(task) })
    .execute();
  const event = { type: 'edited', actor, note: nameChanges(changes) };
  if (!isOpen(task)) return saveTask(trx, task, edited, event);
  const saved = await saveTask(trx, task, withChanges(edited, changes), event);
  pushTaskEdited(trx, saved, changes);
  return saved;
});

export const reassignTask = change(async (trx, actor, before, { note, ...recipient }) => {
  const sent = { ...sendOut(before, recipient), ...(note && { dispatchNote: note }) };
  const recipientName = await checkedRecipientName(trx, actor.orgId, recipient);
  const type = before.status === 'draft' ? sent.status : 'reassigned';
  const task = await saveTask(trx, before, sent, { type, actor, note, recipientName });
  await tellFormerDriver(trx, before, task, actor, 'was reassigned');
  pushTaskSentOut(trx, task);
  return task;
});

export const withdrawTask = change(async (trx, actor, before, { note }) => {
  const withdrawn = withdraw(before, { at: toIso(trx.now()) });
  const task = await saveTask(trx, before, withdrawn, { type: 'withdrawn', actor, note });
  await tellFormerDriver(trx, before, task, actor, 'was withdrawn');
  return task;
});

/** Returns a driver's open tasks, or a group's offers, to the dispatchers as drafts that need action. */
export async function releaseTasks(trx, actor, { assigneeId, groupId, note }) {
  assertRole(actor, ADMINS);
  const open = assigneeId
    ? tasksWithStatus(trx, OPEN_STATUSES).where('assigneeId', '=', assigneeId)
    : offersTo(trx, actor.orgId, [groupId]);
  for (const task of (await locked(trx, open).execute()).map(toTask))
    await saveTask(trx, task, release(readable(actor, task)), { type: 'released', actor, note });
}
