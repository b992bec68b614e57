import { create } from 'zustand';
import { serverNow } from '../sync/core/clock';

const empty = () => ({ rows: new Map(), estimates: new Map(), now: serverNow() });

/**
 * The position row of each driver with an active task, the estimate of each task, and the time to judge them by.
 * They change every second, so select a string or a number: only what reads differently is then redrawn.
 */
export const usePositions = create(empty);

export const showPositions = (rows) => usePositions.setState({ rows, now: serverNow() });
export const showEstimates = (estimates) => usePositions.setState({ estimates });
export const tickPositions = () => usePositions.setState({ now: serverNow() });
export const clearPositions = () => usePositions.setState(empty());
