import { useNavigation } from '@react-navigation/native';
import { givesPlace } from '../../../domain/imports/fields.js';
import { countWords } from '../../components/ui/words';
import { isCommitted, useImportChange } from '../../services/imports.service';
import { goHome } from '../../services/navigation.service';
import { requestFit, setDay } from '../../stores/board';
import { toastError } from '../../stores/toasts';
import useBoardDay from '../tracking/board/useBoardDay';
import { countLeft, dayWords, tallyWords } from './importWords';

const stepOf = (change, body) => ({ loading: change.isPending, onPress: () => change.mutate(body) });

/** The import's next step as a Button's props, with a `hint` to go beside it and sometimes an `other` step. */
export default function useNextStep(file, { rows, columns, settings }) {
  const { state, waiting, busiestDay: day } = file;
  const navigation = useNavigation();
  const { today } = useBoardDay();
  const commit = useImportChange(file, 'commit', { onError: toastError });
  const undo = useImportChange(file, 'undo', { onError: toastError });

  if (file.problem)
    return { title: 'Try again', ...stepOf({ ready: settings, committed: commit, undone: undo }[state], {}) };
  if (columns.isOpen) {
    const isPlaced = columns.fields.some(givesPlace);
    return {
      title: 'Use these columns',
      hint: !isPlaced && 'One column must hold the address or coordinates',
      disabled: !isPlaced,
      other: columns.isChanged && { title: 'Cancel', onPress: columns.reset },
      ...stepOf(settings, { fields: columns.fields }),
    };
  }

  const onItsDay = (go) => () => {
    if (day) setDay(day === today ? null : day);
    requestFit();
    go();
  };
  const board = { title: 'Show the board', onPress: onItsDay(goHome) };
  const lacksDrivers = file.roundIds?.length === 0 || rows.some((row) => row.committed && !row.driverId);
  const plan = state === 'committed' &&
    day >= today &&
    lacksDrivers && {
      title: `Plan ${dayWords(day)}`,
      onPress: onItsDay(() => navigation.replace('Plan', { day })),
    };
  if (isCommitted(file) && waiting === 0) return plan ? { ...plan, other: board } : board;

  const isAsking = file.questions.length > 0;
  const left = countLeft(file) && `${countWords(countLeft(file), 'row stays', 'rows stay')} to mend later`;
  return {
    title: isAsking
      ? 'Import orders'
      : `Import ${countWords(waiting, isCommitted(file) ? 'more order' : 'order')}`,
    hint: isAsking
      ? 'Answer the question first'
      : [tallyWords(file.expected), left].filter(Boolean).join('; '),
    disabled: isAsking || waiting === 0 || settings.isPending,
    other: plan,
    ...stepOf(commit),
  };
}
