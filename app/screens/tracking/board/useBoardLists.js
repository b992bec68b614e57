import { useMemo } from 'react';
import { taskMatcher } from '../../../../domain/tasks/filters.js';
import { STATUSES } from '../../../../domain/tasks/statuses.js';
import { useOrg } from '../../../services/directory.service';
import { useTaskList } from '../../../services/tasks.service';
import { NO_FILTERS, filtersToQuery } from '../../../stores/filters';
import { tasksOfDrivers } from './boardModel';
import useToday from './useToday';

const NONE = [];

/** The tasks of the `day`, or of the filters' dates. Withdrawn ones come only when a status or dates are asked for. */
function useShownList(today, todayQuery, { from, to, isToday }, { fromDay, toDay, status }) {
  const withWithdrawn = Boolean(fromDay || toDay || status.length);
  const query = useMemo(() => {
    if (fromDay || toDay) return filtersToQuery({ ...NO_FILTERS, fromDay, toDay });
    if (!isToday) return { from, to };
    return withWithdrawn ? { ...todayQuery, status: STATUSES } : null;
  }, [fromDay, toDay, from, to, isToday, withWithdrawn, todayQuery]);
  const other = useTaskList(query ?? { from, to }, { enabled: Boolean(query) });
  const { data: loaded, isPlaceholderData } = other;

  const data = useMemo(() => {
    if (!query || !loaded) return undefined;
    // The placeholder is the list shown before, which may be of another day.
    const belongs = taskMatcher(query);
    const shown = loaded.filter(
      (task) => belongs(task) && (withWithdrawn || task.needsAction || !task.withdrawnAt),
    );
    return isPlaceholderData && shown.length === 0 ? undefined : shown;
  }, [query, loaded, isPlaceholderData, withWithdrawn]);
  return query ? { ...other, data } : today;
}

/** The `list` to show with its `rounds`, and each driver's tasks: those listed, and today's whatever is shown. */
export default function useBoardLists(day, filters) {
  const timeZone = useOrg().data?.timeZone;
  const todayQuery = useToday();
  const today = useTaskList(todayQuery);
  const list = useShownList(today, todayQuery, day, filters);
  const todaysRounds = NONE;
  const rounds = NONE;

  const todaysByDriver = useMemo(
    () => tasksOfDrivers(today.data ?? NONE, todaysRounds, timeZone),
    [today.data, todaysRounds, timeZone],
  );
  const tasksByDriver = useMemo(
    () => (list.data === today.data ? todaysByDriver : tasksOfDrivers(list.data ?? NONE, rounds, timeZone)),
    [list.data, today.data, todaysByDriver, rounds, timeZone],
  );
  return { list, rounds, tasksByDriver, todaysByDriver };
}
