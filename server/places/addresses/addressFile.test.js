import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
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
const FEATURE = JSON.stringify({
  type: 'Feature',
  properties: {
    hash: 'a1',
    number: '4bis',
    street: 'Rue Émile',
    unit: null,
    city: 'Port Vert',
    postcode: 98000,
  },
  geometry: { type: 'Point', coordinates: [-9.25, 47.5] },
});

test('a file as people save it reads like a clean one', async () => {
  const files = {
    clean: HEADER + ROW,
    OpenAddresses:
      'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE,HASH\r\n-9.25,47.5,4bis,Rue Émile,,Port Vert,98000,a1',
    spreadsheet:
      '\ufeffAddresses, 2027;;\r\n;;\r\nLat;Lng;Number;Street;City;Post code\r\n\r\n47,5;−9,25;4bis;Rue Émile;Port Vert;98.000\r\n;;;;;\r\n',
    gzipped: gzipSync(HEADER + ROW),
    windows1252: Buffer.from(HEADER + ROW, 'latin1'),
    utf16: Buffer.from(`\ufeff${HEADER}${ROW}`, 'utf16le'),
    geoJsonLines: `${FEATURE}\r\n\r\n`,
    gzippedGeoJsonSequence: gzipSync(`\x1e${FEATURE}\n`),
    openStreetMapTags: `@lat,@lon,addr:housenumber,addr:street,addr:city,addr:postcode\n${ROW}`,
    plainTitlesWin: `nom_commune,${HEADER}Elsewhere,${ROW}`,
    quotedTitle: `"Depot" list\n${HEADER}${ROW}`,
    tabs: (HEADER + ROW).replaceAll(',', '\t'),
    spaced: `${HEADER} 47.5 , -9.25, "4bis" ,Rue  E\u0301mile ,Port\u00a0Vert,98000.0\n`,
    amounts: `${HEADER}４７.５,"-9,25",4bis,Rue Émile,Port Vert,"98,000"\n`,
  };
  for (const [name, content] of Object.entries(files))
    assert.deepEqual((await read(content)).addresses, [ADDRESS], name);
});

test('a column of suffixes keeps 12 and 12 bis apart', async () => {
  const doors = async (content) =>
    (await read(content)).addresses.map(({ number, street }) => `${number}|${street}`);
  const french = ['12;', '12;bis', '99999;'].map(
    (number) => `${number};Rue Émile;01400;Port Vert;848436.2;4.9;46.1\n`,
  );
  assert.deepEqual(await doors(`numero;rep;nom_voie;code_postal;nom_commune;x;lon;lat\n${french.join('')}`), [
    '12|Rue Émile',
    '12 bis|Rue Émile',
    '|Rue Émile',
  ]);
  assert.deepEqual(
    await doors('lat,lng,number,street,suffix\n1,1,12,Oak,A\n1,1,12A,Oak,A\n1,1,12,Oak,Ave\n'),
    ['12 A|Oak', '12A|Oak', '12|Oak Ave'],
  );
});

test('an accent is read right however late in the file it comes', async () => {
  const plainRows = `47.5,9.5,1,${'Long '.repeat(30)}Lane,,\n`.repeat(2000);
  for (const encoding of ['utf8', 'latin1'])
    assert.deepEqual((await read(Buffer.from(HEADER + plainRows + ROW, encoding))).addresses.at(-1), ADDRESS);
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
    [Buffer.from('PK\x03\x04'), /ZIP archive/],
    [`${FEATURE}\n${FEATURE.slice(0, 40)}`, /^Line 2: this is not one whole GeoJSON feature/],
    [`{"type":"FeatureCollection","features":[${FEATURE}]}`, /^Line 1: .*one on each line/],
    [gzipSync(HEADER + ROW).subarray(0, 40), /unexpected end of file/],
    [`${HEADER}${ROW}47,5,9,25,4,Lane,,\n`, /^Line 3: 8 values, but the header has 6/],
    [`${HEADER}${ROW}47.5,9.25,4,"Lane,,\n${ROW}`, /^Line 3: a quote/],
    [`Title\nlon,${HEADER}`, /^Line 2: two columns could be "lng"/],
    ['lat,number,street\n', /^Line 1: the header has no lng column/],
    [ROW, /^No header/],
    ['', /^No header/],
  ];
  for (const [content, message] of cases) await assert.rejects(read(content), { message });
});
