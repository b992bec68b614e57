const MINUTE_MS = 60_000;

/** "45 s", "12 min", "3 h 5 min", "2 d" */
export function formatSpan(ms) {
  const minutes = Math.floor(ms / MINUTE_MS);
  if (minutes < 1) return `${Math.max(0, Math.floor(ms / 1000))} s`;
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  return `${Math.floor(minutes / (24 * 60))} d`;
}

/** The result of `lateByMs` in words. */
export function describePunctuality(lateMs) {
  if (lateMs === 0) return 'On time';
  return lateMs < MINUTE_MS ? 'Late' : `Late by ${formatSpan(lateMs)}`;
}
