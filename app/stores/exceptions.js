import { create } from 'zustand';

const useExceptions = create(() => ({ unacknowledged: 0 }));

/** How many exceptions wait for a dispatcher. */
export const useExceptionCount = () => useExceptions((state) => state.unacknowledged);
export const showExceptionCount = (unacknowledged) => useExceptions.setState({ unacknowledged });
