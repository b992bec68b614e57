import { createStore } from 'zustand/vanilla';

/** For each sheet, dialog or camera that is open in a browser, the function that asks it to close; uppermost last. */
export const openLayers = createStore(() => ({ closers: [] }));

/** Gives the function that takes it off the list again. */
export function listLayer(close) {
  openLayers.setState(({ closers }) => ({ closers: [...closers, close] }));
  return () =>
    openLayers.setState(({ closers }) => ({ closers: closers.filter((other) => other !== close) }));
}
