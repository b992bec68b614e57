// A driver at the door, for browser tests and the benchmark.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { button, field, sees } from './browser.js';

/** A camera that films one JPEG. Launch Chromium with `browserArgs`; `show` counts from the next opening. */
export function fakeCamera() {
  const folder = mkdtempSync(path.join(tmpdir(), 'camera-'));
  const film = path.join(folder, 'film.mjpeg');
  process.once('exit', () => rmSync(folder, { recursive: true }));
  return {
    browserArgs: [`--use-file-for-fake-video-capture=${film}`],
    show: (jpeg) => writeFileSync(film, jpeg),
  };
}

/** With the camera open and no photos yet. */
export async function takePhotos(page, count = 1) {
  for (let taken = 1; taken <= count; taken++) {
    await button(page, 'Take photo').click();
    await sees(page.getByRole('dialog'), `${taken} of 10`);
  }
  await button(page, 'Done').click();
}

export async function sign(page, name) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let step = 1; step <= 10; step++) {
    await page.mouse.move(x + 40 + step * 20, y + 80 + 35 * Math.sin(step * 1.3));
  }
  await page.mouse.up();
  await field(page, 'Signer’s name').fill(name);
}

export async function submitProof(page) {
  await button(page, 'Submit proof').click();
  await sees(page, 'Proof submitted');
}
