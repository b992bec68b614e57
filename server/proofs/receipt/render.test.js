import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { NEEDS_POPPLER } from '../../test/poppler.js';
import { newPhoto } from '../../test/proofFixtures.js';
import { snapshot } from '../snapshot.js';
import renderReceipt from './render.js';
import { createTypesetter } from './text/typeset.js';
import { timeFormats } from './times.js';

const AT = '2027-07-01T09:41:07.000Z';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));

test('a time carries the offset in force at that moment', () => {
  const { moment, span } = timeFormats('Europe/Dublin');
  assert.equal(moment(AT), '1 Jul 2027, 10:41:07 UTC+01:00');
  assert.equal(
    span('2027-03-28T00:30:00Z', '2027-03-28T01:30:00Z'),
    '28 Mar 2027, 00:30 UTC+00:00 to 28 Mar 2027, 02:30 UTC+01:00',
  );
});

test('three scripts, long text and ten photos all reach the pages', NEEDS_POPPLER, async () => {
  const keys = times(10, (n) => `key${n}`);
  const pod = snapshot({
    proof: {
      capturedAt: AT,
      photoKeys: keys,
      signerName: 'Ελένη Παπαδοπούλου',
      note: times(90, (n) => `note-${n}.`).join('\n'),
      photoDetails: [],
      doneSteps: [],
    },
    seen: {
      id: 'task',
      title: 'Dostawa dla Łukasza',
      customerName: 'Кафе «Жёлтый дом»',
      windowStart: AT,
      windowEnd: AT,
      stock: times(60, (n) => ({
        id: n,
        sku: `sku-${n}.`,
        description: 'Flour '.repeat(n % 30),
        expectedQty: 0,
      })),
      steps: [{ text: 'Ring', done: false }],
      costs: times(2, (n) => ({ label: 'Toll', amountMinor: n * 125, currency: 'EUR' })),
    },
    driver: { displayName: 'Ann' },
    uploads: new Map(
      keys.map((key, n) => [key, { sha256: String(n).repeat(64), width: 4, height: 3 + (n % 3) }]),
    ),
    receivedAt: AT,
  });
  const photo = await newPhoto();
  const pdf = await renderReceipt({
    record: pod,
    copy: 'full',
    org: { name: 'Nguyễn & Söhne', timeZone: 'Asia/Kolkata' },
    events: [{ type: 'completed', at: AT, actorName: 'Ann' }],
    files: Object.fromEntries(keys.slice(1).map((key) => [key, photo])),
  });

  const text = spawnSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' }).stdout;
  const expected = [
    ...['Nguyễn & Söhne', pod.task.title, pod.task.customerName, pod.signerName],
    ...['15:11:07 UTC+05:30', '3.75 EUR', 'Not ticked', 'No location recorded', 'missing or damaged'],
    ...pod.photos.map(({ sha256 }) => sha256),
    ...pod.delivered.map(({ sku }) => sku),
    ...pod.note.split('\n'),
  ];
  for (const words of expected) assert.ok(text.includes(words), words);
  assert.doesNotMatch(text, /cannot print/);

  const pages = text.split('\f').slice(0, -1);
  pages.forEach((page, index) => {
    assert.ok(page.includes(`Page ${index + 1} of ${pages.length}`));
    assert.ok(page.trim().split('\n').length > 2, 'no page holds only its footer');
    if (page.includes('sku-')) assert.match(page, /EXPECTED/);
  });
});

