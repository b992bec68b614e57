import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Dialog from '../../../components/Dialog';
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

  return (
    <Dialog
      visible={Boolean(leaving)}
      tone="danger"
      icon="trash-outline"
      title="Discard what you typed?"
      message="It has not been saved."
      confirm={{ title: 'Discard', onPress: discard }}
      cancelTitle="Keep editing"
      onClose={() => setLeaving(null)}
    />
  );
}
