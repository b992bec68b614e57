import { isSameForm, unanswered } from '../../../domain/forms/answers';
import Notice from '../../components/ui/Notice';
import { canMoveTo } from '../../sync/forms/draftAnswers';

/** Offers the form that the live `task` has now, in place of the one that the driver has begun. */
export default function FormChange({ draft, task, onSwitch }) {
  if (!task || !draft.form || isSameForm(draft.form, task.form)) return null;
  const { form = null } = task;
  const allAnswered = draft.form.fields.map(({ id }) => ({ fieldId: id, value: true }));
  const review =
    unanswered(form, allAnswered).length > 0 ? ', and the dispatcher will review your proof' : '';
  const movable = canMoveTo(draft, form);
  return (
    <Notice
      tone="warning"
      title={form ? 'The office changed the form' : 'The office removed the form'}
      message={`You can finish the one that you began${review}.${movable ? ' Your answers are kept either way.' : ''}`}
      action={
        movable && { title: form ? 'Use the new form' : 'Go on without it', onPress: () => onSwitch(form) }
      }
    />
  );
}
