import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { NEEDS_POPPLER } from '../../test/poppler.js';
import { newPhoto } from '../../test/proofFixtures.js';
import { snapshot } from '../snapshot.js';
import { printable } from './fonts.js';
import renderReceipt from './render.js';
import { line, Sheet } from './sheet.js';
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
    pod,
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
        stock: [{ id: 'flour', expectedQty: 4 }],
        steps: [],
        costs: [],
      },
      driver: {},
      uploads: new Map(),
      receivedAt: AT,
    });
    const input = await renderReceipt({ pod, org: { name: 'Acme', timeZone: 'UTC' }, events, files: {} });
    return spawnSync('pdftotext', ['-', '-'], { input, encoding: 'utf8' }).stdout;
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

test('what cannot be drawn rightly is marked, never boxed or out of order', () => {
  const shownAs = {
    '王 小明 Ltd': '[…] Ltd',
    'Mr राहुल शर्मा': 'Mr […]',
    '12 شارع النيل, Cairo': '12 […], Cairo',
    'شارع ١٢': '[…]',
    'At the door 📦': 'At the door […]',
    'محمد عبد الله': 'محمد عبد الله',
  };
  for (const [text, shown] of Object.entries(shownAs)) assert.equal(printable(text).shown, shown);
});

test('punctuation does not cost a right-to-left note its words', () => {
  for (const note of ['تم التسليم!', 'هل وصل؟', 'مـحمد', 'נמסר: כן!'])
    assert.equal(printable(note).shown, note);
});

test('a Hebrew name reads from the right, and a Chinese one is attached whole', NEEDS_POPPLER, async (t) => {
  const sheet = new Sheet({});
  sheet.grid([{ cell: [line('דוד כהן'), line('王小明', 'strong')] }], 1, 0);
  const pdf = await buffer(sheet.finish('Footer'));

  const text = spawnSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' }).stdout;
  assert.match(text, /דוד כהן.*\[…\].*cannot print/su);

  const folder = mkdtempSync(path.join(tmpdir(), 'receipt-'));
  t.after(() => rmSync(folder, { recursive: true }));
  spawnSync('pdfdetach', ['-saveall', '-o', folder, 'fd://0'], { input: pdf });
  assert.equal(readFileSync(path.join(folder, 'full-text.txt'), 'utf8'), '王小明');
});
