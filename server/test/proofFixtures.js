import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

let made = 0;

/** A small JPEG, unlike any other that this process has made. */
export function newPhoto() {
  made += 1;
  return sharp({ create: { width: 40 + made, height: 30, channels: 3, background: '#a65' } })
    .jpeg()
    .toBuffer();
}

export function formWith(bytes, { field = 'file', name = 'photo.jpg', type = 'image/jpeg' } = {}) {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type }), name);
  return form;
}

export const upload = async (client, bytes) =>
  (await client.post('/media', formWith(bytes ?? (await newPhoto())))).key;

/** The body of a one-photo proof of `task` as this copy of it stands, with the photo uploaded. */
export const proofOf = async (driver, task, fields) => ({
  taskId: task.id,
  attempt: task.attempt,
  version: task.version,
  photoKeys: [await upload(driver)],
  capturedAt: task.updatedAt,
  lat: task.lat,
  lng: task.lng,
  ...fields,
});

export async function zipOf(client, path) {
  const files = unzipSync(await client.get(path));
  return { files, index: parse(Buffer.from(files['index.csv']), { bom: true, columns: true }) };
}
