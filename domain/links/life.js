import { isOpen } from '../tasks/statuses.js';

export const LINK_DAYS = 7;
const LINK_MS = LINK_DAYS * 24 * 3_600_000;

function taskEndMs(task) {
  if (isOpen(task)) return Infinity;
  const endedAt = task.finishedAt ?? task.withdrawnAt;
  // A draft never expires, so one that was forgotten would keep its link for good.
  return endedAt ? Date.parse(endedAt) : Math.max(Date.parse(task.windowEnd), Date.parse(task.updatedAt));
}

export const isTooOldForLink = (task, nowMs) => nowMs > taskEndMs(task) + LINK_MS;
