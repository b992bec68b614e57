import * as z from 'zod';

const sizeSentence = (label, min, max) => {
  if (min <= 1) return `${label} can be ${max} characters at most.`;
  return `${label} must be ${min}–${max} characters.`;
};

/** Trimmed text. `label` starts the sentences: "Title must be 3–80 characters." */
export const text = (label, min, max) =>
  z
    .string({ error: ({ input }) => `${label} ${input == null ? 'is required' : 'must be text'}.` })
    .trim()
    .min(min, min === 1 ? `${label} is required.` : sizeSentence(label, min, max))
    .max(max, sizeSentence(label, min, max))
    .refine((value) => !value.includes('\0'), `${label} holds a character that cannot be stored.`);

/** Text that may be left out; blank becomes null. */
export const optionalText = (label, max) =>
  text(label, 0, max)
    .transform((value) => value || null)
    .nullish();

export const wholeNumber = (label, min, max) => {
  const error = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int({ error }).min(min, error).max(max, error);
};

export const amount = (label, max) => {
  const error = `${label} must be a number from 0 to ${max}.`;
  return z.number({ error }).min(0, error).max(max, error);
};

/** A task's `version` or `attempt`, which has to fit a database integer. */
export const counter = (label) => wholeNumber(label, 0, 2 ** 31 - 1);

export const flag = (label) => z.boolean({ error: `${label} must be true or false.` });

/** A flag in a query string. */
export const yesOrNo = z.stringbool({ error: 'Use true or false.' });

export const choice = (label, values) =>
  z.enum(values, { error: `${label} must be one of: ${values.join(', ')}.` });

export const list = (label, item, max) =>
  z.array(item, { error: `${label} must be a list.` }).max(max, `${label} can be ${max} at most.`);

export const allDifferent = (values) => new Set(values).size === values.length;

export const id = z.string({ error: 'An id is required.' }).regex(/^[\w.-]{1,128}$/, 'That is not an id.');

/** An ISO 8601 time with any offset, given back in UTC with milliseconds. */
export function time(label) {
  const error = `${label} must be a date and time such as 2030-01-31T09:00:00Z.`;
  const iso = (precision) => z.iso.datetime({ offset: true, abort: true, precision, error });
  // Java leaves the seconds out when they are zero.
  return z
    .union([iso(), iso(z.TimePrecision.Minute)], { error })
    .transform((value) => new Date(value).toISOString());
}

const degrees = (label, limit) => {
  const error = `${label} must be a number from -${limit} to ${limit}.`;
  return z.number({ error }).min(-limit, error).max(limit, error);
};
export const latitude = degrees('Latitude', 90);
export const longitude = degrees('Longitude', 180);

/** `lat,lng` in a query string. */
const POINT_SENTENCE = 'Give a point as latitude,longitude.';
export const point = z
  .string(POINT_SENTENCE)
  .regex(/^\s*-?[\d.]+\s*,\s*-?[\d.]+\s*$/, POINT_SENTENCE)
  .transform((value) => {
    const [lat, lng] = value.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(z.object({ lat: latitude, lng: longitude }));

const EMAIL_SENTENCE = 'Enter an e-mail address such as name@example.com.';
export const email = z
  .string({ error: EMAIL_SENTENCE })
  .trim()
  .toLowerCase()
  .max(254, EMAIL_SENTENCE)
  .regex(/^[^\s@,;<>\0]+@[^\s@,;<>.\0]+(\.[^\s@,;<>.\0]+)+$/, EMAIL_SENTENCE);

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
const ZONE_SENTENCE = 'Enter a time zone such as Europe/Dublin.';
export const timeZone = z.string({ error: ZONE_SENTENCE }).trim().refine(isTimeZone, ZONE_SENTENCE);

const LIMIT_SENTENCE = 'The limit must be a whole number from 1 to 500.';
export const MAX_PAGE = 500;
export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce
    .number({ error: LIMIT_SENTENCE })
    .int(LIMIT_SENTENCE)
    .min(1, LIMIT_SENTENCE)
    .max(MAX_PAGE, LIMIT_SENTENCE)
    .default(100),
});
