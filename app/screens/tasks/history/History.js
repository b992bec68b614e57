import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Screen from '../../../components/frame/Screen';
import FilterSearch from '../../../components/tasks/FilterSearch';
import List from '../../../components/ui/List';
import MoreButton, { loadMore } from '../../../components/ui/MoreButton';
import QueryState from '../../../components/ui/QueryState';
import { space } from '../../../constants/theme';
import HistoryCard, { keyOfEntry } from './HistoryCard';
import useHistoryList from './useHistoryList';

/** A driver's own. */
export default function History() {
  const { history, distanceTo, filterKey, list, search } = useHistoryList({ dispatching: false });
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <Screen title="History" scroll={false}>
      <FilterSearch {...search} style={styles.tools} />
      <QueryState query={history}>
        <List
          {...list}
          ref={scroller}
          data={history.data}
          keyExtractor={keyOfEntry}
          renderItem={({ item }) => <HistoryCard task={item} distanceKm={distanceTo(item)} />}
          onEndReached={() => loadMore(history)}
          footer={history.hasNextPage && <MoreButton query={history} title="Show older" />}
        />
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
