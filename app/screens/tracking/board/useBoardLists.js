import { useMemo } from 'react';
import { roundMatcher } from '../../../../domain/rounds/filters.js';
import { taskMatcher } from '../../../../domain/tasks/filters.js';
import { STATUSES } from '../../../../domain/tasks/statuses.js';
import { useOrg } from '../../../services/directory.service';
import { useRounds } from '../../../services/rounds.service';
import { useTaskList } from '../../../services/tasks.service';
import { NO_FILTERS, filtersToQuery } from '../../../stores/filters';
import { tasksOfDrivers } from './boardModel';
import { stopsOf } from './taskGroups';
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

/**
 * The `list` to show, the day's `rounds`, the `stopOf` a task, and each driver's tasks: those listed, and today's
 * whatever is shown.
 */
export default function useBoardLists(day, filters) {
  const timeZone = useOrg().data?.timeZone;
  const todayQuery = useToday();
  const today = useTaskList(todayQuery);
  const list = useShownList(today, todayQuery, day, filters);
  // Later rounds order the accepted stops of later days, which today's list holds too.
  const comingRounds = useRounds({ from: todayQuery.from, outstanding: true }).data ?? NONE;
  const otherRounds = useRounds({ from: day.from, to: day.to }, { enabled: !day.isToday }).data ?? NONE;
  const knownRounds = day.isToday ? comingRounds : otherRounds;

  const todaysByDriver = useMemo(
    () => tasksOfDrivers(today.data ?? NONE, comingRounds, timeZone),
    [today.data, comingRounds, timeZone],
  );
  const tasksByDriver = useMemo(
    () =>
      list.data === today.data ? todaysByDriver : tasksOfDrivers(list.data ?? NONE, knownRounds, timeZone),
    [list.data, today.data, todaysByDriver, knownRounds, timeZone],
  );
  const rounds = useMemo(() => knownRounds.filter(roundMatcher({ to: day.to })), [knownRounds, day.to]);
  const stopOf = useMemo(() => stopsOf(knownRounds), [knownRounds]);
  return { list, rounds, stopOf, tasksByDriver, todaysByDriver };
}
