export const UNPLANNED_STATUSES = ['draft', 'rejected'];

/** Whether a task waits to be planned. */
export const isUnplanned = (task) =>
  UNPLANNED_STATUSES.includes(task.status) && !task.withdrawnAt && !task.erasedAt && !task.draftRoundId;
