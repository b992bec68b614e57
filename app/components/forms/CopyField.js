import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import Button from '../ui/Button';
import Field from './Field';

/** A text to take elsewhere, over the button that copies it. */
export default function CopyField({ value, copyTitle, ...field }) {
  const [copied, setCopied] = useState(false);
  return (
    <>
      <Field value={value} readOnly selectTextOnFocus {...field} />
      <Button
        icon={copied ? 'checkmark' : 'copy-outline'}
        title={copied ? 'Copied' : copyTitle}
        onPress={async () => setCopied(await setStringAsync(value))}
      />
    </>
  );
}
