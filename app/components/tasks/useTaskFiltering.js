import { useMemo, useState } from 'react';
import { distanceKm } from '../../../domain/places/distance';
import { filtersToQuery, useFilters } from '../../stores/filters';

/** One list's filters as a task `query`, with the props of its FilterBar and FilterSheet. */
export default function useTaskFiltering(scope, origin) {
  const filters = useFilters(scope);
  const [open, setOpen] = useState(false);
  const query = useMemo(() => filtersToQuery(filters, origin), [filters, origin]);
  return {
    query,
    filtered: Object.keys(query).length > 0,
    distanceTo: (task) => (origin && !task.erasedAt ? distanceKm(origin, task) : null),
    bar: { scope, origin, onOpen: () => setOpen(true) },
    sheet: { scope, origin, visible: open, onClose: () => setOpen(false) },
  };
}
