const toMs = (minutes) => Math.round(minutes * 60_000);

/** A task as `walkStops` takes it. */
export const visitTo = (task, driveMinutes) => ({
  driveMinutes,
  opensAt: Date.parse(task.windowStart),
  doorMinutes: task.serviceMinutes,
});

/**
 * Drives to each `{driveMinutes, opensAt?, doorMinutes?}` in turn, waits until it opens and spends the time at its
 * door. Gives `{arriveAt, beginAt, leaveAt}` for each. Times are epoch ms.
 */
export function walkStops(startMs, visits) {
  let leaveAt = startMs;
  return visits.map(({ driveMinutes, opensAt = -Infinity, doorMinutes = 0 }) => {
    const arriveAt = leaveAt + toMs(driveMinutes);
    const beginAt = Math.max(arriveAt, opensAt);
    leaveAt = beginAt + toMs(doorMinutes);
    return { arriveAt, beginAt, leaveAt };
  });
}
