import { useMemo } from 'react';
import { isReporting } from '../../../../domain/tracking/eta.js';
import { usePositions } from '../../../stores/positions';
import { taskOutlook } from './liveText';

/** `read(row, now, estimates)` for one driver, kept live. It redraws its component only when the result reads differently. */
export default function useLive(driverId, read) {
  const result = usePositions(({ rows, now, estimates }) =>
    JSON.stringify(read(rows.get(driverId), now, estimates)),
  );
  return useMemo(() => JSON.parse(result), [result]);
}

export const useOutlook = (task) =>
  useLive(task.assigneeId, (row, now, estimates) => taskOutlook(task, row, now, estimates.get(task.id)?.eta));

/** Where a driver is, or null if that is not known well enough to give directions from. */
export const useDriverPlace = (driverId) =>
  useLive(driverId, (row, now) => (isReporting(row, now) ? { lat: row.lat, lng: row.lng } : null));
