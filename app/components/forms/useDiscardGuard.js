import { useState } from 'react';
import DiscardDialog from '../overlays/DiscardDialog';

/** A sheet's or dialog's `close`, which asks first while it holds `unsaved` input. Draw `discardDialog` inside it. */
export default function useDiscardGuard(unsaved, onClose) {
  const [asking, setAsking] = useState(false);
  return {
    close: unsaved ? () => setAsking(true) : onClose,
    discardDialog: <DiscardDialog visible={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />,
  };
}
