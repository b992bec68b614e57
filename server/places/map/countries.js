import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const round = (degrees) => Math.round(degrees * 1000) / 1000;

/** The atlas is spherical; on a flat map a ring that crosses the 180th meridian has to carry on past it. */
function flatten(ring) {
  let previous = ring[0][0];
  return ring.map(([lng, lat]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [round(previous), round(lat)];
  });
}

function onBothSides(rings) {
  const overhang = rings[0].find(([lng]) => Math.abs(lng) > 180);
  if (!overhang) return [rings];
  const shift = -360 * Math.sign(overhang[0]);
  return [rings, rings.map((ring) => ring.map(([lng, lat]) => [round(lng + shift), lat]))];
}

/** Every country but Antarctica, which Mercator cannot draw, as polygons of `kind: land`. */
export function countryOutlines() {
  const atlas = require('world-atlas/countries-50m.json');
  const features = require('topojson-client')
    .feature(atlas, atlas.objects.countries)
    .features.filter(({ properties }) => properties.name !== 'Antarctica')
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .flatMap((rings) => onBothSides(rings.map(flatten)))
    .map((coordinates) => ({
      type: 'Feature',
      properties: { kind: 'land' },
      geometry: { type: 'Polygon', coordinates },
    }));
  return { type: 'FeatureCollection', features };
}
