// Walks the segments of a JPEG or the chunks of a PNG without decoding a pixel. That finds a missing end
// at once, and lets metadata be cut out of a photo with no second lossy encoding.

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_PICTURE_CHUNKS = new Set(['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND', 'pHYs', 'sRGB']);

const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
const isApplicationSegment = (marker) => marker >= 0xe0 && marker <= 0xef;
// Stuffed zeros, restart markers and fill bytes stand inside a scan and have no length.
const standsAlone = (marker) => marker <= 0x01 || (marker >= 0xd0 && marker <= 0xd8) || marker === 0xff;

function isJpegMetadata(marker, body) {
  // JFIF without a thumbnail, and Adobe's colour transform, tell a decoder how to read the pixels.
  if (marker === 0xe0) return body.length !== 14 || body.toString('latin1', 0, 5) !== 'JFIF\0';
  if (marker === 0xee) return body.length !== 12 || body.toString('latin1', 0, 5) !== 'Adobe';
  return isApplicationSegment(marker) || marker === COMMENT;
}

function walkJpeg(bytes) {
  const metadata = [];
  let at = bytes.indexOf(0xff, 2);
  while (at !== -1 && at + 1 < bytes.length) {
    const marker = bytes[at + 1];
    if (marker === END_OF_IMAGE) return { metadata, end: at + 2 };
    let next = at + 1;
    if (!standsAlone(marker)) {
      if (at + 4 > bytes.length) return null;
      next = at + 2 + bytes.readUInt16BE(at + 2);
      if (isJpegMetadata(marker, bytes.subarray(at + 4, next))) metadata.push([at, next]);
    }
    at = bytes.indexOf(0xff, next);
  }
  return null;
}

function walkPng(bytes) {
  const metadata = [];
  let at = PNG_SIGNATURE.length;
  while (at + 12 <= bytes.length) {
    const type = bytes.toString('latin1', at + 4, at + 8);
    const next = at + 12 + bytes.readUInt32BE(at);
    if (type === 'IEND') return { metadata, end: next };
    if (!PNG_PICTURE_CHUNKS.has(type)) metadata.push([at, next]);
    at = next;
  }
  return null;
}

const startsWith = (bytes, signature) => bytes.subarray(0, signature.length).equals(signature);

export function formatOf(bytes) {
  if (startsWith(bytes, JPEG_SIGNATURE)) return 'jpeg';
  return startsWith(bytes, PNG_SIGNATURE) ? 'png' : null;
}

/** The same picture with no metadata and nothing after its end; null when the file stops before its end. */
export function withoutMetadata(bytes, format) {
  const layout = format === 'jpeg' ? walkJpeg(bytes) : walkPng(bytes);
  if (!layout) return null;
  if (layout.metadata.length === 0) return bytes.subarray(0, layout.end);
  const kept = [];
  let from = 0;
  for (const [start, end] of [...layout.metadata, [layout.end]]) {
    kept.push(bytes.subarray(from, start));
    from = end;
  }
  return Buffer.concat(kept);
}
