import { FLAG_LABELS } from '../../../../domain/proofs/flags';
import { isFailure, RESULT_LABELS } from '../../../../domain/proofs/outcomes';
import { FAIL_REASONS } from '../../../../domain/tasks/reasons';
import { countWords, momentWords } from '../../../components/ui/words';

/** What is out of the ordinary about an outcome, as `{tone, icon, text}`, the gravest first. */
export function marksOf(outcome) {
  const { state, reason, flags, photoAskedAt, lastAddedAt } = outcome;
  return [
    isFailure(outcome) && {
      tone: 'danger',
      icon: 'alert-circle-outline',
      text: `Failed: ${FAIL_REASONS[reason]}`,
    },
    state === 'review' && { tone: 'warning', icon: 'hourglass-outline', text: RESULT_LABELS.review },
    state === 'set_aside' && { icon: 'archive-outline', text: RESULT_LABELS.set_aside },
    photoAskedAt && { tone: 'info', icon: 'camera-outline', text: 'Photo asked for' },
    lastAddedAt && { tone: 'info', icon: 'add-circle-outline', text: `Added ${momentWords(lastAddedAt)}` },
    ...flags.map((flag) => ({ tone: 'warning', icon: 'flag-outline', text: FLAG_LABELS[flag] })),
  ].filter(Boolean);
}

/** "148 proofs, 2 failed · 37 to check". With `more`, these are only the latest of them. */
export function tallyOf(outcomes, more) {
  if (more) return `The latest ${outcomes.length}. More load as you scroll.`;
  const failed = outcomes.filter(isFailure).length;
  const unchecked = outcomes.filter(({ checkedAt }) => !checkedAt).length;
  const kinds = [
    failed < outcomes.length && countWords(outcomes.length - failed, 'proof'),
    failed > 0 && `${failed} failed`,
  ];
  return `${kinds.filter(Boolean).join(', ')} · ${unchecked ? `${unchecked} to check` : 'all checked'}`;
}
