import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { countWords } from '../../components/ui/words';
import { HAND_OVER, useDownloads } from '../../services/downloads.service';
import { useImportChange } from '../../services/imports.service';
import { goHome } from '../../services/navigation.service';
import { toastError } from '../../stores/toasts';
import { countLeft } from './importWords';
import useSendRounds from './useSendRounds';

/** What else can be done with the import: `actions`, each `{title, icon, onPress}`, and the `dialog` that most ask in. */
export default function useOtherActions(file, seenRevision) {
  const { state, counts } = file;
  const isAnswered = file.questions.length === 0;
  const [asked, setAsked] = useState(null);
  const confirm = useImportChange(file, 'confirm');
  const skip = useImportChange(file, 'skip');
  const undo = useImportChange(file, 'undo');
  const discard = useImportChange(file, 'discard');
  const downloads = useDownloads();
  const download = useMutation({
    mutationFn: () => downloads.small(`/exports/imports/${file.id}`, {}, 'Rows to mend.csv'),
    onError: toastError,
  });

  const possible = [
    useSendRounds(file),
    counts.check > 1 &&
      isAnswered &&
      seenRevision && {
        title: 'Confirm all',
        icon: 'checkmark-done-outline',
        question: {
          tone: 'warning',
          title: `Confirm ${counts.check} rows?`,
          message: 'Each is then taken as it is shown, with its pin where the map has it.',
        },
        run: () => confirm.mutateAsync({ revision: seenRevision }),
      },
    countLeft(file) > 0 &&
      isAnswered && {
        title: `${HAND_OVER.verb} ${countWords(countLeft(file), 'row')} to mend`,
        icon: HAND_OVER.icon,
        run: () => download.mutate(),
      },
    state === 'committed' &&
      file.needsAction && {
        title: 'Skip the rest',
        icon: 'remove-circle-outline',
        question: {
          title: `Skip ${countWords(countLeft(file) + file.waiting, 'row')}?`,
          message: 'No task is made for a skipped row. You can bring one back later.',
        },
        run: () => skip.mutateAsync({ revision: file.revision }),
      },
    state === 'committed' &&
      file.created > 0 && {
        title: 'Undo import',
        icon: 'arrow-undo-outline',
        question: {
          title: `Withdraw ${countWords(file.created, 'task')}?`,
          message:
            'Any that a driver has accepted is kept, and so are changes to tasks that were there before.',
        },
        run: () => undo.mutateAsync(),
      },
    state === 'ready' && {
      title: 'Discard file',
      icon: 'trash-outline',
      question: {
        title: 'Discard this file?',
        message: 'No task has been made from it. What you mended here is lost.',
      },
      run: () => discard.mutateAsync().then(goHome),
    },
  ];

  const close = () => setAsked(null);
  const actions = (state === 'working' ? [] : possible.filter(Boolean)).map(
    ({ title, icon, question, run }) => ({
      title,
      icon,
      onPress: question
        ? () => setAsked({ ...question, icon, confirmTitle: title, onConfirm: () => run().then(close) })
        : run,
    }),
  );
  return { actions, dialog: asked && <ConfirmDialog {...asked} onClose={close} /> };
}
