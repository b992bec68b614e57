import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import Card from '../../../components/ui/Card';
import LabelledValue from '../../../components/ui/LabelledValue';
import LastContact from './LastContact';

const WORDS = {
  deactivation: (name) => ({
    title: `Deactivate ${name}?`,
    message: 'They are signed out at once, and their open tasks return to Needs action.',
    confirmTitle: 'Deactivate now',
    remedy: 'reactivate them',
  }),
  role: (name) => ({
    title: `Change ${name}’s role?`,
    message: 'They stop being a driver at once, and their open tasks return to Needs action.',
    confirmTitle: 'Change role',
    remedy: 'make them a driver again',
  }),
};

/** Asks before a change that takes someone's work from them. `cause` is `deactivation` or `role`. */
export default function StopWorkDialog({ user, cause, onConfirm, onClose }) {
  const { remedy, ...words } = WORDS[cause](user.displayName);
  return (
    <ConfirmDialog icon="person-remove-outline" {...words} onConfirm={onConfirm} onClose={onClose}>
      <Card panel>
        <LastContact user={user} />
        <LabelledValue
          icon="cloud-offline-outline"
          label="Unsent work"
          value={`Any proof taken since then stays on their phone, and arrives only if you ${remedy}.`}
        />
      </Card>
    </ConfirmDialog>
  );
}
