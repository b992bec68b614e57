import { useController } from 'react-hook-form';
import FormSelect from '../../../components/answers/FormSelect';
import Checkbox from '../../../components/forms/Checkbox';
import FormField from '../../../components/forms/FormField';
import { useForms, useOrg } from '../../../services/directory.service';

const wordingOf = ({ name, fields }) =>
  JSON.stringify([name, fields.map((field) => Object.entries(field).sort())]);

/** Until a new task's form is chosen, `formId` is left out, and the server gives it the default. */
export default function FormChoice({ control, task }) {
  const { field, fieldState } = useController({ control, name: 'formId' });
  const defaultFormId = useOrg().data?.defaultFormId;
  const { value: formId = defaultFormId, onChange } = field;
  const latest = useForms().data?.find(({ id, active }) => active && id === formId && id === task?.formId);
  return (
    <>
      <FormSelect
        label="Form"
        value={formId}
        kept={task?.formId}
        error={fieldState.error?.message}
        onChange={onChange}
      />
      {latest && wordingOf(latest) !== wordingOf(task.form) && (
        <FormField
          control={control}
          name="latestForm"
          as={Checkbox}
          label="Use the form as it is now"
          hint="It was edited after this task took it."
        />
      )}
    </>
  );
}
