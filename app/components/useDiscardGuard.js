import { useState } from 'react';
import DiscardDialog from './DiscardDialog';

/** A sheet's or dialog's `close`, which asks first while it holds `unsaved` input. Draw `question` inside it. */
export default function useDiscardGuard(unsaved, onClose) {
  const [asking, setAsking] = useState(false);
  return {
    close: unsaved ? () => setAsking(true) : onClose,
    question: <DiscardDialog visible={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />,
  };
}
