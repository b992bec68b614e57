import { getCountryForTimezone } from 'countries-and-timezones';

/** An organisation is taken to be in the country of its time zone. UTC has none, and then it is where it `worksIn`. */
export const countryOf = ({ timeZone, worksIn }) =>
  getCountryForTimezone(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone)?.id ??
  worksIn;
