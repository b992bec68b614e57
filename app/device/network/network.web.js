// In Chromium, NetInfo follows `navigator.connection` alone and can miss these events.
export function onNetworkChange(listener) {
  const events = ['online', 'offline'];
  const report = () => listener(navigator.onLine);
  events.forEach((event) => window.addEventListener(event, report));
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
