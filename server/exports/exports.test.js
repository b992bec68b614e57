import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { outcomeFileName } from '../../domain/proofs/fileNames.js';
import { keptAsText, toCsv } from './csv.js';
import { zipStream } from './zip.js';

test('in a CSV, text never becomes a formula and numbers stay numbers', async () => {
  const rows = [
    ['=1+1', '+353 1', '-x', '@a', 'a;=1', 'Zoë, "Z"\nB'],
    [-5.5, true, null],
  ];
  assert.equal(await toCsv(rows), `\ufeff'=1+1,'+353 1,'-x,'@a,"a;'=1","Zoë, ""Z""\nB"\r\n-5.5,Yes,\r\n`);
  assert.equal(await toCsv([['a\n=1', 'a;"=1']], { continued: true }), `"a\n'=1","a;""'=1"\r\n`);
});

test('in a CSV, a code keeps its zeros and is no date', async () => {
  const codes = ['007', '1.10', '010.2', '3-12', '10', '0.5', 'A-10'].map(keptAsText);
  assert.equal(await toCsv([codes], { continued: true }), `'007,'1.10,'010.2,'3-12,10,0.5,A-10\r\n`);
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
