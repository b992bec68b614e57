import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { judgePhoto, QUALITY_SAMPLE_SIDE } from './quality.js';

const folder = join(process.env.TEST_DATA_DIR ?? '', 'photos');
const photos = existsSync(folder) ? readdirSync(folder) : [];
const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

// As on a phone: a small JPEG copy, decoded again.
async function judge(image) {
  const small = await sharp(await image.jpeg().toBuffer())
    .resize(within(QUALITY_SAMPLE_SIDE))
    .jpeg({ quality: 90 })
    .toBuffer();
  const { data, info } = await sharp(small).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return judgePhoto({ data, width: info.width, height: info.height });
}

function sidewaysShake(length) {
  const still = Array(length).fill(0);
  return { width: length, height: 3, kernel: [...still, ...Array(length).fill(1), ...still] };
}

const scene = (ground, parcel) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
      <rect width="1600" height="1200" fill="${ground}"/>
      <rect x="500" y="650" width="520" height="380" fill="${parcel}"/>
      <rect x="560" y="700" width="200" height="120" fill="#fff"/></svg>`),
  );

describe('real photos', { skip: photos.length === 0 && 'TEST_DATA_DIR has no photos' }, () => {
  for (const name of photos) {
    test(`${name} passes, and its darkened, blurred and shaken copies do not`, async () => {
      const { data, info } = await sharp(join(folder, name))
        .rotate()
        .resize(within(800))
        .toBuffer({ resolveWithObject: true });
      const side = Math.max(info.width, info.height);

      assert.equal(await judge(sharp(join(folder, name)).rotate()), null);
      assert.equal(await judge(sharp(data).linear(0.5, 0)), null, 'half as bright is still usable');
      assert.equal(await judge(sharp(data).linear(0.2, 0)), 'dark');
      assert.equal(await judge(sharp(data).blur(side / 200)), 'blurred');
      assert.equal(await judge(sharp(data).convolve(sidewaysShake((side >> 5) | 1))), 'blurred');
    });
  }
});

test('a sharp parcel passes against a plain wall, and under a torch at night', async () => {
  assert.equal(await judge(scene('#d8d8d0', '#a97c50')), null);
  assert.equal(await judge(scene('#050505', '#a97c50')), null);
});

test('a covered lens is dark, and a scene out of focus is blurred', async () => {
  const black = { width: 64, height: 48, channels: 3, background: '#000' };
  assert.equal(await judge(sharp({ create: black })), 'dark');
  assert.equal(await judge(scene('#d8d8d0', '#a97c50').blur(12)), 'blurred');
});
