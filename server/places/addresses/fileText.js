import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { OperatorError } from '../../operatorError.js';

const SAMPLE_BYTES = 250_000;
const GZIP = '1f8b';
const ZIP = '504b0304';

/** A file may be too large to hold, and says nothing of its encoding until its first accent. */
async function sampleOf(bytes) {
  let sample = Buffer.alloc(0);
  for await (const chunk of bytes) {
    sample = isAscii(sample) ? chunk : Buffer.concat([sample, chunk]);
    if (sample.length >= SAMPLE_BYTES) break;
  }
  return sample;
}

/** The `encoding` of a text file, which may be gzipped, and `stream()`, which reads its text from the start. */
export async function openText(file) {
  const signature = (await buffer(createReadStream(file, { end: 3 }))).toString('hex');
  if (signature === ZIP) throw new OperatorError('It is a ZIP archive or a workbook. Unpack it, or save it as CSV.');
  const bytes = () =>
    signature.startsWith(GZIP) ? pipeline(createReadStream(file), createGunzip(), () => {}) : createReadStream(file);
  const encoding = chardet.detect(await sampleOf(bytes()));
  if (!iconv.encodingExists(encoding)) throw new OperatorError('It is not text that can be read. Save it as "CSV UTF-8".');
  return { encoding, stream: () => pipeline(bytes(), iconv.decodeStream(encoding), () => {}) };
}
