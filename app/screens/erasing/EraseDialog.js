import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import ProgressBar from '../../components/ui/ProgressBar';
import { countWords } from '../../components/ui/words';
import { useErasing } from '../../services/erasing.service';
import { showToast } from '../../stores/toasts';

const MOST_NAMED = 3;

function customersOf(tasks) {
  const names = [...new Set(tasks.map(({ customerName }) => customerName))];
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${countWords(more, 'other')}` : '');
}

/** Asks a last time, and erases these `tasks` of a preview. */
export default function EraseDialog({ tasks, onErased, onClose, children }) {
  const { erase, isErasing, progress } = useErasing();

  async function confirm() {
    const { erased, skipped } = await erase(tasks.map(({ id }) => id));
    const kept = skipped > 0 ? ` ${countWords(skipped, 'task')} had gone out again, and stayed.` : '';
    showToast(`${countWords(erased, 'task')} erased.${kept}`, { tone: kept ? 'warning' : 'success' });
    onClose();
    onErased?.();
  }

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={`Erase ${countWords(tasks.length, 'task')}?`}
      message={`For ${customersOf(tasks)}. This cannot be undone.`}
      confirmTitle="Erase for good"
      {...(isErasing && { cancelTitle: null })}
      onConfirm={confirm}
      onClose={onClose}
    >
      {isErasing ? (
        <ProgressBar label="Erasing. It carries on if you leave." progress={progress} />
      ) : (
        children
      )}
    </ConfirmDialog>
  );
}
