// A fictional firm's 150 orders, in a workbook as untidy as real ones are, and the addresses of its fictional town.
import { workbookOf } from '../../server/imports/imports.fixture.js';
import { DEPOT } from './firm.js';

const STREETS = ['Anchor', 'Bellows', 'Cooper', 'Drover', 'Ferry', 'Granary'].map((name) => `${name} Street`);
const TRADES = ['Bäckerei', 'Café', 'Chemist', 'Florist', 'Grocer'];
const WINDOWS = ['', '12-17', '12h-18h', '13:00 - 17:30', 'before 6 pm', '1200-1900'];

export const DOORS = Array.from({ length: 150 }, (_, at) => ({
  street: STREETS[at % 6],
  number: Math.floor(at / 6) + 1,
  lat: Number((DEPOT.lat + (at % 6) / 500).toFixed(5)),
  lng: Number((DEPOT.lng - Math.floor(at / 6) / 1500).toFixed(5)),
}));

export const ADDRESSES_CSV = ['street,number,city,lat,lng']
  .concat(DOORS.map(({ street, number, lat, lng }) => [street, number, 'Quayford', lat, lng].join()))
  .join('\n');

const HEADER = [
  'Order No. ',
  'Kunde',
  'House number',
  'Street',
  'Town',
  'Date',
  'Time window',
  'Service time',
  'Lat',
  'Lng',
  'Item',
  'Qty',
  'Driver',
  'Margin',
];

// Three to check and two that are wrong, by their place among the orders.
const FLAWS = {
  10: { Street: 'Frery Street' },
  40: { Lat: `${DOORS[40].lng}`, Lng: `${DOORS[40].lat}` },
  70: { Driver: 'Zoltan' },
  100: { 'Time window': 'soonish' },
  130: { 'House number': '', Street: 'Qqqq', Town: '' },
};

/** Half of the orders have no date, and the others have `day`. */
export function morningWorkbook(day) {
  const lines = DOORS.flatMap(({ street, number, lat, lng }, at) => {
    const order = {
      'Order No. ': at % 2 ? 1001 + at : ` ${1001 + at}`,
      Kunde: `${TRADES[at % 5]} ${at + 1}`,
      'House number': number,
      Street: at % 7 ? street : street.toUpperCase().replace('STREET', 'ST.'),
      Town: 'Quayford',
      Date: at % 2 ? day : '',
      'Time window': WINDOWS[at % 6],
      'Service time': at % 3 ? 2 : '00:02:00',
      ...(at % 25 === 3 && { Lat: `${lat}`.replace('.', ','), Lng: `${lng}`.replace('.', ',') }),
      Item: 'Flour',
      Qty: 1 + (at % 4),
      Margin: '12%',
      ...FLAWS[at],
    };
    return [order, ...(at % 20 === 5 ? [{ Item: 'Yeast', Qty: 2 }] : []), ...(at % 50 === 49 ? [{}] : [])];
  });
  const total = { 'Order No. ': 'Total', Qty: 389 };
  return workbookOf({
    'Read me': [['Ask the office before changing this file']],
    Orders: [
      ['Quay Deliveries: morning run'],
      [],
      HEADER,
      ...[...lines, total].map((line) => HEADER.map((name) => line[name])),
    ],
  });
}
