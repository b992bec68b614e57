import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import Notice from '../../../components/ui/Notice';
import { countWords } from '../../../components/ui/words';
import { signOut } from '../../../services/auth.service';
import { useUnfinishedForms } from '../../../services/formDraft.service';
import { useUnfinishedProofs } from '../../../services/proofsDraft.service';
import { useActionControls, useUnsentActions } from '../../../services/queue.service';
import { useLocation } from '../../../stores/location';

const MOST_NAMED = 4;

const isProof = ({ kind }) => kind === 'proof';

function listed(lines) {
  const more = lines.length - MOST_NAMED;
  return (more > 1 ? [...lines.slice(0, MOST_NAMED), `and ${more} more`] : lines).join('\n');
}

/** One line for each thing that only this device holds. Proofs come first, since the list is cut short. */
function useUnsentWork() {
  const drafts = useUnfinishedProofs();
  const forms = useUnfinishedForms();
  const positions = useLocation((location) => location.waiting);
  const actions = useUnsentActions();
  const { labelOf } = useActionControls();
  return [
    ...drafts.map(({ task }) => `Unfinished proof for “${task.title}”`),
    ...actions.filter(isProof).map(labelOf),
    ...forms.map(({ subject }) => `Unfinished form for “${subject.taskTitle}”`),
    ...actions.filter((action) => !isProof(action)).map(labelOf),
    ...(positions > 0 ? [`Your route (${countWords(positions, 'position')})`] : []),
  ];
}

export default function SignOutDialog({ onClose }) {
  const unsent = useUnsentWork();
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
          title={`${countWords(unsent.length, 'item')} not sent yet`}
          message={listed(unsent)}
        />
      )}
    </ConfirmDialog>
  );
}
