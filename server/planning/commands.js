import { createHash } from 'node:crypto';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { driveKey, legsByDrive } from '../../domain/rounds/plan.js';
import { SKIPS, standingOf, whySkipped } from '../../domain/rounds/skips.js';
import { isOpenStop, visitOf, withStopsAt } from '../../domain/rounds/stops.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { assertRole, DISPATCHERS } from '../http/access.js';
import { addJob } from '../jobs/commands.js';
import { arrangeRounds } from '../rounds/commands.js';
import { readLockedRound, readRound } from '../rounds/rows.js';
import { roundView } from '../rounds/views.js';
import { lockTask, reassignTask } from '../tasks/commands.js';
import { changeable } from '../tasks/guards.js';
import { taskView } from '../tasks/views.js';
import { findPlan, lockPlan, planView, readTasks } from './queries.js';
import { activeDrivers, rememberShifts } from './roster.js';

export const PLAN_JOB = 'plan';

const CHANGES = {
  edited: { code: 'stale_version', message: 'Its pin, window, load or time at the door has changed.' },
  planned: { code: 'stale_version', message: 'It has been put in another round.' },
  driverGone: { code: 'invalid_transition', message: 'Its driver is no longer active.' },
};

// Too short to give a pin away.
const digestOfVisit = (task) =>
  createHash('sha256')
    .update(JSON.stringify(visitOf(task)))
    .digest('base64')
    .slice(0, 5);

/** What is kept of a task in order to tell, when the plan is applied, how it has changed. */
const noteOf = (task) => ({
  id: task.id,
  version: task.version,
  visit: digestOfVisit(task),
  roundIds: [task.roundId, task.draftRoundId],
  added: standingOf(task),
});

function whyLeftOut(task, { visit, roundIds, added }, nowMs) {
  const skip = whySkipped(task, { added, nowMs });
  if (skip && skip !== 'overdue') return SKIPS[skip];
  if ([task.roundId, task.draftRoundId].some((id) => id && !roundIds.includes(id))) return CHANGES.planned;
  return digestOfVisit(task) === visit ? null : CHANGES.edited;
}

/** `hasRoads(place)` says whether the map reaches a place. */
export async function createPlan(trx, actor, { taskIds, drivers: asked, balance, spare, seconds, hasRoads }) {
  assertRole(actor, DISPATCHERS);
  const { orgId } = actor;
  const tasks = await readTasks(trx, orgId, taskIds);
  if (tasks.length < taskIds.length) throw fieldRefusal('taskIds', 'Choose among your tasks.');
  const completed = tasks.find((task) => task.status === 'completed');
  if (completed) throw fieldRefusal('taskIds', `“${completed.title}” is already completed.`);
  if (tasks.some((task) => task.erasedAt)) throw fieldRefusal('taskIds', 'An erased task cannot be planned.');

  const org = toOrg(await orgRow(trx, orgId));
  const depot = org.depot ? { lat: org.depot.lat, lng: org.depot.lng } : null;
  const drivers = await activeDrivers(trx, orgId);
  const shifts = asked.map(({ driverId, startAt, freeAt, endAt, capacity, start, end }, index) => {
    const driver = drivers.find(({ id }) => id === driverId);
    if (!driver) throw fieldRefusal(`drivers.${index}.driverId`, 'Choose one of your active drivers.');
    return {
      driverId,
      startAt: freeAt > startAt ? freeAt : startAt,
      endAt,
      capacity: capacity ?? driver.vanCapacity,
      start: start ?? depot,
      end: end ?? depot,
    };
  });
  await rememberShifts(trx, org, drivers, asked);

  const basis = tasks.every(hasRoads) ? 'roads' : 'straight';
  const input = { tasks: tasks.map(noteOf), shifts, balance, spare, seconds, basis };
  const id = await addJob(trx, { kind: PLAN_JOB, orgId, input });
  await trx.insertInto('plans').values({ id, orgId }).execute();
  return planView(trx, { id, state: 'working', input });
}

export async function stopPlan(trx, actor, { id }) {
  assertRole(actor, DISPATCHERS);
  const plan = await findPlan(trx, actor, id);
  await trx.updateTable('plans').set({ stopped: 1 }).where('id', '=', id).execute();
  return planView(trx, plan);
}

/** Gives the drives that the plan measured as it measured them, whichever server applies it. */
function withPlannedLegs(rounds, tasks, legsOf) {
  const withPins = (round) => ({
    ...round,
    stops: round.stops.map(({ taskId, leg }) => ({ ...tasks.get(taskId), leg })),
  });
  const known = new Map(rounds.flatMap((round) => [...legsByDrive(withPins(round))]));
  return (drives) => {
    const others = drives.filter((drive) => !known.has(driveKey(drive)));
    legsOf(others).forEach((leg, at) => known.set(driveKey(others[at]), leg));
    return drives.map((drive) => known.get(driveKey(drive)));
  };
}

