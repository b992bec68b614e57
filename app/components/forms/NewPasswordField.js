import Field from './Field';

export default function NewPasswordField(field) {
  return (
    <Field
      label="Password"
      icon="lock-closed-outline"
      hint="8 characters or more."
      secret
      autoComplete="new-password"
      {...field}
    />
  );
}
