import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { openLayers } from '../../../stores/layers';

/**
 * A browser's single keys, by name or small letter, unless the user is typing. They are heard while just this
 * many `layers` are open, so that a dialog on top keeps its own. A letter that is held down counts once.
 */
export default function useKeys(handlers, { layers = 0 } = {}) {
  const listening = useIsFocused() && Platform.OS === 'web';
  const onKey = useEffectEvent((event) => {
    const isLetter = event.key?.length === 1;
    const handler = handlers[isLetter ? event.key.toLowerCase() : event.key];
    if (!handler || event.ctrlKey || event.metaKey || event.altKey || (isLetter && event.repeat)) return;
    if (openLayers.getState().closers.length !== layers || event.target.closest('input, textarea, select'))
      return;
    event.preventDefault();
    handler();
  });
  useEffect(() => {
    if (!listening) return undefined;
    // On the window, which the keys that move a map never reach.
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [listening]);
}
