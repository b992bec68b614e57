// Every change that is asked of a round. A command is `(trx, principal, input)`; `input.legsOf` comes from `withLegs`.
import { canReadRound } from '../../domain/accounts/access.js';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { layoutOf, openTaskIds } from '../../domain/rounds/stops.js';
import { undoOf } from '../../domain/rounds/undo.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { lockActiveDriver } from '../accounts/users.js';
import { toIso } from '../clock.js';
import { newId } from '../db/ids.js';
import { assertRole, DISPATCHERS, DRIVERS } from '../http/access.js';
import { found } from '../http/errors.js';
import { acceptTask, lockTask, reassignTask, releaseTask } from '../tasks/commands.js';
import { newsOfRound, tellDrivers } from '../tasks/news.js';
import { readTask } from '../tasks/rows.js';
import { editRounds } from './edits.js';
import { readLockedRound, readRound } from './rows.js';
import { setStops } from './stops.js';
import { roundView } from './views.js';

const readable = (principal, round) => found(round && canReadRound(principal, round) && round);

const stale = (principal, round) =>
  new Refusal('stale_version', 'This round has just been changed. Look at it and try again.', {
    round: roundView(principal, round),
  });

async function openRound({ actor, edits }, { id, version }) {
  const round = readable(actor, await edits.open(id));
  if (version !== undefined && version !== round.version) throw stale(actor, round);
  return round;
}

async function addDraft({ trx, actor: { orgId }, edits }) {
  const { depot } = toOrg(await orgRow(trx, orgId));
  const base = depot && { lat: depot.lat, lng: depot.lng };
  const draft = { id: newId(), orgId, state: 'draft', version: 0, revision: 0, sentAt: null };
  edits.add({ ...draft, start: base, end: base, stops: [] });
  return edits.open(draft.id);
}

async function discardOne(work, round) {
  if (round.state === 'sent' && round.stops.length > 0)
    throw new Refusal('invalid_transition', 'A sent round can be deleted only while it has no stops.');
  await setStops(work, round, { taskIds: [] });
  work.edits.discard(round.id);
}

async function changeOne(work, round, { send, ...change }) {
  const { trx, actor } = work;
  if (send && round.state === 'sent') throw new Refusal('invalid_transition', 'This round is already sent.');
  if (send) Object.assign(round, { state: 'sent', sentAt: toIso(trx.now()) });
  for (const field of ['driverId', 'startAt', 'start', 'end'])
    if (change[field] !== undefined) round[field] = change[field];
  if (send || change.driverId) await lockActiveDriver(trx, actor.orgId, round.driverId, 'driverId');
  await setStops(work, round, change);
}

/** Sends a task that has just left a sent round on to a driver or a group, or else back to the dispatchers. */
async function sendBack({ trx, actor, news }, wereStops, { taskId, ...recipient }) {
  if (!wereStops.has(taskId))
    throw fieldRefusal('returns', 'Return only stops of the rounds that you change.');
  const task = await lockTask(trx, taskId);
  if (!isOpen(task) || task.roundId) return;
  if (recipient.assigneeId || recipient.groupId)
    await reassignTask(trx, actor, { taskId, ...recipient }, news);
  else await releaseTask(trx, actor, { taskId, note: 'Taken out of its round.' }, news);
}

function newsOfChange({ before, after }) {
  if (after?.state !== 'sent' || layoutOf(before) === layoutOf(after)) return [];
  const isNew = before.state === 'draft' || before.driverId !== after.driverId;
  return isNew ? newsOfRound('round_sent', after) : newsOfRound('round_changed', after, before);
}

/**
 * Makes, changes and discards several rounds as one change, which tells each driver once. A task that joins one round
 * leaves another, named or not. Gives the rounds named and then the others that changed, and the input that undoes it.
 */