test('a receipt says how much arrived, what was signed for, and whether on time', NEEDS_POPPLER, async () => {
  async function receiptOf(quantities, events = []) {
    const pod = snapshot({
      proof: {
        capturedAt: AT,
        photoKeys: [],
        signatureKey: 'ink',
        signedAt: '2027-07-01T09:30:00.000Z',
        delivered: [{ stockLineId: 'flour', ...quantities }],
      },
      seen: {
        windowStart: '2027-07-01T08:00:00Z',
        windowEnd: '2027-07-01T09:00:00Z',
        stock: [{ id: 'flour', sku: 'FL', expectedQty: 4 }],
        steps: [],
        costs: [],
      },
      driver: {},
      uploads: new Map(),
      receivedAt: AT,
    });
    const input = await renderReceipt({
      record: pod,
      copy: 'full',
      org: { name: 'Acme', timeZone: 'UTC' },
      events,
      files: {},
    });
    return spawnSync('pdftotext', ['-raw', '-', '-'], { input, encoding: 'utf8' }).stdout;
  }
  assert.match(await receiptOf({ deliveredQty: 0 }), /Nothing delivered/);
  assert.doesNotMatch(
    await receiptOf({ deliveredQty: 4, signedQty: 4 }),
    /(Nothing|Part) delivered|after signing/,
  );
  const changed = await receiptOf({ deliveredQty: 3, signedQty: 4 });
  for (const words of [
    'Part delivered',
    'Changed after signing',
    'Signed for 4',
    'Signed 1 Jul 2027, 09:30:00',
  ])
    assert.ok(changed.includes(words), words);

  const arrivedAt = (time) =>
    receiptOf({ deliveredQty: 4 }, [{ type: 'arrived', at: `2027-07-01T${time}Z` }]);
  assert.match(changed, /Late by 41 min\s+No arrival on record/);
  assert.match(await arrivedAt('08:55'), /On time\s+Arrived 1 Jul 2027, 08:55:00/);
  assert.match(await arrivedAt('09:10'), /Late by 10 min/);
  const heldToServerTime = [{ type: 'completed', at: '2027-07-01T08:58Z' }];
  assert.match(await receiptOf({ deliveredQty: 4 }, heldToServerTime), /On time\s+No arrival on record/);
});

const textOf = (input) => spawnSync('pdftotext', ['-', '-'], { input, encoding: 'utf8' }).stdout;

/** The receipt of a signed delivery of two kinds of goods, with three photos. */
async function deliveryReceipt(copy, { task, proof, answered } = {}) {
  const keys = ['one', 'two', 'three', 'ink'];
  const record = snapshot({
    proof: {
      ...{ capturedAt: AT, lat: 53.35, lng: -6.26, accuracyM: 8, photoDetails: [], doneSteps: [] },
      ...{ photoKeys: keys.slice(0, 3), signatureKey: 'ink', signerName: 'Pat', signedAt: AT, ...proof },
    },
    seen: {
      ...{
        id: 'task',
        title: 'Flour',
        reference: 'SO-1042',
        customerName: 'Corner Bakery',
        address: '12 Mill Lane',
      },
      ...{ lat: 53.35, lng: -6.26, windowStart: AT, windowEnd: AT, steps: [], costs: [] },
      stock: times(2, (n) => ({ id: `line${n}`, sku: `FL-${n}`, description: 'Flour', expectedQty: n })),
      ...task,
    },
    answered,
    driver: { displayName: 'Ann' },
    uploads: new Map(keys.map((key) => [key, { sha256: 'a'.repeat(64), width: 3, height: 4 }])),
    receivedAt: AT,
  });
  const photo = await newPhoto();
  return renderReceipt({
    record,
    copy,
    org: { name: 'Acme', contactLine: 'Dock Road · 01 555 0100', timeZone: 'UTC' },
    logo: { file: photo, width: 4, height: 3 },
    events: ['created', 'assigned', 'accepted', 'started', 'arrived', 'completed'].map((type) => ({
      type,
      at: AT,
    })),
    files: Object.fromEntries(keys.map((key) => [key, photo])),
  });
}

test('a plain delivery fits one page, as either copy', NEEDS_POPPLER, async () => {
  const withDetails = {
    task: {
      instructions: 'Side door',
      steps: [{ text: 'Ring' }],
      costs: [{ label: 'Toll', amountMinor: 1, currency: 'EUR' }],
    },
    proof: { photoKeys: ['one'] },
  };
  for (const receipt of [['customer'], ['full'], ['full', withDetails]])
    assert.match(textOf(await deliveryReceipt(...receipt)), /01 555 0100.*Reference SO-1042.*Page 1 of 1/s);
});

