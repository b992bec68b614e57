import { useState } from 'react';
import useTaskFiltering from '../../../components/tasks/useTaskFiltering';
import EmptyState from '../../../components/ui/EmptyState';
import Notice from '../../../components/ui/Notice';
import useSettled from '../../../components/ui/useSettled';
import { useHistory } from '../../../services/history.service';
import { clearFilters, useFilters } from '../../../stores/filters';
import useOrigin from './useOrigin';

/** The filtered `history`, with the props of its `search` field and of its `list`. */
export default function useHistoryList({ dispatching }) {
  const { origin, originName } = useOrigin(dispatching);
  const filtering = useTaskFiltering('history', origin);
  const filters = useFilters('history');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed).trim();
  const history = useHistory({ ...filtering.query, q: typed && q });

  // An earlier search would hide some of the tasks behind a report's figure.
  const [figure, setFigure] = useState(filters.finished);
  if (figure !== filters.finished) {
    setFigure(filters.finished);
    if (filters.finished) setTyped('');
  }

  function showEverything() {
    setTyped('');
    clearFilters('history');
  }

  const empty =
    filtering.filtered || q ? (
      <EmptyState
        icon="search-outline"
        title="No tasks match"
        hint="Try other words or fewer filters."
        action={{ title: 'Show all tasks', onPress: showEverything }}
      />
    ) : (
      <EmptyState
        icon="time-outline"
        title="No finished tasks yet"
        hint="Completed, rejected, failed and expired tasks appear here."
      />
    );
  const header = history.error && (
    <Notice tone="warning" title="This list may be out of date" message={history.error.message} />
  );
  return {
    ...{ history, filters, distanceTo: filtering.distanceTo },
    // Not the query, which also changes as a driver moves.
    filterKey: JSON.stringify([filters, q]),
    list: { empty, header, onRefresh: history.refetch },
    search: {
      ...{ filtering, originName, value: typed, onChange: setTyped },
      ...{ label: 'Search history', placeholder: 'Customer, address, title' },
    },
  };
}
