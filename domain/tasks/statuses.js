export const STATUS_LABELS = {
  draft: 'Draft',
  assigned: 'Assigned',
  offered: 'Offered',
  accepted: 'Accepted',
  in_progress: 'In progress',
  completed: 'Completed',
  rejected: 'Rejected',
  failed: 'Failed',
  expired: 'Expired',
};

export const STATUSES = Object.keys(STATUS_LABELS);
export const PRIORITIES = ['low', 'normal', 'high'];

/** Out with a driver or a group. */
export const OPEN_STATUSES = ['assigned', 'offered', 'accepted', 'in_progress'];
/** A driver is under way: the statuses in which positions are recorded. */
export const ACTIVE_STATUSES = ['accepted', 'in_progress'];
/** The attempt is over and stands in History. */
export const FINISHED_STATUSES = ['completed', 'rejected', 'failed', 'expired'];

export const isOpen = (task) => OPEN_STATUSES.includes(task.status);
export const isActive = (task) => ACTIVE_STATUSES.includes(task.status);
export const isFinished = (task) => FINISHED_STATUSES.includes(task.status);