async function makeDrafts(trx, actor, { input, result }, legsOf) {
  const notes = new Map(input.tasks.map((note) => [note.id, note]));
  const active = new Set((await activeDrivers(trx, actor.orgId)).map(({ id }) => id));
  const driverOf = new Map(
    result.rounds.flatMap(({ driverId, stops }) => stops.map(({ taskId }) => [taskId, driverId])),
  );
  const [kept, skipped, edited] = [new Map(), [], []];
  // In order of id, so that two plans for the same tasks wait for each other and cannot deadlock.
  for (const taskId of [...driverOf.keys()].sort()) {
    const [task, note] = [await lockTask(trx, taskId), notes.get(taskId)];
    const why = active.has(driverOf.get(taskId)) ? whyLeftOut(task, note, trx.now()) : CHANGES.driverGone;
    if (why) skipped.push({ taskId, ...why });
    else kept.set(taskId, task);
    if (!why && task.version !== note.version) edited.push(taskId);
  }

  const drafts = result.rounds
    .map(({ driverId, startAt, start, end, stops }) => {
      const taskIds = stops.map((stop) => stop.taskId).filter((id) => kept.has(id));
      return { driverId, startAt, start, end, taskIds };
    })
    .filter(({ taskIds }) => taskIds.length > 0);
  const made = await arrangeRounds(trx, actor, {
    rounds: drafts,
    legsOf: withPlannedLegs(result.rounds, kept, legsOf),
  });
  const roundIds = made.rounds.slice(0, drafts.length).map((round) => round.id);
  return { roundIds, skipped: [...skipped, ...made.skipped], edited };
}

async function readRounds(trx, ids) {
  const rounds = [];
  for (const id of ids) rounds.push(await readRound(trx, id));
  return rounds.filter(Boolean);
}

/** A draft that someone has rearranged since is theirs to send. */
async function sendDrafts(trx, actor, applied, legsOf) {
  const rounds = (await readRounds(trx, applied.roundIds))
    .filter(({ state, version }) => state === 'draft' && version === 1)
    .map(({ id, version }) => ({ id, version, send: true }));
  const { skipped } = await arrangeRounds(trx, actor, { rounds, legsOf });
  return { ...applied, skipped: [...applied.skipped, ...skipped] };
}

/** A second time it makes nothing, and gives the same rounds as they now stand. */
export async function applyPlan(trx, actor, { id, send, legsOf }) {
  assertRole(actor, DISPATCHERS);
  const plan = await lockPlan(trx, actor, id);
  if (plan.state !== 'ready')
    throw new Refusal('invalid_transition', 'Only a plan that is ready can be applied.');
  const drafted = plan.applied ?? (await makeDrafts(trx, actor, plan, legsOf));
  const applied = send ? await sendDrafts(trx, actor, drafted, legsOf) : drafted;
  await trx
    .updateTable('plans')
    .set({ applied: JSON.stringify(applied) })
    .where('id', '=', id)
    .execute();
  const { roundIds, ...reports } = applied;
  return { rounds: (await readRounds(trx, roundIds)).map((round) => roundView(actor, round)), ...reports };
}

/** Takes a suggestion: the task goes to the driver, and in their round before `beforeTaskId`, or last. */
export async function placeTask(trx, actor, input) {
  assertRole(actor, DISPATCHERS);
  const { id: taskId, version, driverId, roundId, roundVersion, beforeTaskId, note, legsOf } = input;
  if (!roundId) return reassignTask(trx, actor, { taskId, version, assigneeId: driverId, note });

  changeable(actor, await lockTask(trx, taskId), { version });
  const round = await readLockedRound(trx, roundId);
  if (round?.orgId !== actor.orgId || round.state !== 'sent')
    throw fieldRefusal('roundId', 'Choose one of your sent rounds.');
  if (round.version === roundVersion && round.driverId !== driverId)
    throw fieldRefusal('driverId', 'Choose the round’s driver.');
  // Progress raises no version, so that stop may have been started or finished by now.
  const at = round.stops.findLastIndex((stop) => stop.taskId === beforeTaskId);
  const isAhead = (stop, index) =>
    isOpenStop(stop) && (at < 0 || index < at || (index === at && stop.startedAt));
  const taskIds = withStopsAt(round, [taskId], round.stops.filter(isAhead).length);
  const change = { id: roundId, version: roundVersion, taskIds, again: [taskId] };
  const { skipped } = await arrangeRounds(trx, actor, { rounds: [change], note, legsOf });
  if (skipped.length > 0) throw new Refusal(skipped[0].code, skipped[0].message);
  return taskView(actor, await lockTask(trx, taskId));
}

/** A plan lasts as long as its job. */
export const forgetOldPlans = (trx) =>
  trx
    .deleteFrom('plans')
    .where('id', 'not in', trx.selectFrom('jobs').select('id').where('kind', '=', PLAN_JOB))
    .execute();
