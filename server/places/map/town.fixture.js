import { createSketch } from './osm/sketch.js';

/** A point of fictional Testhaven, in steps of about 100 m east and north of its corner. */
export const at = (east, north) => [10 + east / 700, 50 + north / 1100];

const box = (west, south, east, north) =>
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ].map((point) => at(...point));
const door = (number, street, more) => ({
  'addr:housenumber': number,
  ...(street && { 'addr:street': street }),
  ...more,
});
const member = (type, role) => (ref) => ({ type, ref, role });

/** Testhaven has the sea to its south, and an address of each kind that real extracts hold. */
export function testhaven({ mainStreet = 'Quay Street' } = {}) {
  const { node, way, relation, objects } = createSketch();
  way([at(0, 0), at(5, 0)], { highway: 'primary', name: mainStreet });
  way([at(5, 0), at(12, 0)], { highway: 'primary', name: mainStreet });
  way([at(5, 0), at(5, 8)], { highway: 'residential', name: 'Mill Lane' });
  way([at(12, 0), at(30, 0)], { highway: 'tertiary' });
  way([at(-5, -2), at(10, -2)], { natural: 'coastline' });
  way([at(10, -2), at(35, -2)], { natural: 'coastline' });
  way(box(4, -5, 6, -4), { natural: 'coastline' });
  node(at(6, 3), { place: 'town', name: 'Testhaven' });
  node(at(30, 2), { place: 'village', name: 'Farfield' });

  const border = box(-2, -2, 15, 10);
  const halves = [way(border.slice(0, 3)), way(border.slice(2).reverse())];
  const municipality = { type: 'boundary', boundary: 'administrative', admin_level: '8', name: 'Testhaven' };
  relation(halves.map(member('way', 'outer')), municipality);
  way(box(7, 4, 10, 7), { leisure: 'park' });

  node(
    at(1, 0.2),
    door('1', mainStreet, { 'addr:postcode': '1234', shop: 'bakery', name: 'Harbour Bakery' }),
  );
  way(box(2, 0.1, 2.4, 0.4), door('3;5', mainStreet, { building: 'yes' }));
  const walls = [
    member('way', 'outer')(way(box(3, 0.1, 4, 1.1))),
    member('way', 'inner')(way(box(3.3, 0.3, 3.8, 0.9))),
  ];
  relation(walls, door('7', mainStreet, { type: 'multipolygon', building: 'yes' }));
  node(at(5.2, 1), door('2', 'Mill Lane'));
  node(at(5.2, 4), door('8', 'Mill Lane'));
  way([at(5.2, 1), at(5.2, 4)], { 'addr:interpolation': 'even' });
  relation([member('node', 'house')(node(at(4.8, 6), door('9')))], {
    type: 'associatedStreet',
    name: 'Mill Lane',
  });
  node(at(29, 1), door('12', null, { 'addr:place': 'The Green' }));
  return objects();
}
