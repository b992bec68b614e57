// What tests of a driver's round start from, in the browser and on the phone.
import { DEPOT, north } from './firm.js';

export const SACK_CODE = '2001234567893';
export const YEAST = { sku: 'YEAST-1', description: 'Yeast', expectedQty: 1 };

const sacks = (expectedQty) => ({ sku: 'F-25', barcode: SACK_CODE, description: 'Flour', expectedQty });

export async function sendRound(admin, driver, tasks, startMs = Date.now()) {
  const { id, version } = await admin.post('/rounds', {
    driverId: driver.id,
    startAt: new Date(startMs).toISOString(),
    taskIds: tasks.map((task) => task.id),
    start: DEPOT,
    end: DEPOT,
  });
  return admin.post(`/rounds/${id}/send`, { version });
}

/** A round sent to a new driver of `firm`. Shop 1 takes three sacks, Shop 3 the yeast, and the others a sack each. */
export async function roundOfShops(firm, count) {
  const { admin } = firm;
  const driver = await firm.addDriver('Alex Wheeler', { sharing: true });
  const shop = (number) => ({
    customerName: `Shop ${number}`,
    stock: [{ 1: sacks(3), 3: YEAST }[number] ?? sacks(1)],
    ...north(DEPOT, number / 50),
  });
  const tasks = await Promise.all(Array.from({ length: count }, (_, index) => firm.addTask(shop(index + 1))));
  return { admin, driver, tasks, round: await sendRound(admin, driver, tasks) };
}
