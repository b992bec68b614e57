import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { newTaskSchema } from '../tasks/schemas.js';
import { areaOf, doubtPin } from './area.js';
import { FIELDS } from './fields.js';
import { readLines } from './orders.fixture.js';

/** Each case is cells under `header`, and what `show` gives for them, after their state unless it is ready. */
function reads(header, show, cases, settings) {
  const read = cases.map((each) => {
    const cells = each.slice(0, -1);
    const [order] = readLines([`Address;${header}`, ['1 Probe Lane', ...cells]], settings).orders;
    const result = { error: 'error', check: `check ${show(order)}`, ready: `${show(order)}` }[order.state];
    return [...cells, result];
  });
  assert.deepEqual(read, cases);
}

const inParis = (time, format) => DateTime.fromISO(time, { zone: 'Europe/Paris' }).toFormat(format);
const hours = ({ windowStart, windowEnd }) => `${inParis(windowStart, 'H:mm')}-${inParis(windowEnd, 'H:mm')}`;
const whole = (order) => `${order.day} ${hours(order)} ${inParis(order.windowEnd, 'd')}`;
const all = (cells, result) => cells.map((cell) => [cell, result]);

test('times of day', () => {
  reads('Window start', hours, [
    ...all(['8h', '8', 8, '8 am', '8 Uhr', '0800', 800, '8:0:0', 1 / 3, '0,333333', '08:00 h'], '8:00-23:59'),
    ...all(['8h30', '8 h 30', '8.30', 8.3, '08:30:00.000', '8:30 a. m.', '830am'], '8:30-23:59'),
    ...all(['2 pm', '2PM', '14:00', '2:00:00 PM', '１４:００'], '14:00-23:59'),
    ...all(['12 pm', 'noon', 0.5], '12:00-23:59'),
    ...all(['12 am', '', 'n/a'], '0:00-23:59'),
    ...all(['25:00', '8:75', 'soon', 8.5, 32400, '#VALUE!'], 'error'),
  ]);
  reads('Before', hours, [['11h', '0:00-11:00']]);
});

test('windows in one cell', () => {
  reads('Window', hours, [
    ...all(
      ['9-12', '09:00 - 12:00', '9h–12h', '0900-1200', '9am to 12pm', '9-12pm', '9.00-12.00 Uhr'],
      '9:00-12:00',
    ),
    ...all(['de 9h à 12h', 'von 9 bis 12', 'between 9 and 12', 'entre las 9 y las 12'], '9:00-12:00'),
    ...all(['before 12', 'bis 12 Uhr', 'avant midi', 'AM', 'Vormittag', '< 12:00'], '0:00-12:00'),
    ...all(['after 2pm', 'ab 14 Uhr', 'à partir de 14h', '14:00-'], '14:00-23:59'),
    ['2-4 pm', '14:00-16:00'],
    ['11-1pm', '11:00-13:00'],
    ['Any time', '0:00-23:59'],
    ['9-5', 'check 9:00-17:00'],
    ['2-4', 'check 2:00-4:00'],
    ...all(['8-12, 14-18', '8h-12h / 14h-18h', '8-12 und 14-18'], 'check 8:00-12:00'),
    ['14:00-10:00', 'error'],
  ]);
  reads('Window', whole, [
    ...all(
      [
        '2030-12-12 10:00 - 2030-12-12 11:00',
        '2030-12-12 10:00-11:00',
        '12/12/2030 10h-11h',
        '2030-12-12T09:00:00Z/2030-12-12T05:00:00-05:00',
        'Thu 12 Dec 2030, 10 am - 11 am',
      ],
      '2030-12-12 10:00-11:00 12',
    ),
    ['22:00-02:00', '2030-01-31 22:00-2:00 1'],
    ['10:00-00:00', '2030-01-31 10:00-0:00 1'],
    ['17:00-09:00', 'check 2030-01-31 17:00-9:00 1'],
  ]);
});

