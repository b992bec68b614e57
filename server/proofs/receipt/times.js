/** Times in the organisation's zone, each with the offset in force at that moment. */
export function timeFormats(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'longOffset',
  });

  function split(iso) {
    const part = Object.fromEntries(
      format.formatToParts(new Date(iso)).map(({ type, value }) => [type, value]),
    );
    return {
      date: `${part.day} ${part.month} ${part.year}`,
      time: `${part.hour}:${part.minute}`,
      second: part.second,
      offset: `UTC${part.timeZoneName.slice(3) || '+00:00'}`,
    };
  }

  return {
    moment(iso) {
      const { date, time, second, offset } = split(iso);
      return `${date}, ${time}:${second} ${offset}`;
    },
    span(fromIso, toIso) {
      const [from, to] = [split(fromIso), split(toIso)];
      if (from.date === to.date && from.offset === to.offset) {
        return `${from.date}, ${from.time}–${to.time} ${to.offset}`;
      }
      return `${from.date}, ${from.time} ${from.offset} to ${to.date}, ${to.time} ${to.offset}`;
    },
  };
}
