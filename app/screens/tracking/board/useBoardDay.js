import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useBoard } from '../../../stores/board';
import { usePositions } from '../../../stores/positions';
import { serverNow } from '../../../sync/core/clock';

export const dayOf = (time) => format(time, 'yyyy-MM-dd');

export const dayAfter = (day, days = 1) => dayOf(addDays(parseISO(day), days));

export const boundsOf = (day) => ({
  from: parseISO(day).toISOString(),
  to: endOfDay(parseISO(day)).toISOString(),
});

/** The `day` that the board shows, with its bounds in the device's zone. `today` moves on at midnight. */
export default function useBoardDay() {
  const today = usePositions(() => dayOf(serverNow()));
  const day = useBoard((board) => board.day) ?? today;
  return useMemo(() => ({ day, today, isToday: day === today, ...boundsOf(day) }), [day, today]);
}
