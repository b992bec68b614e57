import { canReadTask, holdsTask, lostOffer } from '../../domain/accounts/access.js';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import * as schemas from '../../domain/tasks/schemas.js';
import { reasonText } from '../../domain/tasks/reasons.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { accept, addCost, fail, reject, start, tickStep } from '../../domain/tasks/transitions.js';
import { lockUser, toUser } from '../accounts/users.js';
import { toIso } from '../clock.js';
import { newId } from '../db/ids.js';
import { findVehicle } from '../fleet/vehicles.js';
import { DRIVERS } from '../http/access.js';
import * as replies from '../http/replies.js';
import { attachMedia } from '../media/attachments.js';
import { assertCurrent, readable } from './guards.js';

export default async function driverRoutes(app) {
  const { tasks } = app;

  /** `act({trx, task, user, params, body})` gives the next Task and its event; `body.at` arrives clamped. */
  const action = (route, { status = 200, contested, ...schema }, act) =>
    app.route({
      method: route.split(' ')[0],
      url: route.split(' ')[1],
      config: DRIVERS,
      schema: { ...schema, response: { [status]: replies.task } },
      handler: ({ user, params, body }, reply) =>
        reply.code(status).write(async (trx) => {
          const task = await tasks.lock(trx, params.id);
          if (contested && task && lostOffer(user, task)) throw new Refusal('already_taken');
          assertCurrent(readable(user, task), body);
          const at = tasks.clampAt(task, body.at);
          const { next, type, note } = await act({ trx, task, user, params, body: { ...body, at } });
          return tasks.save(trx, task, next, ...(type ? [{ type, note, at, actor: user }] : []));
        }),
    });

  action(
    'POST /tasks/:id/accept',
    { summary: 'Accept an assigned or offered task', body: schemas.acceptSchema, contested: true },
    async ({ trx, task, user, body }) => {
      if (!holdsTask(user, task)) {
        // The driver may have been deactivated while this request waited its turn.
        const row = await lockUser(trx, user.orgId, user.id);
        if (!row.active || row.role !== 'driver') throw new Refusal('forbidden');
        readable(toUser(row), task);
      }
      return { next: accept(task, { driverId: user.id, at: body.at }), type: 'accepted' };
    },
  );

  action(
    'POST /tasks/:id/reject',
    { summary: 'Reject with a reason', body: schemas.rejectSchema },
    ({ task, body }) => ({
      next: reject(task, body),
      type: 'rejected',
      note: reasonText(body.reason, body.note),
    }),
  );

  action(
    'POST /tasks/:id/start',
    { summary: 'Start, with the given vehicle or the one in settings', body: schemas.startSchema },
    async ({ trx, task, user, body }) => {
      const next = start(task, { vehicleId: body.vehicleId ?? user.vehicleId, at: body.at });
      if (next.vehicleId !== user.vehicleId) {
        const vehicle = await findVehicle(trx, user.orgId, next.vehicleId);
        if (!vehicle) throw fieldRefusal('vehicleId', 'Choose one of your organisation’s vehicles.');
        if (!vehicle.active)
          throw new Refusal('vehicle_required', 'That vehicle is retired. Pick another in Settings.');
      }
      return { next, type: 'started' };
    },
  );

  action(
    'POST /tasks/:id/fail',
    { summary: 'Mark failed, with a reason', body: schemas.failSchema },
    async ({ trx, task, user, body }) => {
      const next = fail(task, body);
      const keys = next.failPhotoKeys;
      if (keys.length > 0) await attachMedia(trx, { actor: user, keys, taskId: task.id });
      return { next, type: 'failed', note: reasonText(body.reason, body.note) };
    },
  );

  action(
    'PUT /tasks/:id/steps/:stepId',
    { summary: 'Tick or untick a step', body: schemas.stepTickSchema },
    ({ task, params, body }) => ({ next: tickStep(task, { ...body, stepId: params.stepId }) }),
  );

  action(
    'POST /tasks/:id/costs',
    { summary: 'Record a cost', body: schemas.driverCostSchema, status: 201 },
    ({ task, user, body: { id = newId(), label, amountMinor, currency } }) => ({
      next: task.costs.some((cost) => cost.id === id)
        ? task
        : addCost(task, { id, taskId: task.id, label, amountMinor, currency, addedBy: user.id }),
    }),
  );

  app.post(
    '/tasks/seen',
    {
      config: DRIVERS,
      schema: { summary: 'Say that these tasks reached the driver’s app', body: schemas.seenSchema },
    },
    ({ user, body }, reply) =>
      reply.write(async (trx) => {
        for (const id of new Set(body.ids)) {
          const task = await tasks.lock(trx, id);
          if (!task || task.seenAt || !canReadTask(user, task) || !isOpen(task)) continue;
          await tasks.save(trx, task, { ...task, seenAt: toIso(app.clock.now()) });
        }
        return {};
      }),
  );
}
