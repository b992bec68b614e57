import { Refusal } from '../../domain/errors.js';
import { THE_SERVER } from '../heavy/callers.js';
import { createTurns } from '../heavy/turns.js';
import { formatOf, withoutMetadata } from './container.js';

export const MAX_BYTES = 15 * 1024 * 1024;
const MAX_PIXELS = 60_000_000;
const LONG_SIDE = 1600;
const THUMB_SIDE = 320;
const LOGO_HEIGHT = 132;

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

// sharp works in Node's pool of four threads, which file reads and gzip need too. A photo of the app's size holds
// one for milliseconds; a larger image may for seconds, and an interlaced one is decoded whole, at up to 300 MB.
const photoTurn = createTurns({ atOnce: 4, mostWaiting: 200 });
const largeTurn = createTurns({ atOnce: 2, eachAtOnce: 1, mostWaiting: 50 });
const interlacedTurn = createTurns({ atOnce: 1, mostWaiting: 50 });

function inTurnFor({ width, height, isProgressive }, caller, work) {
  if (Math.max(width, height) <= LONG_SIDE) return photoTurn(caller, work);
  return largeTurn(caller, isProgressive ? () => interlacedTurn(caller, work) : work);
}

export const thumbnailOf = (bytes, caller) =>
  photoTurn(caller, async () =>
    decoded(await loadSharp(), bytes, (image) => image.resize(within(THUMB_SIDE)).toBuffer()),
  );

/** For the customer's page. As a PNG, even the thumbnail of a photograph can be 300 KB. */
export const lightLogoOf = (thumbnail, caller) =>
  photoTurn(caller, async () =>
    decoded(await loadSharp(), thumbnail, (image) =>
      image
        .resize({ ...within(THUMB_SIDE), height: LOGO_HEIGHT })
        .jpeg({ quality: 85 })
        .toBuffer(),
    ),
  );

/**
 * Turns an upload into what is stored: `{format, bytes, thumb, width, height}`. Pixels that already conform are
 * never encoded again; making the thumbnail is what proves that all of them decode.
 */
export async function takeInImage(upload, caller = THE_SERVER) {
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

  const picture = pixelsConform(header)
    ? { bytes: bare, width: header.width, height: header.height }
    : await inTurnFor(header, caller, () => reencoded(sharp, upload, format));
  return { ...picture, format, thumb: await thumbnailOf(picture.bytes, caller) };
}
