// Every zone's midnight falls on a quarter of an hour.
const QUARTER_HOUR_MS = 15 * 60_000;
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

/** When the calendar day of an epoch ms began in a zone. */
export function dayStartIn(timeZone, ms) {
  const day = dayIn(timeZone, ms);
  let start = Math.floor(ms / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  while (dayIn(timeZone, start - 1) === day) start -= QUARTER_HOUR_MS;
  return start;
}
