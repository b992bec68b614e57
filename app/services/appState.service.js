import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(redraw) {
  const subscription = AppState.addEventListener('change', redraw);
  return () => subscription.remove();
}

export const isInFront = () => AppState.currentState !== 'background';
export const useInFront = () => useSyncExternalStore(onAppStateChange, isInFront);
