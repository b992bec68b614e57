import { create } from 'zustand';
import { setFilters } from './filters';
import { useSession } from './session';

const NOTHING_SELECTED = { taskId: null, roundId: null, driverId: null, pickedOn: null, following: false };

/**
 * What the dispatcher is looking at, shared by the list, the map, the timeline and the detail.
 * `day` is `2030-01-31`, or null for whichever day is today. `ticked` holds task ids.
 * `pickedOn` is `list` or `map`, so that the other one can bring the selection into view.
 * `picks` rises with each pick, also of what is selected already.
 */
export const useBoard = create(() => ({
  day: null,
  search: '',
  counter: null,
  pane: 'tasks',
  groupBy: 'driver',
  /** Null until the dispatcher has chosen: then the window's width decides. */
  activityOpen: null,
  ticked: new Set(),
  /** Tasks of other days: those that the search has `found`, and ticked ones that `earlier` searches found. */
  elsewhere: { found: [], earlier: [] },
  ...NOTHING_SELECTED,
  picks: 0,
  mapCentre: null,
  fitRequests: 0,
}));

useSession.subscribe((session, before) => {
  if (session.account !== before.account) useBoard.setState(useBoard.getInitialState());
});

export const setSearch = (search) => useBoard.setState({ search });
export const setPane = (pane) => useBoard.setState({ pane });
export const setGroupBy = (groupBy) => useBoard.setState({ groupBy });
export const setFollowing = (following) => useBoard.setState({ following });
export const setMapCentre = ({ lat, lng }) => useBoard.setState({ mapCentre: { lat, lng } });

/** Ticks and a selected round belong to the day that is left, and the filters' dates would hide the new one. */
export function setDay(day) {
  setFilters('board', { fromDay: '', toDay: '' });
  useBoard.setState({ day, ticked: new Set(), roundId: null });
}

export const setTicked = (ids, on = true) =>
  useBoard.setState((board) => {
    const ticked = new Set(board.ticked);
    for (const id of ids) ticked[on ? 'add' : 'delete'](id);
    return { ticked };
  });
export const clearTicks = () => useBoard.setState({ ticked: new Set() });

export function setFoundElsewhere(found) {
  const { elsewhere, ticked } = useBoard.getState();
  const isKept = ({ id }) => ticked.has(id) && !found.some((task) => task.id === id);
  if (found.length + elsewhere.found.length === 0) return;
  useBoard.setState({
    elsewhere: { found, earlier: [...elsewhere.found, ...elsewhere.earlier].filter(isKept) },
  });
}

export const showActivity = () => useBoard.setState({ ...NOTHING_SELECTED, activityOpen: true });
export const hideActivity = () => useBoard.setState({ activityOpen: false });

export const requestFit = () =>
  useBoard.setState(({ fitRequests }) => ({ fitRequests: fitRequests + 1, following: false }));

export const toggleCounter = (key) =>
  useBoard.setState(({ counter }) => ({ counter: counter === key ? null : key, pane: 'tasks' }));

const pick = (selection, pickedOn) =>
  useBoard.setState(({ picks }) => ({ ...selection, pickedOn, picks: picks + 1, following: false }));

/** With `keepDriver` the task opens over the selected round or driver, and closing it returns to them. */
export const selectTask = (taskId, pickedOn, { keepDriver } = {}) =>
  pick(
    { ...(!keepDriver && NOTHING_SELECTED), taskId, ...(pickedOn === 'map' && { pane: 'tasks' }) },
    pickedOn,
  );

export const selectRound = (roundId, pickedOn) => pick({ ...NOTHING_SELECTED, roundId }, pickedOn);

export const selectDriver = (driverId, pickedOn) =>
  pick({ ...NOTHING_SELECTED, driverId, ...(pickedOn === 'map' && { pane: 'drivers' }) }, pickedOn);

export const closeSelection = () =>
  useBoard.setState(({ taskId }) => (taskId ? { taskId: null, pickedOn: null } : NOTHING_SELECTED));
