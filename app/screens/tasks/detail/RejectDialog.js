import { useState } from 'react';
import { rejectSchema } from '../../../../domain/tasks/schemas';
import { REJECT_REASONS } from '../../../../domain/tasks/reasons';
import { useTaskActions } from '../../../services/taskActions.service';
import { BLANK_FORM } from '../../../sync/proofs/formDraft';
import ReasonDialog from './ReasonDialog';

export default function RejectDialog({ task, onClose }) {
  const { reject } = useTaskActions(task);
  const [values, setValues] = useState(BLANK_FORM);
  return (
    <ReasonDialog
      task={task}
      reasons={REJECT_REASONS}
      schema={rejectSchema}
      icon="close-circle-outline"
      title="Reject this task?"
      message="It goes back to the dispatcher with your reason."
      confirmTitle="Reject task"
      outcome="Task rejected"
      values={values}
      onChange={(changes) => setValues((before) => ({ ...before, ...changes }))}
      onSubmit={reject}
      onClose={onClose}
    />
  );
}
