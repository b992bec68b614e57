import { useActionControls, usePendingActions } from '../../services/queue.service';
import { taskActions } from '../../sync/taskActions';
import Notice from '../Notice';

/** What the server refused of a driver's work, on one task or on all, until the driver dismisses it. */
export default function RefusedActions({ taskId }) {
  const { labelOf, dismiss } = useActionControls();
  return usePendingActions()
    .filter(
      ({ kind, payload, refusal }) =>
        refusal && kind in taskActions && (!taskId || payload.taskId === taskId),
    )
    .map((action) => (
      <Notice
        key={action.id}
        tone="danger"
        title={`Not saved: ${labelOf(action)}`}
        message={
          action.refusal.code === 'not_found'
            ? 'This is no longer part of your work.'
            : action.refusal.message
        }
        onDismiss={() => dismiss(action.id)}
      />
    ));
}
