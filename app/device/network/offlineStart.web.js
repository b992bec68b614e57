/** Asks the browser to keep the role's files. Plain HTTP has no service workers; the app then needs a signal to open. */
export function prepareOfflineStart(role) {
  if (!__DEV__) navigator.serviceWorker?.register(`/app/offline-worker.js?role=${role}`).catch(console.warn);
}
