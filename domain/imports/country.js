import { getCountryForTimezone } from 'countries-and-timezones';

/** An organisation is taken to be in the country of its time zone. UTC has none, and then it is where it `worksIn`. */
export const countryOf = ({ timeZone, worksIn }) =>
  getCountryForTimezone(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone)?.id ??
  worksIn;

const CODE_PAGES = {
  cp1250: 'AL BA CZ HR HU MD ME PL RO RS SI SK',
  cp1251: 'BG BY KG KZ MK MN RU TJ UA',
  cp1253: 'CY GR',
  cp1254: 'AZ TR',
  cp1255: 'IL',
  cp1256: 'AE BH EG IQ IR JO KW LB LY OM PS QA SA SD SY YE',
  cp1257: 'EE LT LV',
  cp874: 'TH',
  cp932: 'JP',
  cp949: 'KR',
  gb18030: 'CN',
  big5hkscs: 'HK MO TW',
};

/** The encoding in which Excel saves a plain CSV in a country. */
export const codePageOf = (country) =>
  Object.keys(CODE_PAGES).find((name) => CODE_PAGES[name].split(' ').includes(country)) ?? 'cp1252';
