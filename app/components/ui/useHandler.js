import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and calls the newest `handler`, so that passing it redraws no memoised row. */
export default function useHandler(handler) {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args) => newest.current(...args), []);
}
