// Every customer and address here is fictional.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readSheets } from '../../../domain/imports/orders.fixture.js';
import { workbookOf } from '../imports.fixture.js';
import { openSource } from './open.js';

const read = async (content, settings) =>
  readSheets(await openSource({ bytes: Buffer.from(content) }), settings);
const tasksIn = async (content) =>
  (await read(content)).orders.map(({ task, state }) => ({ ...task, state }));

const ROWS = [
  ['Référence', 'Client', 'Adresse', 'Téléphone', 'Lat', 'Lng', 'Commentaire'],
  [
    'A1',
    'Café Müller',
    '3 allée Inventée, Caen',
    '0610549758',
    '49,173419',
    '-0,37',
    'Pizza 12"; côté cour\nSonner',
  ],
  ['A2', 'Épicerie Noël', '4 rue Fictive'],
];
const csv = (delimiter, end = '\r\n') =>
  ROWS.map((cells) =>
    cells
      .map((cell) =>
        /["\n]/.test(cell) || cell.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell,
      )
      .join(delimiter),
  ).join(end);

test('every encoding, delimiter and kind of workbook gives the same tasks', async () => {
  const wanted = await tasksIn(csv(','));
  assert.deepEqual(
    [wanted[0].lat, wanted[0].instructions, wanted[1].customerName],
    [49.173419, ROWS[1][6], ROWS[2][1]],
  );
  const files = {
    windows: iconv.encode(csv(';'), 'windows-1252'),
    unicodeText: iconv.encode(csv('\t'), 'utf-16le', { addBOM: true }),
    bigEndian: iconv.encode(csv(','), 'utf-16be', { addBOM: true }),
    declared: `\ufeffsep=|\r\n${csv('|')}`,
    titled: `Orders, Monday, north\nPrinted, at, six\n\n${csv(';', ';;\n')}\n;;;; ;;\n`,
    oldMac: csv(',', '\r'),
    ...Object.fromEntries(
      ['xlsx', 'xls', 'ods', 'xlml'].map((bookType) => [
        bookType,
        workbookOf({ Orders: ROWS }, { bookType }),
      ]),
    ),
  };
  for (const [name, content] of Object.entries(files)) assert.deepEqual(await tasksIn(content), wanted, name);
});

test('one accent in a long file is read right', async () => {
  const text = `Name,Address,Notes\nJosé,1 Lane,${'Leave it at the side of the house. '.repeat(9)}`;
  for (const encoding of ['utf-8', 'windows-1252'])
    assert.equal((await tasksIn(iconv.encode(text, encoding)))[0].customerName, 'José');
});

test('a plain CSV is read in the code page of the firm’s country', async () => {
  const names = [
    ['PL', 'windows-1250', 'Łukasz Żak'],
    ['UA', 'windows-1251', 'Анна Коваль'],
    ['GR', 'windows-1253', 'Μαρία Δήμου'],
    ['TR', 'windows-1254', 'Ayşe Doğan'],
    ['IL', 'windows-1255', 'דנה לוי'],
    ['EG', 'windows-1256', 'مخبز النور'],
    ['LT', 'windows-1257', 'Rūta Žemaitė'],
    ['TH', 'windows-874', 'ร้านดอกไม้'],
    ['JP', 'shift_jis', 'すずき商店'],
    ['KR', 'euc-kr', '서울 꽃집'],
    ['CN', 'gbk', '王伟商店'],
    ['TW', 'big5', '陳記麵店'],
    ['ES', 'windows-1252', 'José Peña'],
  ];
  for (const [country, codePage, name] of names)
    for (const encoding of [codePage, 'utf-8']) {
      const bytes = iconv.encode(`Name,Address\n${name},1 Lane`, encoding);
      const { orders } = readSheets(await openSource({ bytes, country }));
      assert.equal(orders[0].task.customerName, name, encoding);
    }
});

test('a list of addresses keeps its commas, and a line that spills over is marked', async () => {
  assert.equal((await tasksIn('Address\n1 Lane, Caen\n2 Lane, Caen'))[0].address, '1 Lane, Caen');
  assert.deepEqual(
    (await tasksIn('Name,Address\nAda,1 Lane,,\nBo,2 Lane, Caen')).map(({ state }) => state),
    ['ready', 'check'],
  );
});

test('date, time, formatted, merged, formula and hidden cells', async () => {
  const as = (z, v) => ({ t: 'n', v, z });
  const rows = (serial) => [
    ['Ref', 'Street', 'Zip', 'Date', 'Window', null, 'Duration', 'SKU'],
    [null, null, null, null, 'From', 'To'],
    [
      as('"A-"000', 7),
      { t: 's', v: '1 Lane', f: 'Z1' },
      as('00000', 1067),
      as('m/d/yy', serial),
      as('h:mm', 0.375),
      as('h:mm AM/PM', 0.7083333),
      as('[h]:mm:ss', 1 / 96),
      'T1',
    ],
    [null, null, null, null, null, null, null, 'T2'],
    ['B', { t: 'e', v: 0x2a }],
    ['C', { t: 'n', f: 'Z1' }],
    ['D', '4 Lane'],
  ];
  for (const [date1904, serial] of [
    [false, 47551],
    [true, 47551 - 1462],
  ]) {
    function adjust(book) {
      const down = (c, r) => ({ s: { c, r }, e: { c, r: r + 1 } });
      Object.assign(book.Sheets.Orders, {
        '!merges': [down(0, 0), down(0, 2), down(1, 2)],
        '!rows': Object.assign([], { 6: { hidden: true } }),
      });
      book.Workbook = { WBProps: { date1904 } };
    }
    const [first, ...others] = await tasksIn(workbookOf({ Orders: rows(serial) }, { adjust }));
    assert.deepEqual(
      [
        first.reference,
        first.address,
        first.windowStart,
        first.windowEnd,
        first.serviceMinutes,
        first.stock.length,
        first.state,
      ],
      ['A-007', '1 Lane, 01067', '2030-03-09T08:00:00.000Z', '2030-03-09T16:00:00.000Z', 15, 2, 'ready'],
    );
    assert.deepEqual(
      others.map(({ state }) => state),
      ['error', 'error', 'check'],
    );
  }
});

test('the sheet with the orders is found, and asked when two have some', async () => {
  const sheets = { Cover: [['Orders of the week']], Old: ROWS, Empty: [], Monday: ROWS };
  const adjust = (book) => (book.Workbook = { Sheets: [{}, { Hidden: 1 }] });
  const found = await read(workbookOf(sheets, { adjust }));
  assert.deepEqual([found.sheet, found.asks], ['Monday', []]);
  assert.deepEqual((await read(workbookOf(sheets))).asks, ['sheet']);
  assert.deepEqual((await read(workbookOf(sheets), { sheet: 'Old' })).asks, []);
});

test('a file that cannot be read is refused with the cause', async () => {
  function claiming(size) {
    const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(100_000) }));
    zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
    return zip;
  }
  for (const [content, code, message] of [
    ['Name,Address\nAda,1 Lane\nBo,"2 Lane\nCy,3 Lane', 'validation', /quotation mark on line 3/],
    [' \n;;\n', 'validation', /empty/],
    ['%PDF-1.7', 'unsupported_media', /no spreadsheet/],
    [workbookOf({ Orders: ROWS }).subarray(0, 900), 'unsupported_media', /damaged/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'unsupported_media', /Save it again as .xlsx or CSV/],
    [claiming(2e9), 'too_large', /far more/],
    [claiming(10), 'unsupported_media', /damaged/],
  ])
    await assert.rejects(read(content), { code, message });
});
