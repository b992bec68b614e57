import { useState } from 'react';
import Button from '../ui/Button';
import ConfirmDialog from './ConfirmDialog';

/** A button for something destructive, which first asks its `question` in a ConfirmDialog. */
export default function ConfirmedButton({ icon, title, compact, question, ...dialog }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="dangerOutline" {...{ icon, title, compact }} onPress={() => setAsking(true)} />
      {asking && <ConfirmDialog icon={icon} title={question} onClose={() => setAsking(false)} {...dialog} />}
    </>
  );
}