test('the customer’s copy has answers and scans, and nothing of the office’s', NEEDS_POPPLER, async () => {
  const fields = [
    { id: 'door', kind: 'photo', label: 'Front door' },
    { id: 'heat', kind: 'number', label: 'Temperature', unit: '°C', min: 0, max: 5 },
    { id: 'gate', kind: 'text', label: 'Gate code' },
  ];
  const details = {
    task: {
      customerPhone: '087 555 0199',
      instructions: 'Slow payer',
      steps: [{ text: 'Count the empties', done: true }],
      costs: [{ label: 'Carriage', amountMinor: 1250, currency: 'EUR' }],
    },
    proof: {
      note: 'Rude again',
      scans: [{ code: 'FL-2', scanned: true }, { code: 'FL-2' }, { code: 'Mrs Other, 3 Quay Street' }],
    },
    answered: {
      form: { name: 'Chilled goods', fields },
      answers: [
        { fieldId: 'door', value: 'two' },
        { fieldId: 'heat', value: 9 },
      ],
    },
  };
  const full = textOf(await deliveryReceipt('full', details));
  const customers = textOf(await deliveryReceipt('customer', details));
  for (const words of ['Chilled goods', '9 °C', 'Photo 2 · Front door', '1 scanned, 1 typed'])
    assert.deepEqual([full.includes(words), customers.includes(words)], [true, true], words);
  for (const words of [
    '555 0199',
    'Slow payer',
    'empties',
    'Carriage',
    '12.50',
    'Rude again',
    'Should be 0 to 5 °C',
    'Gate code',
    'Mrs Other',
    'Timeline',
    'Started',
  ])
    assert.deepEqual([full.includes(words), customers.includes(words)], [true, false], words);
});

test('names in other scripts are printed, and can be found in the PDF', NEEDS_POPPLER, async () => {
  const names = [
    '王小明',
    '臺灣陳美玲',
    'さくら商店',
    '김민준',
    'น้ำทิพย์',
    'किरण शर्मा',
    'আবদুল হক',
    'கமலா',
    'ታደሰ በቀለ',
    'محمد بن يوسف',
    'ٹیپو حیدر',
    'דוד כהן',
    '📦',
  ];
  const text = textOf(await deliveryReceipt('full', { proof: { note: names.join('\n') } }));
  for (const name of names) assert.ok(text.includes(name), name);
  assert.doesNotMatch(text, /\[…\]/);
});

test('text is ordered, joined and broken as its script asks', async () => {
  async function linesOf(text, ems = 100) {
    const typeset = await createTypesetter(text);
    return typeset(text, ems, 'regular').lines.map(({ pieces }) => pieces);
  }
  const fromLeft = async (...text) =>
    (await linesOf(...text)).map((pieces) => pieces.map((piece) => piece.text).join(''));
  const glyphsOf = async (text) =>
    (await linesOf(text))[0].flatMap(({ glyphs }) => glyphs.map(({ id }) => id));
  const turned = (text) => [...text].reverse().join('');

  assert.deepEqual(await fromLeft('הרצל 125 חיפה'), [`${turned('חיפה')} 125 ${turned('הרצל')}`]);
  assert.deepEqual(await fromLeft('Flat 12, شارع النيل, Cairo'), [`Flat 12, ${turned('شارع النيل')}, Cairo`]);
  assert.deepEqual(await fromLeft('הרצל חיפה', 3), [turned('הרצל'), turned('חיפה')]);
  assert.equal((await glyphsOf('בית (א)'))[0], (await glyphsOf('('))[0], 'a bracket is mirrored');
  assert.equal(new Set(await glyphsOf('ععع')).size, 3, 'a letter has a shape for each place in a word');
  assert.equal((await glyphsOf('कि'))[1], (await glyphsOf('क'))[0], 'this vowel stands before its consonant');
  assert.deepEqual(await fromLeft('โรงเรียนอนุบาล', 5), ['โรงเรียน', 'อนุบาล']);
  assert.deepEqual(await fromLeft('00000', 2), ['000', '00']);
});

test('what no font has is marked, and attached whole', NEEDS_POPPLER, async (t) => {
  const pdf = await deliveryReceipt('customer', {
    task: { customerName: 'Mr ᏣᎳᎩ ᏍᏏᏉᏯ', instructions: 'ᎣᏏᏲ' },
  });
  assert.match(textOf(pdf), /Mr \[…\]\n.*cannot print/su);

  const folder = mkdtempSync(path.join(tmpdir(), 'receipt-'));
  t.after(() => rmSync(folder, { recursive: true }));
  spawnSync('pdfdetach', ['-saveall', '-o', folder, 'fd://0'], { input: pdf });
  assert.equal(readFileSync(path.join(folder, 'full-text.txt'), 'utf8'), 'Mr ᏣᎳᎩ ᏍᏏᏉᏯ');
});
