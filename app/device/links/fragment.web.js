/** What follows `#` in the page's address. */
export const readFragment = () => window.location.hash.slice(1);

export function onFragmentChange(listener) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

export function clearFragment() {
  const { history, location } = window;
  history.replaceState(history.state, '', location.pathname + location.search);
}
