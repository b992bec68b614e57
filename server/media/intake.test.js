import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { takeInImage } from './intake.js';

const RED = [220, 20, 20];

/** Noise with a red top-left corner, which shows which way is up. */
function picture(width = 400, height = 300) {
  const corner = { width: 60, height: 60, channels: 3, background: `rgb(${RED})` };
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  return sharp({ create: { width, height, channels: 3, background: '#888', noise } })
    .composite([{ input: { create: corner }, top: 0, left: 0 }])
    .removeAlpha()
    .png({ compressionLevel: 0 })
    .toBuffer();
}
const upright = await picture();
const plainJpeg = await sharp(upright).jpeg().toBuffer();

async function assertCorner(bytes, colour, tolerance = 12) {
  const pixel = await sharp(bytes).extract({ left: 8, top: 8, width: 1, height: 1 }).raw().toBuffer();
  assert.ok(
    colour.every((value, channel) => Math.abs(pixel[channel] - value) <= tolerance),
    `${[...pixel]} is not ${colour}`,
  );
}

async function assertConforms({ bytes, thumb, width, height }, size) {
  const header = await sharp(bytes).metadata();
  assert.deepEqual([header.width, header.height], size);
  assert.deepEqual([width, height], size);
  assert.deepEqual([header.space, header.channels, header.depth], ['srgb', 3, 'uchar']);
  for (const kind of ['exif', 'icc', 'xmp', 'iptc', 'orientation', 'comments'])
    assert.equal(header[kind], undefined, kind);
  const small = await sharp(thumb).metadata();
  assert.equal(Math.max(small.width, small.height), Math.min(320, Math.max(...size)));
}

test('a conforming file is kept byte for byte', async () => {
  const files = [
    plainJpeg,
    await sharp(upright).jpeg({ progressive: true }).toBuffer(),
    await sharp(upright).png().toBuffer(),
    await sharp(upright).png({ palette: true, effort: 1 }).toBuffer(),
  ];
  for (const file of files) {
    const stored = await takeInImage(file);
    assert.ok(stored.bytes.equals(file));
    await assertConforms(stored, [400, 300]);
  }
});

test('metadata and trailing bytes are cut out without encoding again', async () => {
  const labelled = await sharp(upright)
    .withExif({ IFD0: { Artist: 'Private' } })
    .withIccProfile('srgb')
    .jpeg()
    .toBuffer();
  const comment = Buffer.from('\xff\xfe\x00\x09Private', 'latin1');
  const upload = Buffer.concat([
    labelled.subarray(0, 2),
    comment,
    labelled.subarray(2),
    Buffer.from('Private'),
  ]);
  const { bytes } = await takeInImage(upload);
  assert.ok(!bytes.includes('Private') && !bytes.includes('ICC_PROFILE'));
  assert.ok(bytes.subarray(-2000).equals(labelled.subarray(-2000)));
});

test('each EXIF orientation is stored upright', async () => {
  // How a camera would have stored the upright picture under each tag: [mirrored, then turned by].
  const stored = [
    [false, 0],
    [true, 0],
    [false, 180],
    [true, 180],
    [true, 270],
    [false, 270],
    [true, 90],
    [false, 90],
  ];
  for (const [index, [mirrored, angle]] of stored.entries()) {
    const turned = sharp(await sharp(upright).flop(mirrored).toBuffer()).rotate(angle);
    const image = await takeInImage(
      await turned
        .withMetadata({ orientation: index + 1 })
        .jpeg()
        .toBuffer(),
    );
    await assertConforms(image, [400, 300]);
    await assertCorner(image.bytes, RED);
  }
});

test('other colour spaces and depths become sRGB', async () => {
  const cases = [
    [sharp(upright).toColourspace('cmyk').jpeg(), RED, 45],
    [sharp(upright).withIccProfile('p3').jpeg(), RED],
    [sharp(upright).toColourspace('rgb16').png(), RED],
    [sharp(upright).toColourspace('b-w').jpeg(), [105, 105, 105], 30],
  ];
  for (const [source, colour, tolerance] of cases) {
    const image = await takeInImage(await source.toBuffer());
    await assertConforms(image, [400, 300]);
    await assertCorner(image.bytes, colour, tolerance);
  }
});

test('a transparent PNG is laid on white, and a large one shrinks', async () => {
  const clear = { width: 900, height: 1800, channels: 4, background: '#0000' };
  for (const palette of [false, true]) {
    const image = await takeInImage(
      await sharp({ create: clear })
        .png({ palette, effort: palette ? 1 : undefined })
        .toBuffer(),
    );
    assert.equal(image.format, 'png');
    await assertConforms(image, [800, 1600]);
    await assertCorner(image.bytes, [255, 255, 255], 0);
  }
});

test('a file cut anywhere is refused, even with its end marker put back', async () => {
  const files = [plainJpeg, await sharp(upright).jpeg({ progressive: true }).toBuffer(), upright];
  const refusal = { code: 'unsupported_media', message: /truncated/ };
  for (const file of files) {
    for (const length of [10, 200, file.length >> 1, file.length - 60, file.length - 1]) {
      await assert.rejects(takeInImage(file.subarray(0, length)), refusal);
    }
    for (const length of [file.length >> 1, file.length - 300]) {
      const end = file.subarray(file === upright ? -12 : -2);
      await assert.rejects(takeInImage(Buffer.concat([file.subarray(0, length), end])), refusal);
    }
  }
});

test('stray bytes that cameras leave between segments are no reason to refuse a photo', async () => {
  const scan = plainJpeg.indexOf('ffda', 0, 'hex');
  const padded = Buffer.concat([plainJpeg.subarray(0, scan), Buffer.from('pad'), plainJpeg.subarray(scan)]);
  assert.equal((await takeInImage(padded)).width, 400);
});

test('other formats, and too many pixels, are refused by name', async () => {
  const others = [
    Buffer.alloc(0),
    Buffer.from('<svg/>'),
    await sharp(upright).webp({ effort: 0 }).toBuffer(),
  ];
  for (const file of others) {
    await assert.rejects(takeInImage(file), { code: 'unsupported_media', message: /not a JPEG or PNG/ });
  }
  const huge = Buffer.from(plainJpeg);
  const size = huge.indexOf('ffc0', 0, 'hex') + 5;
  huge.writeUInt16BE(8000, size);
  huge.writeUInt16BE(8000, size + 2);
  await assert.rejects(takeInImage(huge), { code: 'too_large', message: /60 megapixels/ });
});

const { TEST_DATA_DIR } = process.env;

test('real photos', { skip: !TEST_DATA_DIR && 'TEST_DATA_DIR is not set' }, async () => {
  const folder = path.join(TEST_DATA_DIR, 'photos');
  for (const name of await readdir(folder)) {
    const upload = await readFile(path.join(folder, name));
    const { width, height } = (await sharp(upload).metadata()).autoOrient;
    const scale = Math.min(1, 1600 / Math.max(width, height));
    const image = await takeInImage(upload);
    await assertConforms(image, [Math.round(width * scale), Math.round(height * scale)]);
    assert.ok((await takeInImage(image.bytes)).bytes.equals(image.bytes), name);
  }
});
