import { useEffect, useMemo, useRef, useState } from 'react';
import { taskMatcher } from '../../../../domain/tasks/filters.js';
import { isOpen } from '../../../../domain/tasks/statuses.js';
import { allows } from '../../../../domain/tasks/transitions.js';
import { presence } from '../../../../domain/tracking/arrival.js';
import { punctuality } from '../../../../domain/tracking/punctuality.js';
import { silenceReason } from '../../../../domain/tracking/freshness.js';
import { middleOf } from '../../../components/places/geometry';
import { useGroups, useUsers, useVehicles } from '../../../services/directory.service';
import { useUnfinishedImports } from '../../../services/imports.service';
import { usePositionFeed } from '../../../services/positions.service';
import { useBoard } from '../../../stores/board';
import { filtersToQuery, useFilters } from '../../../stores/filters';
import { usePositions } from '../../../stores/positions';
import { COUNTERS, describeDrivers, searchBoard } from './boardModel';
import useBoardDay from './useBoardDay';
import useBoardLists from './useBoardLists';

const NONE = [];
const REVIEW_EVERY_MS = 1000;

/** The ids among `items` for which `test(item, live)` holds. The set changes only when its members do. */
function useLiveIds(items, test) {
  const [ids, setIds] = useState(() => new Set());
  const known = useRef(ids);
  useEffect(() => {
    let reviewedAt = 0;
    function review(live) {
      const { now } = live;
      if (Math.abs(now - reviewedAt) < REVIEW_EVERY_MS) return;
      reviewedAt = now;
      const found = items.filter((item) => test(item, live)).map(({ id }) => id);
      // Compared here: React would keep every updater that changed nothing, and the rows in its scope with it.
      if (known.current.size === found.length && found.every((id) => known.current.has(id))) return;
      known.current = new Set(found);
      setIds(known.current);
    }
    review(usePositions.getState());
    return usePositions.subscribe(review);
  }, [items, test]);
  return ids;
}

const isBehind = (task, { rows, now, estimates }) =>
  punctuality(task, rows.get(task.assigneeId), now, estimates.get(task.id)?.eta);
const isOnSite = (task, { rows, now }) =>
  isOpen(task) && presence(task, rows.get(task.assigneeId), now) === 'on_site';
const isSilent = ({ id }, { rows, now }) => rows.has(id) && silenceReason(rows.get(id), now);

/** Distance is from where the selected driver was when picked, so that their driving does not churn the list. */
function useOrigin(driver, tasks, inUse) {
  const driverId = driver?.id;
  const pickedAt = useMemo(() => usePositions.getState().rows.get(driverId), [driverId]);
  const centre = useBoard((board) => (inUse ? board.mapCentre : null));
  const middle = useMemo(() => middleOf(tasks), [tasks]);
  if (pickedAt?.at) return { origin: pickedAt, originName: driver.name };
  return { origin: centre ?? middle, originName: 'the map’s centre' };
}

function useTicked(listed) {
  const ids = useBoard((board) => board.ticked);
  const { found, earlier } = useBoard((board) => board.elsewhere);
  return useMemo(() => {
    const ticked = [...earlier, ...found, ...listed].filter(({ id }) => ids.has(id));
    return [...new Map(ticked.map((task) => [task.id, task])).values()].filter((task) =>
      allows(task, 'sendOut'),
    );
  }, [listed, found, earlier, ids]);
}

/** Everything that the board shows, after its filters, search and counter. Positions alone never redraw it. */
export default function useBoardData() {
  const filters = useFilters('board');
  const search = useBoard((board) => board.search);
  const counter = useBoard((board) => board.counter);
  const driverId = useBoard((board) => board.driverId);
  const day = useBoardDay();
  const feed = usePositionFeed();
  const { list, rounds, stopOf, tasksByDriver, todaysByDriver } = useBoardLists(day, filters);
  const users = useUsers();
  const vehicles = useVehicles().data ?? NONE;
  const groups = useGroups().data ?? NONE;
  const imports = useUnfinishedImports().data ?? NONE;
  const people = users.data ?? NONE;
  const allTasks = list.data ?? NONE;

  const allDrivers = useMemo(
    () => describeDrivers(people, vehicles, todaysByDriver),
    [people, vehicles, todaysByDriver],
  );
  const names = useMemo(
    () =>
      new Map([
        ...people.map((user) => [user.id, user.displayName]),
        ...groups.map(({ id, name }) => [id, name]),
      ]),
    [people, groups],
  );
  const selectedDriver = allDrivers.find(({ id }) => id === driverId) ?? null;
  const { origin, originName } = useOrigin(selectedDriver, allTasks, Boolean(filters.maxKm));

  const found = useMemo(
    () =>
      searchBoard(search, allTasks.filter(taskMatcher(filtersToQuery(filters, origin))), allDrivers, groups),
    [search, allTasks, filters, origin, allDrivers, groups],
  );
  const behindIds = useLiveIds(allTasks, isBehind);
  const onSiteIds = useLiveIds(allTasks, isOnSite);
  const silentIds = useLiveIds(allDrivers, isSilent);
  const counted = useMemo(
    () =>
      Object.fromEntries(
        COUNTERS.map(({ key, test }) => [
          key,
          found.tasks.filter((task) => test(task, { behindIds, onSiteIds })),
        ]),
      ),
    [found.tasks, behindIds, onSiteIds],
  );
  const ticked = useTicked(allTasks);

  return {
    day,
    list,
    users,
    loaded: Boolean(list.data && users.data) && !feed.isPending,
    allTasks,
    allDrivers,
    tasks: counter ? counted[counter] : found.tasks,
    drivers: found.drivers,
    tasksByDriver,
    rounds,
    stopOf,
    ticked,
    counted,
    imports,
    silentIds,
    names,
    selectedDriver,
    origin,
    originName,
    byDistance: Boolean(filters.maxKm && origin),
    /** Changes when the dispatcher, and not the world, has changed what is listed. */
    filterKey: JSON.stringify([day.day, search, counter, filters, list.isPlaceholderData]),
    narrowed: Boolean(search.trim() || counter || Object.keys(filtersToQuery(filters, origin)).length),
  };
}
