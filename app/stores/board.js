import { create } from 'zustand';
import { useSession } from './session';

/**
 * What the dispatcher is looking at, shared by the list, the map and the detail.
 * `pickedOn` is `list` or `map`, so that the other one can bring the selection into view.
 * `picks` rises with each pick, also of what is selected already.
 */
export const useBoard = create(() => ({
  search: '',
  counter: null,
  pane: 'tasks',
  taskId: null,
  driverId: null,
  pickedOn: null,
  picks: 0,
  following: false,
  mapCentre: null,
  fitRequests: 0,
}));

useSession.subscribe((session, before) => {
  if (session.account !== before.account) useBoard.setState(useBoard.getInitialState());
});

export const setSearch = (search) => useBoard.setState({ search });
export const setPane = (pane) => useBoard.setState({ pane });
export const setFollowing = (following) => useBoard.setState({ following });
export const setMapCentre = ({ lat, lng }) => useBoard.setState({ mapCentre: { lat, lng } });

export const requestFit = () =>
  useBoard.setState(({ fitRequests }) => ({ fitRequests: fitRequests + 1, following: false }));

export const toggleCounter = (key) =>
  useBoard.setState(({ counter }) => ({ counter: counter === key ? null : key, pane: 'tasks' }));

/** With `keepDriver` the task opens over the selected driver, and closing it returns to them. */
export const selectTask = (taskId, pickedOn, { keepDriver } = {}) =>
  useBoard.setState(({ picks }) => ({
    taskId,
    pickedOn,
    picks: picks + 1,
    following: false,
    ...(!keepDriver && { driverId: null }),
    ...(pickedOn === 'map' && { pane: 'tasks' }),
  }));

export const selectDriver = (driverId, pickedOn) =>
  useBoard.setState(({ picks }) => ({
    driverId,
    pickedOn,
    picks: picks + 1,
    taskId: null,
    following: false,
    ...(pickedOn === 'map' && { pane: 'drivers' }),
  }));

export const closeSelection = () =>
  useBoard.setState(({ taskId }) =>
    taskId ? { taskId: null, pickedOn: null } : { driverId: null, pickedOn: null, following: false },
  );
