import { useState } from 'react';
import { useTaskActions } from '../../services/taskActions.service';
import Button from '../ui/Button';
import { showToast } from '../../stores/toasts';

/** A group task waits for the server's answer, since another member may have been quicker. */
export default function AcceptButton({ task, ...button }) {
  const { accept } = useTaskActions(task);
  // By id, because a list hands this button to another task when it recycles a row.
  const [waitingFor, setWaitingFor] = useState(null);

  async function press() {
    setWaitingFor(task.id);
    try {
      await accept();
      if (task.status === 'offered') showToast(`“${task.title}” is now in My tasks.`, { tone: 'success' });
    } catch (error) {
      showToast(error.code === 'not_found' ? 'This task is no longer on offer.' : error.message, {
        tone: 'warning',
      });
    }
    setWaitingFor(null);
  }

  return <Button title="Accept" loading={waitingFor === task.id} onPress={press} {...button} />;
}
