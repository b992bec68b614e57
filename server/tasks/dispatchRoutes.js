import { fieldRefusal } from '../../domain/errors.js';
import {
  defaultDetails,
  newTaskSchema,
  reassignSchema,
  taskEditSchema,
  WINDOW_SENTENCE,
  windowInOrder,
  withdrawSchema,
} from '../../domain/tasks/schemas.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { edit, freshAttempt, sendOut, withdraw } from '../../domain/tasks/transitions.js';
import { lockUser } from '../accounts/users.js';
import { toIso } from '../clock.js';
import { newId } from '../db/ids.js';
import { lockGroup } from '../fleet/groups.js';
import { DISPATCHERS } from '../http/access.js';
import * as replies from '../http/replies.js';
import { assertCurrent, readable } from './guards.js';
import { withLines } from './lines.js';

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

export default async function dispatchRoutes(app) {
  const { clock, push, tasks } = app;

  /** A route that changes one task at its `version`. `change(trx, task, actor, body)` gives the stored Task. */
  const changeRoute = (method, url, schema, change) =>
    app.route({
      method,
      url,
      config: DISPATCHERS,
      schema: { ...schema, response: { 200: replies.task } },
      handler: ({ user, params, body }, reply) =>
        reply.write(async (trx) => {
          const task = readable(user, await tasks.lock(trx, params.id));
          assertCurrent(task, body);
          return change(trx, task, user, body);
        }),
    });

  async function tellFormerDriver(trx, before, after, sender, news) {
    if (!isOpen(before) || !before.assigneeId || before.assigneeId === after.assigneeId) return;
    const text = `“${before.title}” ${news} and is no longer yours.`;
    await app.messages.post(trx, { sender, threadId: before.assigneeId, text, task: before });
  }

  app.post(
    '/tasks',
    {
      config: DISPATCHERS,
      schema: {
        summary: 'Create a draft, or assign or offer a task',
        body: newTaskSchema,
        response: { 201: replies.task },
      },
    },
    ({ user: actor, body: { assigneeId, groupId, ...details } }, reply) =>
      reply.code(201).write(async (trx) => {
        const blank = blankTask(actor, toIso(clock.now()));
        const draft = { ...blank, ...withLines(blank, details) };
        const created = { type: 'created', actor };
        if (!assigneeId && !groupId) return tasks.save(trx, null, { ...draft, version: 1 }, created);
        const recipientName = await checkedRecipientName(trx, actor.orgId, { assigneeId, groupId });
        const sent = sendOut(draft, { assigneeId, groupId });
        const task = await tasks.save(trx, null, sent, created, { type: sent.status, actor, recipientName });
        push.taskSentOut(trx, task);
        return task;
      }),
  );

  changeRoute(
    'PATCH',
    '/tasks/:id',
    { summary: 'Edit a task', body: taskEditSchema },
    async (trx, task, actor, { version, ...details }) => {
      const edited = edit(task, withLines(task, details));
      if (!windowInOrder(edited)) throw fieldRefusal('windowEnd', WINDOW_SENTENCE);
      await trx
        .insertInto('task_edits')
        .values({ taskId: task.id, version, at: clock.now(), task: JSON.stringify(task) })
        .execute();
      return tasks.save(trx, task, edited, { type: 'edited', actor });
    },
  );

  changeRoute(
    'POST',
    '/tasks/:id/reassign',
    { summary: 'Send a task out to a driver or a group', body: reassignSchema },
    async (trx, before, actor, { note, ...recipient }) => {
      const sent = sendOut(before, recipient);
      const recipientName = await checkedRecipientName(trx, actor.orgId, recipient);
      const type = before.status === 'draft' ? sent.status : 'reassigned';
      const task = await tasks.save(trx, before, sent, { type, actor, note, recipientName });
      await tellFormerDriver(trx, before, task, actor, 'was reassigned');
      push.taskSentOut(trx, task);
      return task;
    },
  );

  changeRoute(
    'POST',
    '/tasks/:id/withdraw',
    { summary: 'Take a task from drivers and off the board', body: withdrawSchema },
    async (trx, before, actor, { note }) => {
      const withdrawn = withdraw(before, { at: toIso(clock.now()) });
      const task = await tasks.save(trx, before, withdrawn, { type: 'withdrawn', actor, note });
      await tellFormerDriver(trx, before, task, actor, 'was withdrawn');
      return task;
    },
  );
}
