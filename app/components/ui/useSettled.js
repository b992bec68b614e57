import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from './useOwnTaps';

const TYPING_PAUSE_MS = 200;

/** A value as it stood at its last pause: typed text, for searches that go to the server. */
export default function useSettled(value, pauseMs = TYPING_PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}

/** True for a moment after a change, when a tap was probably meant for the button that stood there before. */
export const useJustChanged = (value) => useSettled(value, DOUBLE_TAP_MS) !== value;
