import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../../constants/theme';
import { PRECISE } from './options';
import { toReading } from './reading';

const TASK = 'driver-dispatch-location';

export const tracksInBackground = true;

/** Call at module scope: the system may start the app for this task alone, with no screen. */
export function onBackgroundReadings(handle) {
  TaskManager.defineTask(TASK, ({ data }) => handle((data?.locations ?? []).map(toReading)));
}

/** Needs only while-in-use permission, but on Android it throws unless the app is in the foreground. */
export const startBackgroundLocation = () =>
  Location.startLocationUpdatesAsync(TASK, {
    ...PRECISE,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // In the background, readings come in batches. Each is a job on Android, and iOS would send one a second.
    deferredUpdatesInterval: 10_000,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Sharing your location',
      notificationBody: 'Dispatch can see where you are until your tasks are done. Open the app to pause.',
      notificationColor: colors.accent,
    },
  });

export async function stopBackgroundLocation() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}
