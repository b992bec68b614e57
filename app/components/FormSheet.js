import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import Button from './Button';
import Dialog from './Dialog';
import { submitting } from './FormField';
import Notice from './Notice';
import Sheet from './Sheet';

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
  const [asking, setAsking] = useState(false);
  const unsaved = isDirty && !result;
  const footer = result ? (
    <Button variant="secondary" title="Done" onPress={onClose} />
  ) : (
    <>
      <Notice tone="danger" message={errors.root?.message} />
      <Button title={submitTitle} loading={isSubmitting} onPress={submitting(form, onSubmit)} />
    </>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      holdsInput={isDirty}
      onClose={unsaved ? () => setAsking(true) : onClose}
    >
      {result || children}
      <Dialog
        visible={asking}
        tone="danger"
        icon="trash-outline"
        title="Discard your changes?"
        confirm={{ title: 'Discard', onPress: onClose }}
        cancelTitle="Keep editing"
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}
