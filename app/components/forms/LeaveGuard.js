import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import DiscardDialog from '../overlays/DiscardDialog';
import useUnloadWarning from './useUnloadWarning';

/** Asks before the screen is left while it holds `unsaved` text. */
export default function LeaveGuard({ unsaved }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(unsaved);

  function discard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  return <DiscardDialog visible={Boolean(leaving)} onDiscard={discard} onKeep={() => setLeaving(null)} />;
}
