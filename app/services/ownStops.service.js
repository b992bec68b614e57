import { useMemo } from 'react';
import { dayIn } from '../../domain/days.js';
import { driversDays, driversStops } from '../../domain/rounds/driversDays.js';
import { serverNow } from '../sync/core/clock';
import { useInFront } from './appState.service';
import { useOrg } from './directory.service';
import { useDriverRounds } from './rounds.service';
import { useDriverTasks } from './tasks.service';

/** The signed-in driver's `driversStops`, with queued actions laid over them. */
export function useOwnStops() {
  const tasks = useDriverTasks().data;
  const rounds = useDriverRounds().data;
  const timeZone = useOrg().data?.timeZone;
  return useMemo(
    () => driversStops(tasks?.filter((task) => task.assigneeId) ?? [], { rounds: rounds ?? [], timeZone }),
    [tasks, rounds, timeZone],
  );
}

export function useDaysOf(stops) {
  const timeZone = useOrg().data?.timeZone;
  // The date may have changed while the app was out of sight.
  useInFront();
  const today = dayIn(timeZone, serverNow());
  return useMemo(() => driversDays(stops, { timeZone, today }), [stops, timeZone, today]);
}

/** For a list's `onRefresh`. */
export function useRefreshStops() {
  const queries = [useDriverTasks(), useDriverRounds()];
  return async () => (await Promise.all(queries.map((query) => query.refetch()))).find(({ error }) => error);
}
