import { Linking, Platform, Share } from 'react-native';

// The pin of an approximate task marks only its town, so the map app gets the address to look up.
const destinationOf = (task) =>
  task.approximate ? encodeURIComponent(task.address) : `${task.lat},${task.lng}`;

/** Opens turn-by-turn directions in the device's map app, or in the browser if it has none. */
export async function openDirections(task) {
  const destination = destinationOf(task);
  const inBrowser = `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
  const inMapApp = Platform.select({
    android: `google.navigation:q=${destination}`,
    ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    default: inBrowser,
  });
  await Linking.openURL(inMapApp).catch(() => Linking.openURL(inBrowser));
}

export const callNumber = (number) => Linking.openURL(`tel:${number}`);

/** Opens the system's share sheet. A browser reports closing it as an error. */
export const shareText = (message) =>
  Share.share({ message }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
