import { definedTasks } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

const onAndroid = Platform.OS === 'android';

/** The phone's location settings and GPS. It reports nothing until a test calls `moveTo`. */
export const receiver = {
  /** Delivers a reading as the system would, and resolves when the background task has finished with it. */
  async moveTo({ lat, lng }, { timestamp = Date.now(), accuracy = 8, speed = onAndroid ? 0 : -1 } = {}) {
    const location = { coords: { latitude: lat, longitude: lng, accuracy, speed }, timestamp };
    if (AppState.currentState !== 'background') receiver.watchers.forEach(({ report }) => report(location));
    await receiver.runTasks({ data: { locations: [location] }, error: null });
  },
  runTasks: (body) => Promise.all([...receiver.tasks.keys()].map((name) => definedTasks.get(name)(body))),
};

/** `permission` and `answer` (what the user says to a prompt): undetermined, denied, approximate or granted. */
export const resetDouble = () =>
  Object.assign(receiver, {
    permission: 'granted',
    answer: 'granted',
    switchedOn: true,
    watchers: new Set(),
    /** The options of each running background task, by name. They outlive the app. */
    tasks: new Map(),
  });
resetDouble();

export const Accuracy = { Balanced: 3, High: 4 };
export const ActivityType = { AutomotiveNavigation: 2 };

export const hasServicesEnabledAsync = async () => receiver.switchedOn;

export async function getForegroundPermissionsAsync() {
  const rough = receiver.permission === 'approximate';
  const permission = rough ? 'granted' : receiver.permission;
  const status = receiver.switchedOn || onAndroid ? permission : 'denied';
  const granted = status === 'granted';
  const details = onAndroid
    ? { android: { accuracy: granted ? (rough ? 'coarse' : 'fine') : 'none' } }
    : { ios: { scope: granted ? 'whenInUse' : 'none', accuracy: rough ? 'reduced' : 'full' } };
  return { status, granted, canAskAgain: status !== 'denied', expires: 'never', ...details };
}

export function requestForegroundPermissionsAsync() {
  if (receiver.permission === 'undetermined') receiver.permission = receiver.answer;
  return getForegroundPermissionsAsync();
}

async function assertPermitted() {
  if (!(await getForegroundPermissionsAsync()).granted)
    throw new Error('Not authorized to use location services');
}

export async function watchPositionAsync(options, report) {
  await assertPermitted();
  const watcher = { options, report };
  receiver.watchers.add(watcher);
  return { remove: () => void receiver.watchers.delete(watcher) };
}

export async function startLocationUpdatesAsync(name, options) {
  await assertPermitted();
  if (onAndroid && !options.foregroundService)
    throw new Error('Not authorized to use background location services');
  if (onAndroid && AppState.currentState === 'background') {
    throw new Error('Foreground service cannot be started when the application is in the background');
  }
  receiver.tasks.set(name, options);
}

export const hasStartedLocationUpdatesAsync = async (name) => receiver.tasks.has(name);

export async function stopLocationUpdatesAsync(name) {
  if (!receiver.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
}
