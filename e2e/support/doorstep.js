// What proof tests start from, in the browser and on the phone.
import sharp from 'sharp';
import { upload } from '../../server/test/proofFixtures.js';

const DOORSTEP = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="WIDTH" height="HEIGHT">
  <rect width="400" height="300" fill="#d9d2c5"/><rect y="240" width="400" height="60" fill="#777"/>
  <rect x="130" y="20" width="140" height="220" fill="#1d4e6b"/><circle cx="255" cy="130" r="5" fill="#fc0"/>
  <rect x="170" y="190" width="90" height="70" fill="#b5854f"/><rect x="180" y="200" width="40" height="24" fill="#fff"/>
</svg>`;

/** A drawn parcel at a door, as a sharp pipeline. */
export const doorstep = (width = 2048) =>
  sharp(Buffer.from(DOORSTEP.replace('WIDTH', width).replace('HEIGHT', width * 0.75))).removeAlpha();

/** A task that a driver of `firm`, by default a new one, has started. */
export async function startedTask(firm, fields, driver) {
  driver ??= await firm.addDriver();
  const assigned = await firm.addTask({ assigneeId: driver.id, ...fields });
  await driver.act(assigned, 'accept');
  const task = await driver.act(assigned, 'start');
  const { admin } = firm;
  return {
    firm,
    admin,
    driver,
    task,
    pods: async () => (await admin.get(`/tasks/${task.id}/pods`)).items,
    status: async () => (await admin.get(`/tasks/${task.id}`)).status,
    completions: async () =>
      (await admin.get(`/tasks/${task.id}/events`)).items.filter(({ type }) => type === 'completed').length,
  };
}

/** Completes a started task with these JPEGs, and gives the Pod. */
export async function prove({ driver, task }, photos, fields) {
  const photoKeys = [];
  for (const bytes of photos) photoKeys.push(await upload(driver, bytes));
  const { id: taskId, lat, lng, updatedAt: capturedAt } = task;
  return driver.post('/pods', { taskId, photoKeys, capturedAt, lat, lng, ...fields });
}

export const FLOUR = { sku: 'F-25', description: 'Flour, 25 kg', expectedQty: 4 };

export async function download({ serverUrl, token }, key, send = fetch) {
  const reply = await send(`${serverUrl}/media/${key}`, { headers: { authorization: `Bearer ${token}` } });
  return Buffer.from(await reply.arrayBuffer());
}

export async function isInkOnWhite(person, key, send) {
  const { channels, isOpaque } = await sharp(await download(person, key, send)).stats();
  return isOpaque && channels[0].min < 50 && channels[0].mean > 230;
}
