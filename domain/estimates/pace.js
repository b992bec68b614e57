// How a driver's day so far compares with the map and with the tasks' time at the door.

const MINUTE_MS = 60_000;
// `trustedMinutes` at the planned pace are weighed in with what was seen. One drive or door counts as at most
// `spread` times the usual, or that much less, so that a lunch or a jam is not expected all day.
const DRIVING = { trustedMinutes: 5, spread: 1.4, least: 0.4, most: 2.5 };
const DOORS = { trustedMinutes: 12, spread: 2, least: 0.25, most: 4 };
// A shorter drive is mostly parking and walking, which belong to the stop and say nothing about a long road.
const SHORTEST_DRIVE_MINUTES = 2;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The factor that best turns `planned` into `actual` minutes. */
function factorOf(samples, { trustedMinutes, spread, least, most }) {
  const ratios = [1, ...samples.map(({ planned, actual }) => actual / planned)].sort((a, b) => a - b);
  const usual = clamp(1, ratios[(ratios.length - 1) >> 1], ratios[ratios.length >> 1]);
  const seen = samples.map(({ planned, actual }) =>
    clamp(actual, (planned * usual) / spread, planned * usual * spread),
  );
  const planned = sum(samples.map((sample) => sample.planned));
  return clamp((sum(seen) + trustedMinutes) / (planned + trustedMinutes), least, most);
}

/** Each door that the driver has reached today: `{to, from?, freeAt}`, with `from` if they came straight from a stop. */
export function callsMade({ visited, stops }) {
  const reached = [...visited, ...stops.filter((task) => task.arrivedAt).slice(0, 1)];
  return reached.flatMap((to, index) => {
    if (!to.arrivedAt) return [];
    const before = reached[index - 1];
    const freeAt = before ? Date.parse(before.finishedAt) : -Infinity;
    const cameStraight =
      before &&
      !before.approximate &&
      !to.erasedAt &&
      freeAt < Date.parse(to.arrivedAt) &&
      (!to.roundId || to.roundId === before.roundId);
    return { to, freeAt, ...(cameStraight && { from: before }) };
  });
}

function driveOf(call, legOf) {
  const planned = legOf(call).minutes;
  const minutesSince = (ms) => (Date.parse(call.to.arrivedAt) - ms) / MINUTE_MS;
  const sinceStart = minutesSince(Math.max(call.freeAt, Date.parse(call.to.startedAt)));
  // Some tap Start as they set off, after any break, and some only as they get there.
  return { planned, actual: sinceStart >= planned / 2 ? sinceStart : minutesSince(call.freeAt) };
}

/** Null where it is not over, or cannot be told from a wait for the window. */
function minutesAtDoor({ to, freeAt }) {
  const [from, until] = [Math.max(Date.parse(to.arrivedAt), freeAt), Date.parse(to.finishedAt)];
  const opensAt = Date.parse(to.windowStart);
  return until > from && !(from < opensAt && opensAt < until) ? (until - from) / MINUTE_MS : null;
}

/** `{driving, doors}`: what to multiply planned minutes by, after `callsMade`. */
export function paceOf(calls, legOf) {
  const drives = calls.map((call) => call.from && driveOf(call, legOf));
  const isLong = (drive) => drive?.planned >= SHORTEST_DRIVE_MINUTES;
  const driving = factorOf(drives.filter(isLong), DRIVING);
  const doors = calls.flatMap((call, index) => {
    const [minutes, drive, planned] = [minutesAtDoor(call), drives[index], call.to.serviceMinutes];
    const parking = drive && !isLong(drive) ? Math.max(0, drive.actual - drive.planned * driving) : 0;
    return minutes && planned > 0 ? { planned, actual: minutes + parking } : [];
  });
  return { driving, doors: factorOf(doors, DOORS) };
}
