import { useFormState } from 'react-hook-form';
import Button from '../../../components/ui/Button';
import Notice from '../../../components/ui/Notice';

/** A form's button, under whatever went wrong that belongs to no field. */
export default function Submit({ form, title, onPress }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <Notice tone="danger" message={errors.root?.message} />
      <Button title={title} loading={isSubmitting} onPress={onPress} />
    </>
  );
}