export const arrangeRounds = (
  trx,
  actor,
  { rounds: asked, returns = [], keepDrafts, note, legsOf },
  gathered,
) =>
  editRounds(trx, async (edits) => {
    assertRole(actor, DISPATCHERS);
    const work = { trx, actor, edits, keepDrafts, note, news: [], skipped: [], sentOut: [] };
    const named = [];
    for (const change of asked)
      named.push({ change, round: await (change.id ? openRound(work, change) : addDraft(work)) });

    const apply = ({ round, change }) =>
      (change.id && change.discard ? discardOne : changeOne)(work, round, change);
    const [sent, drafts] = ['sent', 'draft'].map((state) =>
      named.filter(({ round }) => round.state === state),
    );
    const wereStops = new Set(sent.flatMap(({ round }) => round.stops.map((stop) => stop.taskId)));
    for (const each of sent) await apply(each);
    for (const each of returns) await sendBack(work, wereStops, each);
    // Last, so that a draft notes each task as this change leaves it.
    for (const each of drafts) await apply(each);

    const changes = await edits.save(legsOf);
    const news = [...changes.flatMap(newsOfChange), ...work.news];
    if (gathered) gathered.push(...news);
    else await tellDrivers(trx, actor, news);
    const latest = new Map(named.map(({ round }) => [round.id, round]));
    for (const { before, after } of changes) latest.set((after ?? before).id, after);
    return {
      rounds: [...latest.values()].filter(Boolean).map((round) => roundView(actor, round)),
      discarded: [...latest.keys()].filter((id) => !latest.get(id)),
      skipped: work.skipped,
      undo: undoOf(changes, work.sentOut),
    };
  });

const onOneRound =
  (more) =>
  async (trx, actor, { legsOf, ...change }) => {
    const { rounds, skipped } = await arrangeRounds(trx, actor, { rounds: [{ ...change, ...more }], legsOf });
    return { ...rounds[0], skipped };
  };

export const createRound = onOneRound({ id: undefined });
export const changeRound = onOneRound();
export const sendRound = onOneRound({ send: true });

export async function discardRound(trx, actor, { id }) {
  await arrangeRounds(trx, actor, { rounds: [{ id, discard: true }] });
  return {};
}

/**
 * For one part of a bulk change: gives a driver each sent round of these `tasks` whose open stops are `all` listed at
 * their present versions, so that they keep their order.
 */
export async function handOverRounds(trx, actor, { tasks, all, driverId, note }, news) {
  await lockActiveDriver(trx, actor.orgId, driverId, 'assigneeId');
  const versions = new Map(all.map(({ id, version }) => [id, version]));
  async function isWhole(round) {
    for (const id of openTaskIds(round))
      if (!versions.has(id) || versions.get(id) !== (await lockTask(trx, id)).version) return false;
    return true;
  }

  const roundIds = new Set();
  for (const { id } of tasks) {
    const task = await readTask(trx, id);
    if (task?.orgId === actor.orgId && task.roundId && isOpen(task)) roundIds.add(task.roundId);
  }
  const rounds = [];
  for (const id of roundIds) if (await isWhole(await readLockedRound(trx, id))) rounds.push({ id, driverId });
  await arrangeRounds(trx, actor, { rounds, note }, news);
}

/** The driver's own rejections have not made their copy stale: it holds no less than the round does now. */
export async function acceptRound(trx, driver, { id, version, at }) {
  assertRole(driver, DRIVERS);
  await editRounds(trx, async (edits) => {
    const round = readable(driver, await edits.open(id));
    if (version < round.officeVersion || version > round.version) throw stale(driver, round);
    for (const taskId of openTaskIds(roundView(driver, round))) {
      const { status } = await lockTask(trx, taskId);
      if (status === 'assigned') await acceptTask(trx, driver, { taskId, at });
    }
  });
  return roundView(driver, await readRound(trx, id));
}

/** Puts the roads' figures in place of guessed legs. Like expiry, it has no principal. Gives the stored Round. */
export const measureRound = (trx, { id, legsOf }) =>
  editRounds(trx, async (edits) => {
    const round = await edits.open(id);
    if (!round?.unmeasured) return round;
    round.unmeasured = false;
    return (await edits.save(legsOf))[0].after;
  });
