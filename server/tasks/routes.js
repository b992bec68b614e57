import { z } from 'zod';
import { counter, id, pageQuery, time } from '../../domain/fields.js';
import { taskQuerySchema } from '../../domain/tasks/query.js';
import * as schemas from '../../domain/tasks/schemas.js';
import { MINUTE } from '../clock.js';
import { callerOf } from '../heavy/callers.js';
import { DISPATCHERS, DRIVERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { handOverRounds } from '../rounds/commands.js';
import * as commands from './commands.js';
import { sendTaskFrames } from './frames.js';
import { HISTORY, listTasks, TASKS } from './lists.js';
import { tellNewsLeftBehind } from './news.js';
import { listActivity, listEvents, listLateRecords, visibleTask } from './queries.js';
import { withTasksLocked } from './rows.js';

// So many hold up other writes for a moment only.
const TASKS_A_COMMIT = 50;

export const attemptQuery = z.object({
  attempt: z.preprocess(Number, counter('The attempt')).optional(),
});

const activityQuery = pageQuery.extend(
  z.object({ actorId: id, from: time('From'), to: time('To') }).partial().shape,
);

function addChanges(app) {
  const dispatcher = commandRoutes(app, { config: DISPATCHERS, idName: 'taskId', result: replies.task });
  dispatcher('POST /tasks', commands.createTask, {
    summary: 'Create a draft, or assign or offer a task',
    body: schemas.newTaskSchema,
    status: 201,
  });
  dispatcher('PATCH /tasks/:id', commands.editTask, { summary: 'Edit a task', body: schemas.taskEditSchema });
  dispatcher('POST /tasks/:id/reassign', commands.reassignTask, {
    summary: 'Send a task out to a driver or a group',
    body: schemas.reassignSchema,
  });
  dispatcher('POST /tasks/:id/withdraw', commands.withdrawTask, {
    summary: 'Take a task from drivers and off the board',
    body: schemas.withdrawSchema,
  });

  const driver = commandRoutes(app, { config: DRIVERS, idName: 'taskId', result: replies.task });
  driver('POST /tasks/:id/accept', commands.acceptTask, {
    summary: 'Accept an assigned or offered task',
    body: schemas.acceptSchema,
  });
  driver('POST /tasks/:id/reject', commands.rejectTask, {
    summary: 'Reject with a reason',
    body: schemas.rejectSchema,
  });
  driver('POST /tasks/:id/start', commands.startTask, {
    summary: 'Start, with the given vehicle or the one in settings',
    body: schemas.startSchema,
  });
  driver('POST /tasks/:id/fail', commands.failTask, {
    summary: 'Mark failed, with a reason',
    body: schemas.failSchema,
  });
  driver('PUT /tasks/:id/steps/:stepId', commands.tickTaskStep, {
    summary: 'Tick or untick a step',
    body: schemas.stepTickSchema,
  });
  driver('POST /tasks/:id/costs', commands.addTaskCost, {
    summary: 'Record a cost',
    body: schemas.driverCostSchema,
    status: 201,
  });
  commandRoutes(app, { config: DRIVERS })('POST /tasks/seen', commands.markSeen, {
    summary: 'Say that these tasks reached the driver’s app',
    body: schemas.seenSchema,
  });
}

async function changePart(trx, user, change, { tasks, batch }) {
  const { assigneeId: driverId, note } = change;
  const keepRounds = Boolean(change.keepRounds && driverId);
  const news = [];
  if (keepRounds) await handOverRounds(trx, user, { tasks, all: change.tasks, driverId, note }, news);
  return commands.changeTasks(trx, user, { ...change, keepRounds, tasks, batch }, news);
}

function addBulkChanges(app) {
  tellNewsLeftBehind(app);
  const result = z.object({
    id: z.string(),
    ok: z.boolean(),
    code: z.string().optional(),
    message: z.string().optional(),
  });
  const schema = {
    summary: 'Reassign, withdraw or move many tasks',
    body: schemas.bulkChangeSchema,
    response: { 200: z.object({ results: z.array(result) }) },
  };
  app.post('/tasks/bulk', { config: DISPATCHERS, schema }, async ({ user, body }, reply) => ({
    results: await reply.writeInParts(body.tasks, TASKS_A_COMMIT, (trx, tasks, batch) => {
      const ids = tasks.map(({ id }) => id);
      return withTasksLocked(trx, ids, () => changePart(trx, user, body, { tasks, batch }));
    }),
  }));
}

function addCorrections(app) {
  const onTask = commandRoutes(app, { idName: 'taskId', result: replies.task });
  onTask('PUT /tasks/:id/costs/:costId', commands.correctTaskCost, {
    summary: 'Correct a cost that a driver added',
    body: schemas.costCorrectionSchema,
  });
  onTask('DELETE /tasks/:id/costs/:costId', commands.removeTaskCost, {
    summary: 'Remove a cost that a driver added',
  });
}

function addLateRecords(app) {
  const author = commandRoutes(app, { idName: 'taskId', result: replies.lateRecord });
  author('POST /tasks/:id/late-records', commands.submitLateRecord, {
    summary: 'Send a failure report or cost that the task refused, for review',
    body: schemas.lateRecordSchema,
    status: 201,
  });
  const dispatcher = commandRoutes(app, { config: DISPATCHERS, idName: 'taskId', result: replies.task });
  dispatcher('POST /tasks/:id/late-records/:recordId/review', commands.reviewLateRecord, {
    summary: 'Accept a late record, or set it aside',
    body: schemas.lateRecordReviewSchema,
  });
  app.get(
    '/tasks/:id/late-records',
    {
      schema: {
        summary: 'A task’s late records, oldest first',
        response: replies.pageOf(replies.lateRecord),
      },
    },
    ({ user, params }) => listLateRecords(app, user, params.id),
  );
}

export default async function taskRoutes(app) {
  sendTaskFrames(app);
  app.every(MINUTE, () => commands.expireDue(app));
  addChanges(app);
  addBulkChanges(app);
  addCorrections(app);
  addLateRecords(app);

  const listRoute = (url, list, summary, overrides) =>
    app.get(
      url,
      { schema: { summary, querystring: taskQuerySchema, response: replies.pageOf(replies.task) } },
      async ({ user, query }, reply) => {
        await commands.expireDue(app);
        return app.readInTurn(callerOf(reply), (db) => listTasks(db, list, user, { ...query, ...overrides }));
      },
    );
  listRoute('/tasks', TASKS, 'Tasks by the start of their window');
  listRoute('/history', HISTORY, 'Finished attempts, newest first', { outstanding: false });

  app.get(
    '/tasks/:id',
    {
      schema: {
        summary: 'A task, or one of its attempts',
        querystring: attemptQuery,
        response: { 200: replies.task },
      },
    },
    ({ user, params, query }) => visibleTask(app, user, params.id, query),
  );

  app.get(
    '/tasks/:id/events',
    {
      schema: {
        summary: 'A task’s events, oldest first',
        querystring: pageQuery.extend(attemptQuery.shape),
        response: replies.pageOf(replies.taskEvent),
      },
    },
    ({ user, params, query }) => listEvents(app, user, params.id, query),
  );

  app.get(
    '/activity',
    {
      config: DISPATCHERS,
      schema: {
        summary: 'The organisation’s task events, the last received first',
        querystring: activityQuery,
        response: replies.pageOf(replies.taskEvent),
      },
    },
    async ({ user, query }, reply) => {
      await commands.expireDue(app);
      return app.readInTurn(callerOf(reply), (db) => listActivity(db, user, query));
    },
  );
}
