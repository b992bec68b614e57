import Field from './Field';

export default function TimeZoneField(field) {
  return (
    <Field
      label="Time zone"
      icon="globe-outline"
      hint="Such as Europe/Dublin. Receipts use it; screens use each device’s own."
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
