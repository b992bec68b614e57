import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import { usePositions } from '../../../stores/positions';
import { serverNow } from '../../../sync/core/clock';

/** The query for today's tasks and whatever is still outstanding. It moves on at midnight. */
export default function useToday() {
  const dayStart = usePositions(() => startOfDay(serverNow()).getTime());
  return useMemo(
    () => ({
      from: new Date(dayStart).toISOString(),
      to: endOfDay(dayStart).toISOString(),
      outstanding: true,
    }),
    [dayStart],
  );
}
