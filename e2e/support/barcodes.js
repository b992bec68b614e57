// Parcels with real barcodes, for Chromium's fake camera.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const FRAME = { width: 1280, height: 960, channels: 3, background: '#b5854f' };
const CODE = { width: 420, height: 200, fit: 'contain', background: '#fff' };
const MARGIN = { top: 30, right: 30, bottom: 30, left: 30, background: '#fff' };

// Left to itself, the library fetches this from a public host.
const wasmBinary = readFileSync(new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm')));
prepareZXingModule({ overrides: { wasmBinary } });

async function label([format, text], index) {
  const { svg } = await writeBarcode(text, { format, scale: 8 });
  const input = await sharp(Buffer.from(svg)).resize(CODE).extend(MARGIN).png().toBuffer();
  return { input, left: 400, top: 200 + index * 280 };
}

/** A JPEG of cardboard with up to two labels, each a `[format, text]` such as `['EAN13', '2001234567893']`. */
export const parcel = async (...codes) =>
  sharp({ create: FRAME })
    .composite(await Promise.all(codes.map(label)))
    .jpeg()
    .toBuffer();

/** A point of the first label that is always white. */
export const ON_LABEL = { x: 410, y: 210 };

/** Each `[jpeg, seconds]` in turn, over and over, for `fakeCamera().show`. */
export const film = (...scenes) =>
  Buffer.concat(scenes.flatMap(([jpeg, seconds]) => Array(seconds * 30).fill(jpeg)));
