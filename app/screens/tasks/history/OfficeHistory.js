import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { lateByMs } from '../../../../domain/tracking/punctuality';
import DriverFilter from '../../../components/accounts/DriverFilter';
import Screen from '../../../components/frame/Screen';
import { textColumn } from '../../../components/table/columns';
import PagedTable from '../../../components/table/PagedTable';
import { ATTEMPT_COLUMNS } from '../../../components/tasks/attemptColumns';
import FilterBar from '../../../components/tasks/FilterBar';
import FilterSearch from '../../../components/tasks/FilterSearch';
import { formatDistance } from '../../../components/tasks/formatting';
import { uncompletedReason } from '../../../components/tasks/outcome';
import QueryState from '../../../components/ui/QueryState';
import Row from '../../../components/ui/Row';
import useIsWide from '../../../components/ui/useIsWide';
import { space } from '../../../constants/theme';
import { useUsers } from '../../../services/directory.service';
import { setFilters } from '../../../stores/filters';
import HistoryCard, { keyOfEntry, openEntry } from './HistoryCard';
import useHistoryList from './useHistoryList';

const COLUMNS = [
  ...ATTEMPT_COLUMNS,
  textColumn('Address', ({ address }) => address, { flex: 1.2 }),
  textColumn('Reason', uncompletedReason),
];
const WITH_DISTANCE = [
  ...COLUMNS,
  {
    ...{ key: 'distance', title: 'Distance', width: 100, right: true, muted: true },
    cell: ({ approximate }, { distanceKm }) => formatDistance(distanceKm, approximate),
  },
];

const card = ({ task, driverName }, { distanceKm }) => <HistoryCard {...{ task, driverName, distanceKm }} />;

export default function OfficeHistory() {
  const wide = useIsWide();
  const { history, filters, distanceTo, filterKey, list, search } = useHistoryList({ dispatching: true });
  const users = useUsers().data;
  const items = useMemo(
    () =>
      history.data?.map((task) => ({
        ...task,
        task,
        id: keyOfEntry(task),
        driverName: users?.find(({ id }) => id === task.assigneeId)?.displayName,
        lateMs: task.status === 'completed' ? lateByMs(task) : null,
      })),
    [history.data, users],
  );

  return (
    <Screen title="History" scroll={false} fullWidth={wide}>
      <View style={styles.tools}>
        <Row>
          <FilterSearch {...search} dense={wide} style={styles.search} />
          {wide && (
            <DriverFilter
              dense
              hideLabel
              value={filters.assigneeId}
              onChange={(assigneeId) => setFilters('history', { assigneeId })}
              style={styles.driver}
            />
          )}
        </Row>
        {wide && <FilterBar {...search.filtering.bar} onOpen={null} />}
      </View>
      <QueryState query={history}>
        <PagedTable
          {...{ ...list, items, card, filterKey }}
          label="Finished tasks"
          query={history}
          moreTitle="Show older"
          columns={filters.maxKm ? WITH_DISTANCE : COLUMNS}
          factsOf={(item) => filters.maxKm && { distanceKm: distanceTo(item) }}
          onOpen={({ task }) => openEntry(task)}
          rowTestID="task-card"
        />
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
  search: { flex: 1 },
  driver: { width: 220 },
});
