import { useState } from 'react';
import { withdrawSchema } from '../../../../domain/tasks/schemas';
import { isOpen } from '../../../../domain/tasks/statuses';
import { allows } from '../../../../domain/tasks/transitions';
import Button from '../../../components/ui/Button';
import Dialog from '../../../components/overlays/Dialog';
import Field from '../../../components/forms/Field';
import Notice from '../../../components/ui/Notice';
import { dispatcherSentence } from '../../../components/tasks/conflict';
import { showToast } from '../../../stores/toasts';
import useDiscardGuard from '../../../components/forms/useDiscardGuard';
import { useWithdrawTask } from '../../../services/dispatch.service';
import ReassignSheet from './ReassignSheet';
import BottomBar, { mainButton, otherButton } from './BottomBar';

function WithdrawDialog({ task, onClose }) {
  const withdraw = useWithdrawTask();
  const [note, setNote] = useState('');
  const { data, error } = withdrawSchema.safeParse({ version: task.version, note });
  const { close, discardDialog } = useDiscardGuard(note.trim() !== '', onClose);

  function onSuccess() {
    showToast(`“${task.title}” is withdrawn.`, { tone: 'success' });
    onClose();
  }

  const effect = isOpen(task)
    ? 'Drivers lose it, and it leaves the board as a draft.'
    : 'It leaves the board.';
  return (
    <Dialog
      holdsInput={note !== ''}
      tone="danger"
      icon="archive-outline"
      title="Withdraw this task?"
      message={`${effect} You can find it again by filtering on its status.`}
      confirm={{
        title: 'Withdraw task',
        disabled: !data,
        loading: withdraw.isPending,
        onPress: () => withdraw.mutate({ id: task.id, ...data }, { onSuccess }),
      }}
      onClose={close}
    >
      <Field label="Note (optional)" value={note} onChange={setNote} error={error?.issues[0].message} />
      <Notice tone="danger" message={dispatcherSentence(withdraw.error)} />
      {discardDialog}
    </Dialog>
  );
}

export default function DispatcherActions({ task }) {
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  if (!allows(task, 'sendOut')) return null;
  return (
    <BottomBar>
      {!task.withdrawnAt && (
        <Button
          variant="dangerOutline"
          title="Withdraw"
          style={otherButton}
          onPress={() => setDialog('withdraw')}
        />
      )}
      <Button
        title={task.status === 'draft' ? 'Send out' : 'Reassign'}
        style={mainButton}
        onPress={() => setDialog('reassign')}
      />
      <ReassignSheet task={task} visible={dialog === 'reassign'} onClose={close} />
      {dialog === 'withdraw' && <WithdrawDialog task={task} onClose={close} />}
    </BottomBar>
  );
}