test('windows keep the wall clock across a change to or from summer time', () => {
  reads(
    'Date;Window',
    ({ windowStart, windowEnd }) => `${windowStart.slice(5, 16)} ${windowEnd.slice(5, 16)}`,
    [
      ['2030-03-31', '9-12', '03-31T07:00 03-31T10:00'],
      ['2030-03-31', '', '03-30T23:00 03-31T21:59'],
      ['2030-03-30', '22h-6h', '03-30T21:00 03-31T04:00'],
      ['2030-03-31', '02:30-05:00', 'check 03-31T01:30 03-31T03:00'],
      ['2030-10-27', '', '10-26T22:00 10-27T22:59'],
    ],
  );
});

test('dates', () => {
  const written = [
    '15/02/2030',
    '2/15/2030',
    '15.2.30',
    '15-02-2030',
    '15/02',
    '15.02.',
    '2030/2/15',
    20300215,
  ];
  const named = [
    '15-Feb-30',
    'Feb 15th, 2030',
    'vendredi 15 février 2030',
    'Fr., 15. Februar 2030',
    '15 de febrero',
  ];
  reads('Date', whole, [
    ...all(
      [...written, ...named, 47529, '47529', '2030-02-15 00:00:00', 'Fri 15/02/2030'],
      '2030-02-15 0:00-23:59 15',
    ),
    ['2030-02-15T00:00:00.000Z', '2030-02-15 0:00-23:59 15'],
    [47529.375, '2030-02-15 9:00-23:59 15'],
    ['tomorrow', '2030-02-01 0:00-23:59 1'],
    ['15/02/2030 - 17/02/2030', '2030-02-15 0:00-23:59 17'],
    ['15/02/2020', 'check 2020-02-15 0:00-23:59 15'],
    ...all(['31/02/2030', '13/13/2030', '15/02/203', 'Friday', 12], 'error'),
  ]);
  reads('Date;Window', whole, [['2030-02-15', '2030-09-12', 'check 2030-09-12 0:00-23:59 12']]);
});

test('the whole column settles the order of day and month, or it is asked', () => {
  function read(dates, settings) {
    const { asks, orders } = readLines(
      ['Address;Date', ...dates.map((date, at) => [`${at} Lane`, date])],
      settings,
    );
    return asks.join() || orders.map(({ day, state }) => (state === 'error' ? state : day)).join(' ');
  }
  assert.equal(
    read(['3/9/2030', '15/02/2030', '16/02', 47529]),
    '2030-09-03 2030-02-15 2030-02-16 2030-02-15',
  );
  assert.equal(read(['3/9/2030', '2/15/2030']), '2030-03-09 2030-02-15');
  assert.equal(read(['4/4/2030']), '2030-04-04');
  assert.equal(read(['3/9/2030', '2030-02-15']), 'dateOrder');
  assert.equal(read(['3/9/2030', '15/02/2030', '2/15/2030']), 'dateOrder');
  assert.equal(read(['3/9/2030', '15/02/2030'], { dateOrder: 'mdy' }), '2030-03-09 error');
});

test('time at the door, loads, quantities and priorities', () => {
  reads('Duration', (order) => order.serviceMinutes, [
    ...all(['00:15:00', '15', 15, '0:15', '15 min', "15'", 'PT15M', '900s', 15 / 1440], '15'),
    ...all(['1h30', '1,5 h', '1 hour 30 minutes'], '90'),
    ['', '5'],
    [0, '0'],
    ['15:00', 'check 900'],
    ...all(['long', '-5'], 'error'),
  ]);
  reads('Service time (sec)', (order) => order.serviceMinutes, [[600, '10']]);
  reads('Weight (kg)', (order) => order.load, [
    ...all(['1250,5', '1,250.5', '1.250,50 kg', "1'250.5", '1.2505E+3', 1250.5], '1250.5'),
    ['1,250', 'check 1.25'],
    [1.255, '1.255'],
    ...all(['heavy', -1], 'error'),
  ]);
  reads('Item;Qty', ({ stock: [line], load }) => `${line?.expectedQty} ${line?.description} ${load}`, [
    ...['3', '3.0', '3,00', '3 pcs', 'x3'].map((cell) => ['Flour', cell, '3 Flour 0']),
    ['Flour', '', '1 Flour 0'],
    ['Flour', '39,482', 'check 1 Flour (39.482) 39.482'],
    ['Flour', '-2', 'error'],
  ]);
  reads('Items', ({ stock }) => stock.map((line) => `${line.expectedQty} ${line.sku}`), [
    ...all(['2 x Flour, 3 x Yeast', 'Flour x2; Yeast × 3'], '2 Flour,3 Yeast'),
  ]);
  reads('Priority', (order) => order.priority, [
    ['URGENT', 'high'],
    ['niedrig', 'low'],
    ['1', 'check normal'],
  ]);
});

