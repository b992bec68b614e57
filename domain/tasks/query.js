import * as z from 'zod';
import { PRIORITIES, STATUSES } from './statuses.js';
import { choice, id, pageQuery, point, text, time, timeZone, yesOrNo } from '../fields.js';

export const commaList = (item) =>
  z
    .string()
    .max(200)
    .transform((value) => value.split(',').map((part) => part.trim().toLowerCase()))
    .pipe(z.array(item));

const DAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

// ISO numbers Sunday 7 and JavaScript 0; they agree on every other day, so both are taken.
const isoWeekday = (day) =>
  /^[0-7]$/.test(day)
    ? Number(day) || 7
    : DAY_NAMES.findIndex((name) => [name, name.slice(0, 3)].includes(day)) + 1;

const weekday = z
  .string()
  .transform(isoWeekday)
  .refine((day) => day > 0, 'Weekdays are 1 (Monday) to 7 (Sunday), or names such as mon.');

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time of day such as 08:30.');

const DISTANCE_SENTENCE = 'The distance must be a number of kilometres above 0.';

const filters = z
  .object({
    status: commaList(choice('A status', STATUSES)),
    priority: commaList(choice('A priority', PRIORITIES)),
    from: time('From'),
    to: time('To'),
    finishedFrom: time('Finished from'),
    finishedTo: time('Finished to'),
    onTime: yesOrNo,
    assigneeId: id,
    roundId: id,
    reference: text('The reference', 0, 60),
    q: text('The search', 0, 200),
    needsAction: yesOrNo,
    outstanding: yesOrNo,
    weekdays: commaList(weekday),
    timeFrom: timeOfDay,
    timeTo: timeOfDay,
    timeZone,
    near: point,
    maxKm: z.coerce.number({ error: DISTANCE_SENTENCE }).positive(DISTANCE_SENTENCE),
  })
  .partial();

/** The query string of `GET /tasks` and `GET /history`, read into the shape that `taskMatcher` takes. */
export const taskQuerySchema = filters
  .extend(pageQuery.shape)
  .refine(({ near, maxKm }) => maxKm === undefined || near !== undefined, {
    path: ['near'],
    error: 'A maximum distance needs a point to measure from.',
  });

/** The reverse: a query as the parameters of a request. */
export function taskQueryParams({ near, ...rest }) {
  const params = { ...rest, near: near && `${near.lat},${near.lng}` };
  return Object.fromEntries(
    Object.entries(params)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, value]) => value !== ''),
  );
}
