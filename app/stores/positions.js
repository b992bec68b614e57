import { create } from 'zustand';
import { serverNow } from '../sync/core/clock';

const empty = () => ({ rows: new Map(), now: serverNow() });

/**
 * The position row of each driver with an active task, and the time to judge them by. Both change
 * every second, so select a string or a number: only what reads differently is then redrawn.
 */
export const usePositions = create(empty);

export const showPositions = (rows) => usePositions.setState({ rows, now: serverNow() });
export const tickPositions = () => usePositions.setState({ now: serverNow() });
export const clearPositions = () => usePositions.setState(empty());
