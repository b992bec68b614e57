import Field from './Field';

export default function EmailField(field) {
  return (
    <Field
      label="E-mail"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
