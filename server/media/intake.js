import { Refusal } from '../../domain/errors.js';
import { formatOf, withoutMetadata } from './container.js';

export const MAX_BYTES = 15 * 1024 * 1024;
const MAX_PIXELS = 60_000_000;
const LONG_SIDE = 1600;
const THUMB_SIDE = 320;

// Some cameras write these faults into whole, readable photos. Any other warning means lost pixels.
const HARMLESS_WARNING = /extraneous bytes|Invalid SOS parameters|unknown JFIF revision/i;

const truncated = () =>
  new Refusal('unsupported_media', 'The image is truncated or damaged. Send the whole file again.');

let loading;
// sharp takes a tenth of a second to load, which server start does not wait for.
const loadSharp = () =>
  (loading ??= import('sharp').then(({ default: sharp }) => {
    sharp.cache(false);
    return sharp;
  }));

/** Browsers and Android label their sRGB pixels with a profile. Its name varies; its red primary does not. */
function isSrgbProfile(icc) {
  const tag = icc.indexOf('rXYZ', 128, 'latin1');
  if (tag === -1 || tag + 8 > icc.length) return false;
  const redX = icc.readUInt32BE(tag + 4) + 8;
  return redX + 4 <= icc.length && Math.abs(icc.readInt32BE(redX) / 65536 - 0.4361) < 0.001;
}

const pixelsConform = (header) =>
  Math.max(header.width, header.height) <= LONG_SIDE &&
  (header.orientation ?? 1) === 1 &&
  header.space === 'srgb' &&
  header.channels === 3 &&
  !header.hasAlpha &&
  (!header.icc || isSrgbProfile(header.icc));

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

async function decoded(sharp, bytes, render) {
  try {
    return await render(sharp(bytes, { failOn: 'warning' })).catch((error) => {
      if (!HARMLESS_WARNING.test(error.message)) throw error;
      return render(sharp(bytes, { failOn: 'error' }));
    });
  } catch {
    throw truncated();
  }
}

async function reencoded(sharp, bytes, format) {
  const { data, info } = await decoded(sharp, bytes, (image) =>
    image
      .autoOrient()
      .resize(within(LONG_SIDE))
      .flatten({ background: '#fff' })
      .toColourspace('srgb')
      .toFormat(format, format === 'jpeg' ? { quality: 82 } : {})
      .toBuffer({ resolveWithObject: true }),
  );
  return { bytes: data, width: info.width, height: info.height };
}

// An interlaced image is decoded whole, at 300 MB for the largest, so those take turns.
let lastTurn = Promise.resolve();
function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

/**
 * Turns an upload into what is stored: `{format, bytes, thumb, width, height}`. Pixels that already conform are
 * never encoded again; making the thumbnail is what proves that all of them decode.
 */
export async function takeInImage(upload) {
  const format = formatOf(upload);
  if (!format) throw new Refusal('unsupported_media', 'That file is not a JPEG or PNG image.');
  const bare = withoutMetadata(upload, format);
  if (!bare) throw truncated();

  const sharp = await loadSharp();
  const header = await sharp(upload, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(truncated()));
  if (header.width * header.height > MAX_PIXELS) {
    throw new Refusal(
      'too_large',
      `The image is ${header.width} × ${header.height}; the limit is 60 megapixels.`,
    );
  }

  const reencode = () => reencoded(sharp, upload, format);
  const picture = pixelsConform(header)
    ? { bytes: bare, width: header.width, height: header.height }
    : await (header.isProgressive ? inTurn(reencode) : reencode());
  const thumb = await decoded(sharp, picture.bytes, (image) => image.resize(within(THUMB_SIDE)).toBuffer());
  return { ...picture, format, thumb };
}
