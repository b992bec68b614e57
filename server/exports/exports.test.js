import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { outcomeFileName } from '../../domain/proofs/fileNames.js';
import { toCsv } from './csv.js';
import { zipStream } from './zip.js';

test('in a CSV, text never becomes a formula and numbers stay numbers', async () => {
  const rows = [
    ['=1+1', '+353 1', '-x', '@a', 'a;=1', 'Zoë, "Z"\nB'],
    [-5.5, true, null],
  ];
  assert.equal(await toCsv(rows), `\ufeff'=1+1,'+353 1,'-x,'@a,"a;'=1","Zoë, ""Z""\nB"\r\n-5.5,Yes,\r\n`);
  assert.equal(await toCsv([['a']], { continued: true }), 'a\r\n');
});

test('a ZIP makes no file ahead of its reader, and stops at a hang-up', async () => {
  let made = 0;
  async function* files() {
    while (made < 100) yield { name: `${(made += 1)}`, bytes: Buffer.alloc(1e6) };
  }
  const hangUp = new AbortController();
  const zip = await zipStream(files(), hangUp.signal);
  await once(zip, 'readable');
  await nextTurn();
  hangUp.abort();
  await once(zip, 'close');
  assert.equal(made, 1);
});

test('a file’s name is safe on every system, whatever was typed', () => {
  const typed = fc.oneof(...['binary', 'binary-ascii'].map((unit) => fc.string({ unit, size: 'medium' })));
  const capturedAt = '2030-01-31T23:30:00Z';
  const isSafe = (reference, customerName) => {
    const name = outcomeFileName({ capturedAt, reference, customerName, state: 'failed' }, 'Asia/Tokyo');
    assert.match(name, /^2030-02-01 [^<>:"/\\|?*%#.\p{Cc}\p{Bidi_Control}]+$/u);
    assert.ok(Buffer.byteLength(`${name} added photo 50.jpg`) <= 255);
  };
  fc.assert(fc.property(typed, typed, isSafe), { seed: 1, examples: [['../..', 'a\u202egpj.exe']] });
});
