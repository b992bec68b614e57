import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** Typed text as it stood at the last pause, for searches that go to the server. */
export default function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
