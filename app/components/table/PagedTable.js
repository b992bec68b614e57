import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import MoreButton, { loadMore } from '../ui/MoreButton';
import Text from '../ui/Text';
import Table from './Table';
import { sorted } from './tableLines';

const MOST_LOADED_TO_SORT = 1000;

/** A Table of what an infinite `query` has loaded. Sorting loads the rest, and says so if there is too much. */
export default function PagedTable({ query, items, moreTitle, header, footer, ...table }) {
  const [sort, setSort] = useState(null);
  const sortBy = table.columns.find(({ key }) => key === sort?.key)?.sortBy;
  const rows = useMemo(() => sorted(items, sortBy, sort?.descending), [items, sortBy, sort]);

  const partlySorted = Boolean(sortBy) && query.hasNextPage;
  const loading = partlySorted && items.length < MOST_LOADED_TO_SORT && !query.error;
  useEffect(() => {
    if (loading) loadMore(query);
  }, [loading, query]);

  const caveat = partlySorted && (
    <Text role="status" variant="caption" style={styles.caveat}>
      {loading
        ? 'Loading the rest to sort…'
        : `Only these ${items.length} are sorted. Narrow the list to sort all of it.`}
    </Text>
  );
  return (
    <Table
      {...table}
      items={rows}
      sort={sort}
      onSort={setSort}
      onEndReached={() => sortBy || loadMore(query)}
      header={
        (header || caveat) && (
          <>
            {header}
            {caveat}
          </>
        )
      }
      footer={query.hasNextPage ? <MoreButton query={query} title={moreTitle} /> : footer}
    />
  );
}

const styles = StyleSheet.create({
  caveat: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
