import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { create } from 'zustand';
import { useSession } from './session';

/** Days are `2030-01-31` and times `08:30`, both in the device's zone. Monday is weekday 1. */
export const NO_FILTERS = {
  fromDay: '',
  toDay: '',
  timeFrom: '',
  timeTo: '',
  weekdays: [],
  maxKm: null,
  status: [],
  priority: [],
  // These three are for a dispatcher's History. A report's figure sets `finished`, which is `{from, to, label}`.
  assigneeId: null,
  onTime: null,
  finished: null,
};

// Each list (`driver`, `group`, `board`, `history`) remembers its own filters.
const useFilterStore = create(() => ({}));

useSession.subscribe((now, before) => {
  if (now.account !== before.account) useFilterStore.setState({}, true);
});

export const useFilters = (scope) => useFilterStore((state) => state[scope] ?? NO_FILTERS);

export const setFilters = (scope, changes) =>
  useFilterStore.setState((state) => ({ [scope]: { ...NO_FILTERS, ...state[scope], ...changes } }));

export const clearFilters = (scope) => setFilters(scope, NO_FILTERS);

/** The task query for these filters, without the unset ones. Distance needs an `origin` to apply. */
export function filtersToQuery(
  { fromDay, toDay, timeFrom, timeTo, weekdays, maxKm, status, priority, assigneeId, onTime, finished },
  origin,
) {
  return {
    ...(fromDay && { from: parseISO(fromDay).toISOString() }),
    ...(toDay && { to: endOfDay(parseISO(toDay)).toISOString() }),
    ...(timeFrom && { timeFrom }),
    ...(timeTo && { timeTo }),
    ...(weekdays.length > 0 && { weekdays }),
    ...((timeFrom || timeTo || weekdays.length > 0) && {
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    ...(maxKm && origin && { maxKm, near: { lat: origin.lat, lng: origin.lng } }),
    ...(status.length > 0 && { status }),
    ...(priority.length > 0 && { priority }),
    ...(assigneeId && { assigneeId }),
    ...(onTime != null && { onTime }),
    ...(finished && { finishedFrom: finished.from, finishedTo: finished.to }),
  };
}
