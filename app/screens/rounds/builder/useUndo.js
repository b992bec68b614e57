import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import useRoundActions from './useRoundActions';

/** An Undo button's props. In a browser Ctrl+Z or ⌘Z does the same, unless text is being typed or a sheet is open. */
export default function useUndo(shownId) {
  const actions = useRoundActions();
  const undo = () => actions.undo(shownId);
  const listening = useIsFocused() && Platform.OS === 'web';
  const onKey = useEffectEvent((event) => {
    const { key, ctrlKey, metaKey, shiftKey, repeat, target } = event;
    if (key !== 'z' || !(ctrlKey || metaKey) || shiftKey || repeat) return;
    if (target.closest('input, textarea, [aria-modal]')) return;
    event.preventDefault();
    undo();
  });
  useEffect(() => {
    if (!listening) return undefined;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [listening]);
  return { icon: 'arrow-undo-outline', disabled: !actions.canUndo, onPress: undo };
}
