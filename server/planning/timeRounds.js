import { driveKey, drivesOf, planRound } from '../../domain/rounds/plan.js';
import { inLanes } from './roadTimes.js';

/** Each of these `{startAt, start, end, stops}` with the times and totals that it would have as a round. */
export async function timeRounds({ legs }, { owner, signal }, rounds) {
  const measured = new Map();
  const waiting = rounds.flatMap(drivesOf).filter(Boolean).values();
  await inLanes(async () => {
    for (const drive of waiting) {
      signal?.throwIfAborted();
      measured.set(driveKey(drive), (await legs.along(owner, [drive.from, drive.to]))[0]);
    }
  });
  return rounds.map((round) => planRound(round, (drive) => measured.get(driveKey(drive))));
}
