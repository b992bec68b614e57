import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Ctrl+Enter, heard on the whole page: a button that goes once it is pressed leaves the focus nowhere. */
export default function useSaveKey(save) {
  const inFront = useIsFocused();
  const onKey = useEffectEvent((event) => {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
    if (!inFront || event.target.closest('[aria-modal]')) return;
    event.preventDefault();
    event.stopPropagation();
    save();
  });
  useEffect(() => {
    const listener = (event) => onKey(event);
    // Captured, since a text field keeps its keys to itself.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
