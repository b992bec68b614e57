import { useMemo } from 'react';
import { usePositions } from '../../../stores/positions';

/** `read(row, now)` for one driver, kept live. It redraws its component only when the result reads differently. */
export default function useLive(driverId, read) {
  const result = usePositions(({ rows, now }) => JSON.stringify(read(rows.get(driverId), now)));
  return useMemo(() => JSON.parse(result), [result]);
}
