import { fieldRefusal } from '../../../domain/errors.js';
import { changesBetween, nameChanges, withChanges } from '../../../domain/tasks/changes.js';
import { defaultDetails, windowProblem } from '../../../domain/tasks/schemas.js';
import { isOpen, OPEN_STATUSES } from '../../../domain/tasks/statuses.js';
import { edit, freshAttempt, release, sendOut, withdraw } from '../../../domain/tasks/transitions.js';
import { lockActiveDriver } from '../../accounts/users.js';
import { toIso } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { locked } from '../../db/queries.js';
import { lockGroup } from '../../fleet/queries.js';
import { chosenForm, formChange } from '../../forms/queries.js';
import { ADMINS, assertRole, DISPATCHERS } from '../../http/access.js';
import { editRounds } from '../../rounds/edits.js';
import { changeable, readable } from '../guards.js';
import { newsOfTask, tellDrivers } from '../news.js';
import { offersTo, tasksWithStatus, toTask, writeEdit } from '../rows.js';
import { taskView } from '../views.js';
import { lockTask } from './expiry.js';
import { withLines } from './lines.js';
import { saveTask } from './save.js';
import { storeDraftRound } from './store.js';

/** The name of the driver or group, who must be able to take a task. */
export async function checkedRecipientName(trx, orgId, { assigneeId, groupId }) {
  if (assigneeId) return (await lockActiveDriver(trx, orgId, assigneeId, 'assigneeId')).displayName;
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

const newsOfSending = (task, type) => newsOfTask(task.groupId ? 'offered' : type, task, task.address);

const newsOfLoss = (kind, before, after) =>
  isOpen(before) && before.assigneeId && before.assigneeId !== after.assigneeId
    ? [newsOfTask(kind, before)]
    : [];

/**
 * A dispatcher's command. `apply(trx, actor, input, news)` gives the stored Task, and adds what drivers should hear to
 * `news`. They hear it at once, unless the caller passes a list of its own, to tell them once about many tasks.
 */
const command = (apply) => async (trx, actor, input, gathered) => {
  assertRole(actor, DISPATCHERS);
  const news = gathered ?? [];
  const task = await apply(trx, actor, input, news);
  if (!gathered) await tellDrivers(trx, actor, news);
  return taskView(actor, task);
};

/** The same for one task that exists, which `apply(trx, actor, task, input, news)` gets locked and checked. */
const change = (apply) =>
  command(async (trx, actor, { taskId, version, ...input }, news) =>
    apply(trx, actor, changeable(actor, await lockTask(trx, taskId), { version }), input, news),
  );

export const createTask = command(async (trx, actor, { assigneeId, groupId, ...details }, news) => {
  const blank = blankTask(actor, toIso(trx.now()));
  const form = await chosenForm(trx, actor.orgId, details.formId);
  const draft = { ...blank, ...withLines(blank, details), ...form };
  const created = { type: 'created', actor };
  if (!assigneeId && !groupId) return saveTask(trx, null, { ...draft, version: 1 }, created);
  const recipientName = await checkedRecipientName(trx, actor.orgId, { assigneeId, groupId });
  const sent = sendOut(draft, { assigneeId, groupId });
  const task = await saveTask(trx, null, sent, created, { type: sent.status, actor, recipientName });
  news.push(newsOfSending(task, sent.status));
  return task;
});

export async function editLocked(trx, actor, task, details, news) {
  const { formId, latestForm, ...others } = details;
  const form = await formChange(trx, task, { formId, latestForm });
  const edited = edit(task, { ...withLines(task, others), ...form });
  const problem = windowProblem(edited, task);
  if (problem) throw fieldRefusal('windowEnd', problem);
  const changes = changesBetween(task, edited);
  if (changes.length === 0) return saveTask(trx, task, edited, { type: 'edited', actor });
  await writeEdit(trx, task);
  const event = { type: 'edited', actor, note: nameChanges(changes) };
  if (!isOpen(task)) return saveTask(trx, task, edited, event);
  const saved = await saveTask(trx, task, withChanges(edited, changes), event);
  news.push(newsOfTask('edited', saved, nameChanges(changes)));
  return saved;
}

/** `place` is as for `placeInRound`. A caller with many tasks has checked the recipient, and gives their name. */
export async function reassignLocked(trx, actor, before, { note, place, recipientName, ...recipient }, news) {
  const sent = { ...sendOut(before, recipient), ...place, ...(note && { dispatchNote: note }) };
  recipientName ??= await checkedRecipientName(trx, actor.orgId, recipient);
  const type = before.status === 'draft' ? sent.status : 'reassigned';
  const task = await saveTask(trx, before, sent, { type, actor, note, recipientName });
  news.push(...newsOfLoss('passed_on', before, task), newsOfSending(task, type));
  return task;
}

export async function withdrawLocked(trx, actor, before, { note }, news) {
  const withdrawn = withdraw(before, { at: toIso(trx.now()) });
  const task = await saveTask(trx, before, withdrawn, { type: 'withdrawn', actor, note });
  news.push(...newsOfLoss('withdrawn', before, task));
  return task;
}

async function releaseLocked(trx, actor, before, { note }, news = []) {
  const task = await saveTask(trx, before, release(before), { type: 'released', actor, note });
  news.push(...newsOfLoss('released', before, task));
  return task;
}

export const editTask = change(editLocked);
export const reassignTask = change(reassignLocked);
export const withdrawTask = change(withdrawLocked);
export const releaseTask = change(releaseLocked);

/** For server/rounds, which keeps the stops. `place` is the task's `{roundId, draftRoundId?}`. No version rises. */
export const placeInRound = change((trx, _actor, task, { place }) =>
  saveTask(trx, task, { ...task, ...place }),
);
export const placeInDraft = change((trx, _actor, task, { draftRoundId }) =>
  storeDraftRound(trx, task, draftRoundId),
);

/** Returns a driver's open tasks, or a group's offers, to the dispatchers as drafts that need action. */
export async function releaseTasks(trx, actor, { assigneeId, groupId, note }) {
  assertRole(actor, ADMINS);
  const open = assigneeId
    ? tasksWithStatus(trx, OPEN_STATUSES).where('assigneeId', '=', assigneeId)
    : offersTo(trx, actor.orgId, [groupId]);
  await editRounds(trx, async () => {
    for (const task of (await locked(trx, open).execute()).map(toTask))
      await releaseLocked(trx, actor, readable(actor, task), { note });
  });
}
