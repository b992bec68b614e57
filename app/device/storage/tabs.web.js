/** Runs `work` in one tab at a time. Plain HTTP has no locks; idempotency keys make a double send harmless. */
export const exclusively = (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work());

/** Calls `listener(key, text)` when another tab stores a value, or removes one (`text` is null). */
export function onStoredElsewhere(listener) {
  const forward = ({ key, newValue }) => key && listener(key, newValue);
  window.addEventListener('storage', forward);
  return () => window.removeEventListener('storage', forward);
}
