// Every zone's midnight falls on a quarter of an hour.
export const QUARTER_HOUR_MS = 15 * 60_000;
const QUARTERS_A_DAY = 96;
const REMEMBERED = 5000;

const zones = new Map();

function zoneOf(timeZone) {
  if (!zones.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    zones.set(timeZone, { format: new Intl.DateTimeFormat('en-US', options), days: new Map() });
  }
  return zones.get(timeZone);
}

/** The calendar day of a time (ISO or epoch ms) in a zone, as '2030-01-31'. Remembered, because Intl is slow. */
export function dayIn(timeZone, time) {
  const { format, days } = zoneOf(timeZone);
  const date = new Date(time);
  const quarter = Math.floor(date / QUARTER_HOUR_MS);
  if (!days.has(quarter)) {
    if (days.size >= REMEMBERED) days.clear();
    const [month, day, year] = format.format(date).match(/\d+/g);
    days.set(quarter, `${year.padStart(4, '0')}-${month}-${day}`);
  }
  return days.get(quarter);
}

/** The first and the last millisecond, `{from, to}`, of a calendar day in a zone. */
export function dayBounds(timeZone, day) {
  function firstQuarterWhere(test) {
    const midnight = Date.parse(day) / QUARTER_HOUR_MS;
    let [before, after] = [midnight - QUARTERS_A_DAY, midnight + 2 * QUARTERS_A_DAY];
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2);
      if (test(dayIn(timeZone, middle * QUARTER_HOUR_MS))) after = middle;
      else before = middle;
    }
    return after * QUARTER_HOUR_MS;
  }
  return { from: firstQuarterWhere((each) => each >= day), to: firstQuarterWhere((each) => each > day) - 1 };
}

/** When the calendar day of an epoch ms began in a zone. */
export const dayStartIn = (timeZone, ms) => dayBounds(timeZone, dayIn(timeZone, ms)).from;
