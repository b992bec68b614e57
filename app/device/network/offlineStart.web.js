/** Asks the browser to keep the app's files. Plain HTTP has no service workers; the app then needs a signal to open. */
export function prepareOfflineStart() {
  if (!__DEV__) navigator.serviceWorker?.register('/app/offline-worker.js').catch(console.warn);
}
