import { create } from 'zustand';
import { serverNow } from '../sync/core/clock';

const empty = () => ({ rows: new Map(), estimates: new Map(), progress: new Map(), now: serverNow() });

/**
 * Each working driver's position row and progress, the estimate of each task, and the time to judge them by.
 * They change every second, so select a string or a number: only what reads differently is then redrawn.
 */
export const usePositions = create(empty);

export const showPositions = (rows) => usePositions.setState({ rows, now: serverNow() });
export const showEstimates = ({ items, drivers }) =>
  usePositions.setState({
    estimates: new Map(items.map((item) => [item.taskId, item])),
    progress: new Map(drivers.map((progress) => [progress.driverId, progress])),
  });
export const tickPositions = () => usePositions.setState({ now: serverNow() });
export const clearPositions = () => usePositions.setState(empty());
