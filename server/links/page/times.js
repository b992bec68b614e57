const DAY_MS = 86_400_000;
const NEAR_DAYS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// The page is in English, so only an English locale may choose how days and hours are written.
const LOCALE = /^en(-[A-Z]{2})?\b/.exec(navigator.language)?.[0] ?? 'en-GB';

/** Words times as they are where the firm delivers. */
export function timesIn(timeZone, nowMs) {
  const formatOf = (options) => new Intl.DateTimeFormat(LOCALE, { timeZone, ...options });
  const clocks = formatOf({ timeStyle: 'short' });
  const days = formatOf({ weekday: 'short', day: 'numeric', month: 'short' });
  const partsOf = (time, options) =>
    Object.fromEntries(
      formatOf(options)
        .formatToParts(new Date(time))
        .map(({ type, value }) => [type, value]),
    );

  function dayNumber(time) {
    const { year, month, day } = partsOf(time);
    return Date.UTC(year, month - 1, day) / DAY_MS;
  }

  const clock = (time) => clocks.format(new Date(time));
  const day = (time) => NEAR_DAYS[dayNumber(time) - dayNumber(nowMs)] ?? days.format(new Date(time));
  const moment = (time) => `${day(time)}, ${clock(time)}`;
  const isOneDay = (from, to) => dayNumber(from) === dayNumber(to);
  const hours = (from, to) =>
    isOneDay(from, to) ? clocks.formatRange(new Date(from), new Date(to)) : `${clock(from)} – ${clock(to)}`;
  const isReadersZone = clock(nowMs) === formatOf({ timeStyle: 'short', timeZone: undefined }).format(nowMs);

  return {
    clock,
    day,
    moment,
    hours,
    span: (from, to) =>
      isOneDay(from, to) ? `${day(from)}, ${hours(from, to)}` : `${moment(from)} – ${moment(to)}`,
    zoneNote: !isReadersZone && `Times are in ${partsOf(nowMs, { timeZoneName: 'long' }).timeZoneName}.`,
  };
}
