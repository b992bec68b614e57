import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { PRECISE, THRIFTY } from './options';
import { toReading } from './reading';

/** `state` is ok, unasked, denied, approximate or off; `canAsk` says whether the system would still prompt. */
export async function readLocationAccess() {
  // With location switched off, iOS reports every app as denied.
  if (!(await Location.hasServicesEnabledAsync())) return { state: 'off', canAsk: false };
  const { status, granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return { state: status === 'undetermined' ? 'unasked' : 'denied', canAsk: canAskAgain };
  const approximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return { state: approximate ? 'approximate' : 'ok', canAsk: false };
}

export const askForLocation = () => Location.requestForegroundPermissionsAsync();

export const openLocationSettings = (state) =>
  state === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

/** Reports readings while the app is open, until the returned function is called. */
export function watchLocation({ precise }, onReading, onTrouble) {
  const subscription = Location.watchPositionAsync(
    { ...(precise ? PRECISE : THRIFTY), mayShowUserSettingsDialog: false },
    (location) => onReading(toReading(location)),
    onTrouble,
  ).catch(onTrouble);
  return async () => (await subscription)?.remove?.();
}
