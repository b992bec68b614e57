import { useMemo, useState } from 'react';
import useSettled from '../../../components/ui/useSettled';
import useBoardDay, { boundsOf } from '../../tracking/board/useBoardDay';
import { isSameRange, oneDay } from './dayRanges';

/** Offered among the flags, though to the server it is a kind. */
export const FAILED = 'failed';

const NOTHING_CHOSEN = { search: '', driverId: null, flag: null, unchecked: false };

/** What the dispatcher has `chosen`, and that as the `filters` of `GET /outcomes`. Today moves on at midnight. */
export default function useWallFilters() {
  const { today } = useBoardDay();
  const [otherDays, setOtherDays] = useState(null);
  const [chosen, setChosen] = useState(NOTHING_CHOSEN);
  const range = otherDays ?? oneDay(today);
  const { first, last } = range;
  const { driverId, flag, unchecked } = chosen;
  const q = useSettled(chosen.search).trim();

  const filters = useMemo(
    () => ({
      from: boundsOf(first).from,
      to: boundsOf(last).to,
      q,
      driverId,
      ...(flag === FAILED ? { kind: 'failure' } : { flag }),
      ...(unchecked && { checked: false }),
    }),
    [first, last, q, driverId, flag, unchecked],
  );

  return {
    filters,
    chosen,
    choose: (changes) => setChosen((before) => ({ ...before, ...changes })),
    clear: () => setChosen(NOTHING_CHOSEN),
    days: { range, today, onChange: (next) => setOtherDays(isSameRange(next, oneDay(today)) ? null : next) },
  };
}
