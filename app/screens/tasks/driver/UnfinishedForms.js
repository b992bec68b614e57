import { useState } from 'react';
import { allows } from '../../../../domain/tasks/transitions';
import Notice from '../../../components/ui/Notice';
import AdditionDialog from '../../../components/proofs/AdditionDialog';
import { useUnfinishedForms } from '../../../services/formDraft.service';
import { useDriverTasks } from '../../../services/tasks.service';
import FailDialog from '../detail/FailDialog';

/** Leads back to the Fail forms and additions that a restart or a change to the task interrupted. */
export default function UnfinishedForms() {
  const forms = useUnfinishedForms();
  const tasks = useDriverTasks().data ?? [];
  const [resumed, setResumed] = useState(null);
  const close = () => setResumed(null);
  const failable = ({ taskId, attempt }) =>
    tasks.find((task) => task.id === taskId && task.attempt === attempt && allows(task, 'fail'));
  const titleOf = (subject) => {
    if (subject.podId) return 'Not added to the proof yet';
    return failable(subject) ? 'Not marked failed yet' : 'Failure report not sent yet';
  };

  function resumedForm() {
    if (resumed.podId) return <AdditionDialog subject={resumed} onClose={close} />;
    const live = failable(resumed);
    const remembered = { id: resumed.taskId, title: resumed.taskTitle, attempt: resumed.attempt, version: 0 };
    return <FailDialog task={live ?? remembered} late={!live} onClose={close} />;
  }

  return (
    <>
      {forms.map(({ id, subject }) => (
        <Notice
          key={id}
          tone="warning"
          icon="camera-outline"
          title={titleOf(subject)}
          message={subject.taskTitle}
          action={{ title: 'Finish', onPress: () => setResumed(subject) }}
        />
      ))}
      {resumed && resumedForm()}
    </>
  );
}
