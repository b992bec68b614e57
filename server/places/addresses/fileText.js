import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { OperatorError } from '../../operatorError.js';

const SAMPLE_BYTES = 250_000;
const BEYOND_ASCII = /[\x80-\xff]/;
const GZIP = '1f8b';
const ZIP = '504b0304';

/** A file may be too large to hold, and only its lines with accents say anything of its encoding. */
async function sampleOf(bytes) {
  let sample = '';
  for await (const chunk of bytes.setEncoding('latin1')) {
    if (BEYOND_ASCII.test(chunk))
      sample += chunk
        .split(/^/m)
        .filter((line) => BEYOND_ASCII.test(line))
        .join('');
    if (sample.length >= SAMPLE_BYTES) break;
  }
  return Buffer.from(sample, 'latin1');
}

/** The encoding of a stream of bytes. */
export async function encodingOf(bytes) {
  const sample = await sampleOf(bytes);
  // chardet takes UTF-8 with three accents or fewer for Latin-1.
  return sample.length > 0 && isUtf8(sample) ? 'UTF-8' : chardet.detect(sample.subarray(0, SAMPLE_BYTES));
}

/** The `encoding` of a text file, which may be gzipped, and `stream()`, which reads its text from the start. */
export async function openText(file) {
  const signature = (await buffer(createReadStream(file, { end: 3 }))).toString('hex');
  if (signature === ZIP)
    throw new OperatorError('It is a ZIP archive or a workbook. Unpack it, or save it as CSV.');
  const bytes = () =>
    signature.startsWith(GZIP)
      ? pipeline(createReadStream(file), createGunzip(), () => {})
      : createReadStream(file);
  const encoding = await encodingOf(bytes());
  if (!iconv.encodingExists(encoding))
    throw new OperatorError('It is not text that can be read. Save it as "CSV UTF-8".');
  return { encoding, stream: () => pipeline(bytes(), iconv.decodeStream(encoding), () => {}) };
}
