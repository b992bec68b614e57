import { useState } from 'react';
import { isFinished } from '../../../../domain/tasks/statuses';
import { allows } from '../../../../domain/tasks/transitions';
import Button from '../../../components/ui/Button';
import Dialog from '../../../components/overlays/Dialog';
import AcceptButton from '../../../components/tasks/AcceptButton';
import { showToast } from '../../../stores/toasts';
import useRoom from '../../../components/ui/useRoom';
import { goTo } from '../../../services/navigation.service';
import { useTaskActions } from '../../../services/taskActions.service';
import BottomBar, { mainButton, otherButton } from './BottomBar';
import FailDialog from './FailDialog';
import RejectDialog from './RejectDialog';

/** The driver's next step, and the way out of it. */
export default function DriverActions({ task }) {
  const actions = useTaskActions(task);
  const [dialog, setDialog] = useState(null);
  const { large } = useRoom();
  const close = () => setDialog(null);

  function startRefused(error) {
    if (error.code === 'vehicle_required') setDialog('vehicle');
    else showToast(error.message, { tone: 'danger' });
  }

  function pickVehicle() {
    close();
    goTo('Settings', { returnToTask: task.id });
  }

  return (
    <BottomBar>
      {allows(task, 'reject') && (
        <Button
          variant="dangerOutline"
          title="Reject"
          style={otherButton}
          onPress={() => setDialog('reject')}
        />
      )}
      {allows(task, 'fail') && (
        <Button
          variant="dangerOutline"
          title="Mark failed"
          style={otherButton}
          onPress={() => setDialog('fail')}
        />
      )}
      {allows(task, 'accept') && <AcceptButton task={task} style={mainButton} />}
      {allows(task, 'start') && (
        <Button
          title="Start"
          icon="play"
          style={mainButton}
          onPress={() => actions.start().catch(startRefused)}
        />
      )}
      {allows(task, 'complete') && (
        <Button
          title="Complete"
          icon={!large && 'camera'}
          style={mainButton}
          onPress={() => goTo('ProofCapture', { taskId: task.id })}
        />
      )}
      {isFinished(task) && (
        <Button title="Back to my tasks" style={mainButton} onPress={() => goTo('MyTasks')} />
      )}

      {dialog === 'reject' && <RejectDialog task={task} onClose={close} />}
      {dialog === 'fail' && <FailDialog task={task} onClose={close} />}
      <Dialog
        visible={dialog === 'vehicle'}
        icon="car-outline"
        title="Pick a vehicle first"
        message="You cannot start a task without a vehicle. Pick yours in Settings; it is remembered for your next tasks."
        confirm={{ title: 'Open Settings', onPress: pickVehicle }}
        onClose={close}
      />
    </BottomBar>
  );
}
