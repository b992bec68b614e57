import { useState } from 'react';
import { isFinished } from '../../../../domain/tasks/statuses';
import { allows } from '../../../../domain/tasks/transitions';
import Button from '../../../components/ui/Button';
import AcceptButton from '../../../components/tasks/AcceptButton';
import StartButton from '../../../components/tasks/StartButton';
import useRoom from '../../../components/ui/useRoom';
import { goTo } from '../../../services/navigation.service';
import BottomBar, { mainButton, otherButton } from './BottomBar';
import FailDialog from './FailDialog';
import RejectDialog from './RejectDialog';

/** The driver's next step, and the way out of it. */
export default function DriverActions({ task }) {
  const [dialog, setDialog] = useState(null);
  const { large } = useRoom();
  const close = () => setDialog(null);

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
      {allows(task, 'start') && <StartButton task={task} style={mainButton} />}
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
    </BottomBar>
  );
}
