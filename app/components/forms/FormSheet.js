import { useFormState } from 'react-hook-form';
import Button from '../ui/Button';
import { submitting } from './FormField';
import Notice from '../ui/Notice';
import Sheet from '../overlays/Sheet';
import useDiscardGuard from './useDiscardGuard';

/** A react-hook-form form in a sheet. It asks before dropping what was typed. A `result` replaces the form. */
export default function FormSheet({
  form,
  title,
  submitTitle = 'Save',
  onSubmit,
  onClose,
  result,
  children,
}) {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const { close, discardDialog } = useDiscardGuard(isDirty && !result, onClose);
  const footer = result ? (
    <Button variant="secondary" title="Done" onPress={onClose} />
  ) : (
    <>
      <Notice tone="danger" message={errors.root?.message} />
      <Button title={submitTitle} loading={isSubmitting} onPress={submitting(form, onSubmit)} />
    </>
  );
  return (
    <Sheet key={Boolean(result)} title={title} footer={footer} holdsInput={isDirty} onClose={close}>
      {result || children}
      {discardDialog}
    </Sheet>
  );
}
