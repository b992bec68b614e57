// GeoJSON with one feature on each line, as OpenAddresses publishes it.
import { fieldsNamed, problem, readRow } from './addressRows.js';

const LONGEST_LINE = 1_000_000;
const RECORD_SEPARATOR = '\x1e';
const NOT_A_FEATURE = 'this is not one whole GeoJSON feature. The file must have one on each line.';

const bare = (text) => text.replace(RECORD_SEPARATOR, '').trim();

export async function isJson(file) {
  for await (const text of file.stream()) return bare(text).startsWith('{');
  return false;
}

/** Unlike `readline`, this does not wait for the end of a whole country on one line. */
async function* linesOf(file) {
  let unfinished = '';
  for await (const text of file.stream()) {
    const lines = (unfinished + text).split('\n');
    unfinished = lines.pop();
    yield* lines;
    if (unfinished.length > LONGEST_LINE) break;
  }
  yield unfinished;
}

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export async function* featureRows(file) {
  let line = 0;
  let layout = {};
  for await (const text of linesOf(file)) {
    line += 1;
    if (text.length > LONGEST_LINE) throw problem(line, NOT_A_FEATURE);
    if (!bare(text)) continue;
    const { type, geometry, properties } = parsed(bare(text)) ?? {};
    if (type !== 'Feature') throw problem(line, NOT_A_FEATURE);
    const titles = ['lng', 'lat', ...Object.keys(properties ?? {})];
    if (layout.key !== titles.join()) {
      // The point counts, and not a copy of it among the properties.
      const fields = fieldsNamed(titles).map((field, at, all) =>
        field === 'suffix' || all.indexOf(field) === at ? field : undefined,
      );
      layout = { key: titles.join(), fields };
    }
    const point = geometry?.type === 'Point' ? geometry.coordinates : null;
    const values = [point?.[0], point?.[1], ...Object.values(properties ?? {})];
    yield {
      line,
      ...readRow(
        layout.fields,
        values.map((value) => (typeof value === 'object' ? '' : String(value ?? ''))),
      ),
    };
  }
}
