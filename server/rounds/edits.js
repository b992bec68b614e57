// A write works on copies of the rounds that it touches. However many of its stops change, a round is then planned,
// stored and announced once, and its version rises by one.
import { isDeepStrictEqual } from 'node:util';
import { straightLeg } from '../../domain/places/legs.js';
import { driveKey, drivesOf, legsByDrive, planRound } from '../../domain/rounds/plan.js';
import { layoutOf } from '../../domain/rounds/stops.js';
import { addJob } from '../jobs/commands.js';
import { deleteRound, readLockedRound, writeRound } from './rows.js';

export const MEASURE_JOB = 'measure-round';

const editsByWrite = new WeakMap();

/** The legs that these rounds had, by `driveKey`, and with `legsOf` every other one that they need. */
function knownLegs(changes, legsOf) {
  const known = new Map(changes.flatMap(({ before }) => (before ? [...legsByDrive(before)] : [])));
  const drives = changes
    .flatMap(({ after }) => (after ? drivesOf(after) : []))
    .filter((drive) => drive && known.get(driveKey(drive))?.basis !== 'roads');
  legsOf?.(drives).forEach((leg, at) => known.set(driveKey(drives[at]), leg));
  return known;
}

function announceChange(trx, before, round) {
  const { driverId, state, version } = before ?? {};
  trx.publish('round.changed', { round, before: before && { driverId, state, version } });
}

async function store(trx, { before, after: { byItsDriver, ...after } }, legs, isMeasured) {
  const isGuess = (drive) => drive && !legs.has(driveKey(drive));
  const isRearranged = !before || layoutOf(before) !== layoutOf(after);
  const version = after.version + Number(isRearranged);
  const round = {
    ...planRound(after, (drive) => legs.get(driveKey(drive)) ?? straightLeg(drive.from, drive.to)),
    version,
    officeVersion: isRearranged && !byItsDriver ? version : after.officeVersion,
    revision: after.revision + 1,
    unmeasured: !isMeasured && Boolean(before?.unmeasured || drivesOf(after).some(isGuess)),
  };
  await writeRound(trx, before, round);
  if (round.unmeasured && !before?.unmeasured)
    await addJob(trx, { kind: MEASURE_JOB, orgId: round.orgId, input: { id: round.id } });
  announceChange(trx, before, round);
  return round;
}

async function remove(trx, { before }) {
  await deleteRound(trx, before.id);
  announceChange(trx, before, { ...before, stops: [], revision: before.revision + 1, removed: true });
  return null;
}

function createEdits(trx) {
  const copies = new Map();
  return {
    /** The copy of a round of any organisation, to be changed in place; or nothing. It is locked until the commit. */
    async open(id) {
      if (!copies.has(id)) {
        const before = await readLockedRound(trx, id);
        copies.set(id, { before, after: before && { ...before } });
      }
      return copies.get(id).after;
    },
    add: (round) => copies.set(round.id, { before: null, after: round }),
    discard: (id) => (copies.get(id).after = null),

    /** Stores what has changed, and gives each `{before, after}`. Without `legsOf`, a job measures the new legs. */
    async save(legsOf) {
      const changes = [...copies.values()].filter(({ before, after }) => !isDeepStrictEqual(before, after));
      copies.clear();
      const legs = knownLegs(changes, legsOf);
      for (const change of changes)
        change.after = await (change.after ? store(trx, change, legs, Boolean(legsOf)) : remove(trx, change));
      return changes;
    },
  };
}

/** Runs `work(edits)` and saves the rounds that it changed. Within another call, it joins that one's edits. */
export async function editRounds(trx, work) {
  if (editsByWrite.has(trx)) return work(editsByWrite.get(trx));
  const edits = createEdits(trx);
  editsByWrite.set(trx, edits);
  try {
    const result = await work(edits);
    await edits.save();
    return result;
  } finally {
    editsByWrite.delete(trx);
  }
}
