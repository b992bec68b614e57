import { basisOf } from '../../domain/places/legs.js';
import { sumOf } from '../../domain/rounds/plan.js';
import { idList } from '../db/bulk.js';
import { locked } from '../db/queries.js';
import { found } from '../http/errors.js';
import { jobById } from '../jobs/queries.js';
import { toTask } from '../tasks/rows.js';

const STATES = { waiting: 'working', working: 'working', done: 'ready', failed: 'failed' };

const tasksAmong = (db, ids) => db.selectFrom('tasks').where('id', 'in', idList(db, JSON.stringify(ids)));

/** These tasks in the order given, but for any that are not the organisation's. */
export async function readTasks(db, orgId, ids) {
  const tasks = (await tasksAmong(db, ids).select('task').execute()).map(toTask);
  const byId = new Map(tasks.map((task) => [task.id, task]));
  return ids.map((id) => byId.get(id)).filter((task) => task?.orgId === orgId);
}

const planRow = (db, id) => db.selectFrom('plans').selectAll().where('id', '=', id);

export const isStopped = async (db, id) => Boolean((await planRow(db, id).executeTakeFirst())?.stopped);

async function withJob(db, { orgId }, query) {
  const row = await query.executeTakeFirst();
  const job = found(row?.orgId === orgId && (await jobById(db, row.id)));
  return { ...job, state: STATES[job.state], applied: JSON.parse(row.applied) };
}

/** A plan's job, with a Plan's `state` and what was `applied`. */
export const findPlan = (db, user, id) => withJob(db, user, planRow(db, id));
export const lockPlan = (trx, user, id) => withJob(trx, user, locked(trx, planRow(trx, id)));

async function withPins(db, rounds) {
  const idsOf = (round) => round.stops.map((stop) => stop.taskId);
  const rows = await tasksAmong(db, rounds.flatMap(idsOf)).select(['id', 'lat', 'lng', 'erasedAt']).execute();
  const pins = new Map(
    rows.map(({ id, erasedAt, ...pin }) => [id, erasedAt ? { lat: null, lng: null } : pin]),
  );
  return rounds.map((round) => ({
    ...round,
    taskIds: idsOf(round),
    stops: round.stops.map((stop) => ({
      ...stop,
      ...pins.get(stop.taskId),
      driverId: round.driverId,
      state: 'open',
    })),
  }));
}

export async function planView(db, { id, state, input, progress, result, problem, applied }) {
  const rounds = result ? await withPins(db, result.rounds) : [];
  const driven = rounds.filter((round) => round.distanceKm > 0);
  return {
    id,
    state,
    progress: state === 'ready' ? 1 : (progress?.share ?? 0),
    stage: state === 'working' ? (progress?.stage ?? 'waiting') : null,
    problem: state === 'failed' ? problem : null,
    basis: driven.length > 0 ? basisOf(driven) : input.basis,
    applied: Boolean(applied),
    distanceKm: sumOf(rounds, 'distanceKm'),
    driveMinutes: sumOf(rounds, 'driveMinutes'),
    rounds,
    unplaced: result?.unplaced ?? [],
  };
}
