import { useMemo, useState } from 'react';
import { nextSort, sorted } from './tableLines';

/** A table's rows and group headings as one list, sorted and folded. The group of `shownId` stays open. */
export default function useTableLines({ columns, items, groups, sort: givenSort, onSort }, shownId) {
  const [ownSort, setOwnSort] = useState(null);
  const [foldedIds, setFoldedIds] = useState([]);
  const sort = onSort ? givenSort : ownSort;
  const sortBy = columns.find(({ key }) => key === ownSort?.key)?.sortBy;
  const descending = ownSort?.descending;

  const lines = useMemo(() => {
    if (!groups) return sorted(items, sortBy, descending);
    return groups.flatMap((group) => {
      const folded = foldedIds.includes(group.id) && !group.items.some(({ id }) => id === shownId);
      return folded ? { ...group, folded } : [group].concat(sorted(group.items, sortBy, descending));
    });
  }, [items, groups, sortBy, descending, foldedIds, shownId]);

  return {
    lines,
    sort,
    arrangement: JSON.stringify([sort, foldedIds]),
    sortOn: (key) => (onSort ?? setOwnSort)(nextSort(sort, key)),
    fold: (id) =>
      setFoldedIds(foldedIds.includes(id) ? foldedIds.filter((other) => other !== id) : [...foldedIds, id]),
  };
}
