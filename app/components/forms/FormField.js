import { useController } from 'react-hook-form';
import Field from './Field';

/**
 * Binds any input of the kit (`as`, a Field by default) to a react-hook-form field.
 * `affects` names the fields whose errors a change to this one may mend.
 */
export default function FormField({ control, name, affects, as: Input = Field, ...rest }) {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name, rules: { deps: affects } });
  // With the ref, a refused submit focuses the first bad text field and so scrolls to it.
  return (
    <Input value={value} onChange={onChange} error={fieldState.error?.message} inputRef={ref} {...rest} />
  );
}

/** Puts an ApiError's sentences beside their fields. What fits no field goes to `formState.errors.root`, until the next edit. */
function showApiError(form, error) {
  const sentences = Object.entries(error.fields ?? {});
  const placed = sentences.filter(([name]) => form.getValues(name) !== undefined);
  placed.forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
  const stray = sentences.find((sentence) => !placed.includes(sentence));
  if (!stray && placed.length > 0) return;
  form.setError('root', { message: stray?.[1] ?? error.message });
  const mending = form.watch(() => {
    mending.unsubscribe();
    form.clearErrors('root');
  });
}

const formsBeingSent = new WeakSet();

/** A submit handler that validates, runs `send(values)` and shows its refusal in the form. One runs at a time. */
export function submitting(form, send) {
  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      showApiError(form, error);
    }
  });
  return async (event) => {
    if (formsBeingSent.has(form.control)) return;
    formsBeingSent.add(form.control);
    await submit(event).finally(() => formsBeingSent.delete(form.control));
  };
}
