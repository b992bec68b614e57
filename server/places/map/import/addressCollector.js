import path from 'node:path';
import { isBusiness, isStreet, placeKind } from '../osm/tags.js';
import { centreOf, lengthOf } from '../shapes.js';
import { interpolatedDoors } from './interpolation.js';
import { createTownFinder } from './townFinder.js';
import { createWorkFile } from './workFile.js';

const SCHEMA = `
  create table entries (kind, source, lat, lng, street, number, postcode, city, name, approximate, length, town);
  create table street_members (source primary key, street) without rowid;
  create table interpolations (json);
  begin`;

const NAME_STREETS = `
  update entries set street = members.street from street_members members
    where entries.street = '' and members.source = entries.source;
  create index entries_source on entries (source) where kind = 'door'`;

// What all the doors of a street that say so agree on also holds for those that are silent.
const FILL_TOWNS = `
  delete from entries where kind = 'door' and street = '';
  update entries set town = town_at(lng, lat);
  create table agreed as select street, town,
      iif(count(distinct nullif(city, '')) = 1, max(city), '') city,
      iif(count(distinct nullif(postcode, '')) = 1, max(postcode), '') postcode
    from entries where kind = 'door' group by street, town;
  create index agreed_street on agreed (street, town);
  update entries set
      city = iif(entries.city = '', agreed.city, entries.city),
      postcode = iif(entries.postcode = '', agreed.postcode, entries.postcode)
    from agreed where agreed.street = entries.street and agreed.town = entries.town;
  update entries set city = town where city = '';
  commit`;

const COLUMNS = 'kind, lat, lng, street, number, postcode, city, name, approximate';
// A street is pinned on the longest of its ways in each town.
const LIST = `
  select ${COLUMNS} from entries where kind != 'street'
  union all
  select ${COLUMNS} from (select *, max(length) from entries where kind = 'street' group by street, city)
  order by city, street, approximate`;

const BLANK = {
  source: '',
  street: '',
  number: '',
  postcode: '',
  city: '',
  name: '',
  approximate: 0,
  length: 0,
};
const WHOLE_TOWNS = ['city', 'town', 'village'];

const clean = (text = '') => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
const streetOf = (tags) => clean(tags['addr:street'] ?? tags['addr:place']);
const numbersOf = (tags) =>
  tags['addr:housenumber']
    ?.split(/[;,](?=\s*\d)/)
    .map(clean)
    .filter(Boolean) ?? [];

function entriesOf({ tags, geometry }) {
  const name = tags.name && clean(tags.name);
  const isLine = geometry.type === 'MultiLineString';
  if (name && (isStreet(tags) || tags.place === 'square')) {
    return [
      {
        kind: 'street',
        street: name,
        approximate: 1,
        length: isLine ? lengthOf(geometry.coordinates[0]) : 0,
      },
    ];
  }
  if (placeKind(tags) && geometry.type === 'Point') {
    return [{ kind: 'place', name, city: WHOLE_TOWNS.includes(tags.place) ? name : '', approximate: 1 }];
  }
  const numbers = numbersOf(tags);
  const entries = numbers.map((number) => ({ kind: 'door', number }));
  if (isBusiness(tags) && !isLine) entries.push({ kind: 'business', name, number: numbers[0] ?? '' });
  return entries.map((entry) => ({
    ...entry,
    street: streetOf(tags),
    postcode: clean(tags['addr:postcode']),
    city: clean(tags['addr:city']),
  }));
}

/** Gathers an extract's doors, businesses, streets and places on disk, and completes them once all are known. */
export function createAddressCollector({ scratch }) {
  const db = createWorkFile(path.join(scratch, 'entries.db'), SCHEMA);
  const insert = db.prepare(`insert into entries values
    (@kind, @source, round(@lat, 7), round(@lng, 7), @street, @number, @postcode, @city, @name, @approximate, @length, '')`);
  const insertMember = db.prepare('insert or ignore into street_members values (?, ?)');
  const insertInterpolation = db.prepare('insert into interpolations values (?)');
  const towns = createTownFinder();

  function interpolate() {
    const doorOf = db.prepare("select * from entries where kind = 'door' and source = ?");
    for (const json of db.prepare('select json from interpolations').pluck().iterate()) {
      for (const door of interpolatedDoors(JSON.parse(json), (id) => doorOf.get(`node${id}`)))
        insert.run(door);
    }
  }

  return {
    add(feature) {
      const { type, id, tags, refs, geometry } = feature;
      towns.add(feature);
      const [rule, line] = [tags['addr:interpolation'], geometry.coordinates[0]];
      if (rule && geometry.type === 'MultiLineString' && line.length === refs.length) {
        insertInterpolation.run(JSON.stringify({ rule, street: streetOf(tags), refs, line }));
      }
      for (const entry of entriesOf(feature)) {
        const [lng, lat] = centreOf(geometry);
        insert.run({ ...BLANK, ...entry, source: type + id, lat, lng });
      }
    },
    /** In France above all, a relation and not the door names the street. */
    addRelation({ tags, members }) {
      if (tags.type !== 'associatedStreet' || !tags.name) return;
      for (const { type, ref, role } of members)
        if (role === 'house') insertMember.run(type + ref, clean(tags.name));
    },
    finish() {
      db.exec(NAME_STREETS);
      interpolate();
      db.function('town_at', towns.finish()).exec(FILL_TOWNS);
    },
    /**
     * `{kind, lat, lng, street, number, postcode, city, name, approximate}`, by city and street, with '' for what is
     * not known. `kind` is `door`, `business`, `street` or `place`.
     */
    *list() {
      for (const row of db.prepare(LIST).iterate()) yield { ...row, approximate: row.approximate === 1 };
    },
    close: () => db.close(),
  };
}
