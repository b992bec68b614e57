import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { openAddressFile } from './addressFile.js';

const folder = await mkdtemp(path.join(tmpdir(), 'dispatch-addresses-'));
after(() => rm(folder, { recursive: true }));

async function read(content) {
  const name = path.join(folder, 'addresses.csv');
  await writeFile(name, content);
  const file = await openAddressFile(name);
  const addresses = [];
  for await (const address of file.addresses()) addresses.push(address);
  return { ...file, addresses };
}

const HEADER = 'lat,lng,number,street,city,postcode\n';
const ROW = '47.5,-9.25,4bis,Rue Émile,Port Vert,98000\n';
const ADDRESS = {
  lat: 47.5,
  lng: -9.25,
  number: '4bis',
  street: 'Rue Émile',
  city: 'Port Vert',
  postcode: '98000',
};

test('a file as people save it reads like a clean one', async () => {
  const files = {
    clean: HEADER + ROW,
    OpenAddresses:
      'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE,HASH\r\n-9.25,47.5,4bis,Rue Émile,,Port Vert,98000,a1',
    spreadsheet:
      '\ufeffAddresses, 2027;;\r\n;;\r\nLat;Lng;Number;Street;City;Post code\r\n\r\n47,5;−9,25;4bis;Rue Émile;Port Vert;98.000\r\n;;;;;\r\n',
    quotedTitle: `"Depot" list\n${HEADER}${ROW}`,
    tabs: (HEADER + ROW).replaceAll(',', '\t'),
    spaced: `${HEADER} 47.5 , -9.25, "4bis" ,Rue  E\u0301mile ,Port\u00a0Vert,98000.0\n`,
    amounts: `${HEADER}４７.５,"-9,25",4bis,Rue Émile,Port Vert,"98,000"\n`,
  };
  for (const [name, content] of Object.entries(files))
    assert.deepEqual((await read(content)).addresses, [ADDRESS], name);
});

test('a row with no usable place is skipped, with its line and cause', async () => {
  const { addresses, examples } = await read(
    `${HEADER}\n,,1,A,,\n95,9,1,A,,\n0,0,1,A,,\n47,#REF!,1,A,,\n47,9,1,NULL,,\n${ROW}`,
  );
  assert.deepEqual(addresses, [ADDRESS]);
  assert.deepEqual(examples, [
    'Line 3: no coordinates',
    'Line 4: "95" is not a latitude from -90 to 90',
    'Line 5: no coordinates',
    'Line 6: "#REF!" is not a longitude from -180 to 180',
    'Line 7: no street',
  ]);
});

test('a file that cannot be trusted is refused, with its line and cause', async () => {
  const cases = [
    [Buffer.from(HEADER + ROW, 'latin1'), /^Line 2: .*not UTF-8/],
    [Buffer.from(`\ufeff${HEADER}`, 'utf16le'), /^Line 1: .*not UTF-8/],
    [`${HEADER}${ROW}47,5,9,25,4,Lane,,\n`, /^Line 3: 8 values, but the header has 6/],
    [`${HEADER}${ROW}47.5,9.25,4,"Lane,,\n${ROW}`, /^Line 3: a quote/],
    [`Title\nlon,${HEADER}`, /^Line 2: two columns could be "lng"/],
    ['lat,number,street\n', /^Line 1: the header has no lng column/],
    [ROW, /^No header/],
    ['', /^No header/],
  ];
  for (const [content, message] of cases) await assert.rejects(read(content), { message });
});