test('phones and drivers', () => {
  const phone = (order) => order.customerPhone;
  reads('Phone', phone, [
    ...all([610549758, '610549758', '610549758.0', 33610549758, "'+33610549758"], '+33610549758'),
    ['06 10 54 97 58', '06 10 54 97 58'],
    [41791234567, '+41791234567'],
    ['3.36105E+10', 'check null'],
  ]);
  reads('Phone', phone, [[4155550123, '4155550123']], { timeZone: 'America/Denver' });
  reads('Phone', phone, [[212345678, '+390212345678']], { timeZone: 'Europe/Rome' });
  reads('Phone;Country', phone, [[791234567, 'CH', '+41791234567']]);
  reads('Driver', (order) => order.driverId, [
    ...all(['ADA MUSTER', 'Muster, Ada', 'Ada', 'van-1', '+33610000001', 610000001], 'ada'),
    ...all(['Muster', 'Cy'], 'check undefined'),
    ['Unassigned', 'undefined'],
  ]);
});

test('coordinates', () => {
  const pin = ({ lat, lng }) => `${lat} ${lng}`;
  reads('GPS', pin, [
    ...all(
      ['48.5,2.25', ' 48,5 ; 2,25 ', '48,5,2,25', '(48.5 2.25)', 'POINT(2.25 48.5)', `48°30'N 2°15'E`],
      '48.5 2.25',
    ),
    ['-122.4,37.8', '37.8 -122.4'],
    ['0,0', 'undefined undefined'],
    ...all(['48,5', 'here'], 'error'),
  ]);
  reads('Lat;Lng', pin, [
    ['49,173419', ' -0,37 ', '49.173419 -0.37'],
    [`48°30'S`, 'W 2.25', '-48.5 -2.25'],
    ['48.5, 2.25', '', '48.5 2.25'],
    [0, 0, 'undefined undefined'],
    [48.5, '', 'error'],
    [49173419, 2, 'error'],
  ]);
});

test('a pin is doubted by the rest, and swapped columns by where the firm works', () => {
  const paris = [0, 1, 2].map((step) => ({ lat: 48.8 + step / 10, lng: 2.3 }));
  const swapped = paris.map(({ lat, lng }) => ({ lat: lng, lng: lat }));
  const lyon = { lat: 45.76, lng: 4.83 };
  const area = areaOf([...paris, lyon], null, []);
  assert.equal(doubtPin(area, paris[0], true), null);
  assert.match(doubtPin(area, lyon, true).message, /km from the other orders/);
  for (const known of [areaOf(swapped, paris[1]), areaOf(swapped, null, [lyon])])
    assert.deepEqual(doubtPin(known, swapped[0], true).pin, paris[0]);
});

test('whatever the cells hold, a row that is not wrong is a valid task', () => {
  const piece = fc.constantFrom(...'0123456789-/.,: hT+x#"{['.split(''), '2030', 'pm', 'name:', 'null', '\n');
  const cell = fc.oneof(
    fc.string({ unit: piece }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    fc.string({ unit: 'binary' }),
  );
  const columns = fc.array(fc.tuple(fc.constantFrom(...FIELDS), cell), { maxLength: 3 });
  const isValid = fc.property(columns, (pairs) => {
    const fields = ['address', ...pairs.map(([field]) => field)];
    const { orders } = readLines([['1 Probe Lane', ...pairs.map((pair) => pair[1])]], {
      fields,
      headerLine: 0,
    });
    for (const { task } of orders.filter(({ state }) => state !== 'error'))
      newTaskSchema.parse({ lat: 1, lng: 1, ...task });
  });
  fc.assert(isValid, { seed: 30, numRuns: 500 });
});
