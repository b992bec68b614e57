const kinds = (table) =>
  new Map(Object.entries(table).flatMap(([kind, values]) => values.split(' ').map((value) => [value, kind])));

const ROAD_KINDS = kinds({
  motorway: 'motorway trunk',
  primary: 'primary',
  secondary: 'secondary',
  tertiary: 'tertiary motorway_link trunk_link primary_link secondary_link tertiary_link',
  street: 'residential unclassified living_street road',
  lane: 'service pedestrian busway',
  track: 'track',
  path: 'footway path cycleway steps bridleway',
});

const GROUND_KINDS = Object.entries({
  natural: kinds({ water: 'water', wood: 'wood scrub', green: 'grassland heath wetland' }),
  waterway: kinds({ water: 'riverbank dock' }),
  leisure: kinds({ green: 'park garden pitch golf_course playground recreation_ground' }),
  landuse: kinds({
    water: 'reservoir basin',
    wood: 'forest',
    green: 'grass village_green recreation_ground cemetery allotments orchard vineyard',
    built: 'residential commercial retail industrial',
  }),
  amenity: kinds({ paved: 'parking', built: 'school hospital university' }),
  aeroway: kinds({ paved: 'apron runway helipad', built: 'aerodrome' }),
  man_made: kinds({ pier: 'pier breakwater' }),
  highway: kinds({ paved: 'pedestrian footway service' }),
});

const BUSINESS_KEYS = ['shop', 'amenity', 'office', 'craft', 'tourism', 'healthcare', 'leisure', 'building'];
const STREET_FURNITURE = new Set(
  'information artwork viewpoint bench atm vending_machine post_box parking_entrance charging_station'.split(
    ' ',
  ),
);
const PLACE_KINDS = kinds({
  city: 'city',
  town: 'town',
  village: 'village',
  suburb: 'suburb borough quarter',
  hamlet: 'hamlet neighbourhood',
});

export const roadKind = (tags) => ROAD_KINDS.get(tags.highway);
export const isStreet = (tags) => ![undefined, 'track', 'path'].includes(roadKind(tags));
export const placeKind = (tags) => tags.name && PLACE_KINDS.get(tags.place);

export function groundKind(tags) {
  for (const [key, table] of GROUND_KINDS) if (table.has(tags[key])) return table.get(tags[key]);
}

/** Something with a name that could take a delivery. */
export const isBusiness = (tags) =>
  Boolean(tags.name) &&
  (tags.man_made === 'works' || BUSINESS_KEYS.some((key) => tags[key] && !STREET_FURNITURE.has(tags[key])));
