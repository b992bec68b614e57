/** A notification's title by its kind, whether the server sent it or the app found that it had missed it. */
export const NOTICE_TITLES = {
  assigned: 'New task',
  offered: 'New group task',
  reassigned: 'Task reassigned to you',
  edited: 'Task changed',
  proof_review: 'Proof to review',
  record_review: 'Driver’s record to review',
};
