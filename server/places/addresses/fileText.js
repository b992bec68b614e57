import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { OperatorError } from '../../operatorError.js';

const SAMPLE_CHUNKS = 4;
const GZIP = '1f8b';
const ZIP = '504b0304';

/** The `encoding` of a text file, which may be gzipped, and `stream()`, which reads its text from the start. */
export async function openText(file) {
  const signature = (await buffer(createReadStream(file, { end: 3 }))).toString('hex');
  if (signature === ZIP)
    throw new OperatorError('It is a ZIP archive or a workbook. Unpack it, or save it as CSV.');
  const bytes = () =>
    signature.startsWith(GZIP)
      ? pipeline(createReadStream(file), createGunzip(), () => {})
      : createReadStream(file);
  // A file may be too large to hold, and its first accent may come anywhere.
  const sample = await buffer(
    bytes()
      .filter((chunk) => !isAscii(chunk))
      .take(SAMPLE_CHUNKS),
  );
  const { encoding } = chardet.detect(sample, {
    encodingEra: chardet.EncodingEra.MODERN_WEB,
    excludeEncodings: ['utf-8-sig', 'utf-16'],
  });
  if (!iconv.encodingExists(encoding))
    throw new OperatorError('It is not text that can be read. Save it as "CSV UTF-8".');
  return { encoding, stream: () => pipeline(bytes(), iconv.decodeStream(encoding), () => {}) };
}
