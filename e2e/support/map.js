import assert from 'node:assert/strict';
import { eventually } from './browser.js';

export const BLUE = [33, 150, 243];
export const RED = [244, 67, 54];
export const AMBER = [255, 193, 7];

/** The box around a colour on the map's canvas, in the page's pixels, with how many `rows` hold it; null if it is not there. */
export const boxOf = (page, color) =>
  page
    .locator('.leaflet-overlay-pane canvas')
    .last()
    .evaluate((canvas, wanted) => {
      const { data, width } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      const { x, y } = canvas.getBoundingClientRect();
      let box = null;
      for (let at = 0; at < data.length; at += 4) {
        if (data[at + 3] < 255 || wanted.some((channel, index) => data[at + index] !== channel)) continue;
        const row = y + Math.floor(at / 4 / width);
        const column = x + ((at / 4) % width);
        box ??= { x: column, left: column, right: column, top: row, rows: 0 };
        [box.left, box.right] = [Math.min(box.left, column), Math.max(box.right, column)];
        if (row !== box.bottom) box.rows += 1;
        box.bottom = row;
      }
      return box;
    }, color);

/** Waits until the colour is on the map and its box `fits`. */
export const drawn = (page, color, fits = () => true) =>
  eventually(async () => {
    const box = await boxOf(page, color);
    assert.ok(box && fits(box), `The map shows ${JSON.stringify(box)}`);
    return box;
  });
