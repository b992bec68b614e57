import { STATUS_LABELS } from '../../../domain/tasks/statuses';

/** A refused write in a dispatcher's words: the API's own sentence for a conflict is meant for drivers. */
export function dispatcherSentence(error) {
  if (error?.code !== 'stale_version') return error?.message;
  const status = error.task ? ` It is now ${STATUS_LABELS[error.task.status].toLowerCase()}.` : '';
  return `Someone changed this task meanwhile.${status} What you entered is still here: check it and try again.`;
}
