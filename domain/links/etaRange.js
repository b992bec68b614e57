const MINUTE_MS = 60_000;
const STEP_MS = 5 * MINUTE_MS;
const LEAST_MARGIN_MS = 4 * MINUTE_MS;
// Of the time still to go. On roads that makes 8.5 min at half an hour, which nine in ten simulated arrivals keep.
const MARGIN_SHARE = { roads: 0.15, straight: 0.3 };

const toStep = (round, ms) => round(ms / STEP_MS) * STEP_MS;

/** When to expect the driver, as `{from, to}`, given the task's item of `GET /estimates`; or null. */
export function etaRange(task, { eta, leaveAt, basis }, nowMs) {
  if (!eta) return null;
  const [etaMs, opensMs] = [eta, task.windowStart].map(Date.parse);
  const marginMs = LEAST_MARGIN_MS + MARGIN_SHARE[basis] * Math.max(0, etaMs - nowMs);
  // An early driver waits for the window, unless the estimate has them gone before it opens.
  const earliestMs = Date.parse(leaveAt) < opensMs ? 0 : opensMs;
  const fromMs = Math.max(earliestMs, toStep(Math.floor, Math.max(nowMs, etaMs - marginMs)));
  const toMs = toStep(Math.ceil, Math.max(etaMs + marginMs, fromMs + 2 * STEP_MS));
  return { from: new Date(fromMs).toISOString(), to: new Date(toMs).toISOString() };
}
