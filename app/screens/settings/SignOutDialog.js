import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import { countWords } from '../../components/words';
import { signOut } from '../../services/auth.service';
import { useActionControls, usePendingActions } from '../../services/queue.service';

const MOST_NAMED = 5;

export default function SignOutDialog({ onClose }) {
  const unsent = usePendingActions();
  const { labelOf } = useActionControls();
  const waiting = unsent.length > 0;
  return (
    <ConfirmDialog
      icon="log-out-outline"
      title="Sign out?"
      message={
        waiting
          ? 'Your unsent work stays on this device. Nobody receives it until you sign in here again.'
          : 'You will need your password to sign in again.'
      }
      confirmTitle={waiting ? 'Sign out anyway' : 'Yes, sign out'}
      onConfirm={signOut}
      onClose={onClose}
    >
      {waiting && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={`${countWords(unsent.length, 'action')} not sent yet`}
          message={unsent.slice(0, MOST_NAMED).map(labelOf).join('\n')}
        />
      )}
    </ConfirmDialog>
  );
}
