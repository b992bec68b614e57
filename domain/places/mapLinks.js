// Links are only read. None is ever opened, so a short link names nothing.
import { pinAt } from './pin.js';
import { readPlusCode } from './plusCodes.js';

const SCHEME = String.raw`(?:https?|maps|comgooglemaps|waze)://|(?:geo|google\.navigation): ?`;
const BARE_HOST = String.raw`(?:www|maps|google|waze|bing|yandex|openstreetmap|plus)\.[a-z.]+/`;
// A link ends at a space, unless that is before a further parameter, in a label's brackets or between coordinates.
const REST = String.raw`(?:.*(?:&\w+=|/@))?(?:\([^()]*\)|, (?=-?\d+\.\d)|[^\s>])*`;
const LINK = new RegExp(String.raw`(?:<|(?<!\S))((?:${SCHEME}|${BARE_HOST})${REST})>?`, 'i');
const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
// Also as Google's "loc:47.1,9.5" and "Depot@47.1,9.5", Waze's "ll.47.1,9.5" and Bing's "pos.47.1_9.5_Depot".
const PAIR = new RegExp(
  String.raw`^(?:loc:\s*|ll\.|pos\.|point\.|[^@]*@)?${DEGREES}\s*[,_~/]\s*${DEGREES}(?:$|[,;_/]|\s*\()`,
);
const PLACE_PARAMETERS = ['coordinate', 'sp', 'address', 'q', 'query', 'where1'];
const VIEW_PARAMETERS = ['ll', 'sll', 'center', 'cp', 'map'];

function decoded(text = '') {
  try {
    return readPlusCode(text) ? text : decodeURIComponent(text.replace(/\+/g, ' ')).trim();
  } catch {
    return '';
  }
}

function pointIn(text) {
  const [lat, lng] = PAIR.exec(text)?.slice(1).map(Number) ?? [];
  return pinAt(lat, lng) ?? readPlusCode(text);
}

const firstPointIn = (texts) => texts.map(pointIn).find(Boolean) ?? null;
const swapped = (pair) => pair.split(',').slice(0, 2).reverse().join();

/** What a link says of the `place` that it points at, best first, and of its `view`. */
function statementsOf(link) {
  const part = (pattern) => decoded(pattern.exec(link)?.slice(1).join());
  const parameter = (name) => part(new RegExp(`[?&#:]${name}=([^&#]*)`, 'i'));
  const lastOf = (text, separator) => text.split(separator).pop();

  if (/^[^?#]*\byandex\./.test(link)) {
    const place = [lastOf(parameter('rtext'), '~'), swapped(parameter('pt'))];
    return { place, view: [swapped(parameter('ll'))] };
  }
  const geo = part(/^geo:([^?]*)/i);
  const view = [
    part(/@(-?[\d.]+,-?[\d.]+)/),
    part(/#map=[\d.]+\/([^&]+)/),
    geo,
    ...VIEW_PARAMETERS.map(parameter),
  ];

  const stops = /\/maps\/dir\/([^?#]+)/
    .exec(link)?.[1]
    .split(/\/?(?:@|data=)/)[0]
    .split('/');
  if (stops) {
    const last = decoded(stops.slice(1).filter(Boolean).pop());
    // The data holds the position of each stop that Google has looked up, longitude first.
    const positions = [...link.matchAll(/!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)/g)].map(
      ([, lng, lat]) => `${lat},${lng}`,
    );
    const named = stops.filter((stop) => stop && !pointIn(decoded(stop)));
    return { place: [last, (last && positions.length === named.length && positions.pop()) || ''], view };
  }
  const destination = [
    parameter('destination'),
    lastOf(parameter('daddr'), ' to:'),
    lastOf(parameter('route'), ';'),
    lastOf(parameter('rtp'), '~').replace(/^adr\./, ''),
    parameter('to').replace(/^place\..*/, ''),
  ];
  if (destination.some(Boolean)) return { place: destination, view };
  const place = [
    // Google keeps places that were looked at earlier before the one that is meant.
    part(/^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/),
    parameter('mlat') && `${parameter('mlat')},${parameter('mlon')}`,
    ...PLACE_PARAMETERS.map(parameter),
    part(/\/(?:maps\/place|maps\/search|l|plus\.codes)\/([^/?#@]+)/),
    // Beside a search, Google's `ll` and the coordinates of a geo link only say where to look.
    parameter('q') && /^[^?#]*google/.test(link) ? '' : parameter('ll'),
    parameter('q') ? '' : geo,
  ];
  return { place, view };
}

/**
 * Null unless the text holds a link. Otherwise `{pin, text, view}`, any of which may be null: the point that it marks
 * or leads to, the address that it names, and the middle of the map that it shows. Map apps share a link with words
 * `beside` it. Those are part of the `text`, and are all there is to read if the link says nothing.
 */
export function readMapLink(typed) {
  const link = LINK.exec(typed)?.[1];
  if (!link) return null;
  const statements = statementsOf(link);
  const [pin, view] = [statements.place, statements.view].map(firstPointIn);
  const named = statements.place.find((statement) => statement && !PAIR.test(statement)) ?? '';
  const withLinkAs = (words) =>
    typed
      .replace(LINK, () => words)
      .trim()
      .replace(/\s*\n\s*/g, ', ');
  const beside = withLinkAs('');
  if (beside && !pin && !view && !named) return null;
  return { pin, text: withLinkAs(named) || null, view, beside };
}
