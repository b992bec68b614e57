// What proof tests start from, in the browser and on the phone.
import sharp from 'sharp';

const DOORSTEP = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="WIDTH" height="HEIGHT">
  <rect width="400" height="300" fill="#d9d2c5"/><rect y="240" width="400" height="60" fill="#777"/>
  <rect x="130" y="20" width="140" height="220" fill="#1d4e6b"/><circle cx="255" cy="130" r="5" fill="#fc0"/>
  <rect x="170" y="190" width="90" height="70" fill="#b5854f"/><rect x="180" y="200" width="40" height="24" fill="#fff"/>
</svg>`;

/** A drawn parcel at a door, as a sharp pipeline. */
export const doorstep = (width = 2048) =>
  sharp(Buffer.from(DOORSTEP.replace('WIDTH', width).replace('HEIGHT', width * 0.75))).removeAlpha();

/** A task that a new driver of `firm` has started. */
export async function startedTask(firm, fields) {
  const driver = await firm.addDriver();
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

export const FLOUR = { sku: 'F-25', description: 'Flour, 25 kg', expectedQty: 4 };

export async function download({ serverUrl, token }, key, send = fetch) {
  const reply = await send(`${serverUrl}/media/${key}`, { headers: { authorization: `Bearer ${token}` } });
  return Buffer.from(await reply.arrayBuffer());
}

export async function isInkOnWhite(person, key, send) {
  const { channels, isOpaque } = await sharp(await download(person, key, send)).stats();
  return isOpaque && channels[0].min < 50 && channels[0].mean > 230;
}
