import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '../clock.js';
import { createClient } from './client.js';

export const PASSWORD = 'correct horse';

/** The body of a valid task whose window opens at `nowMs`. */
export const taskDetails = (nowMs, fields) => ({
  title: 'Deliver flour',
  customerName: 'Corner Bakery',
  address: '12 Mill Lane',
  lat: 53.35,
  lng: -6.26,
  windowStart: toIso(nowMs),
  windowEnd: toIso(nowMs + 2 * HOUR),
  ...fields,
});

/** A client for another sign-in of the same user. */
export const signInAgain = async (server, { user: { email } }) =>
  createClient(server, await createClient(server).post('/auth/login', { email, password: PASSWORD }));

/** A new organisation, made through the stand-in routes, or that of an admin who is already `signedIn`. */
export async function createOrg(server, { timeZone, signedIn } = {}) {
  const guest = createClient(server);
  const admin = createClient(server, signedIn ?? (await guest.post('/stand-in/org', { timeZone })));
  let vehicle;

  async function addUser(role, fields) {
    const email = `${randomUUID()}@example.com`;
    const { inviteToken } = await admin.post('/users', { email, displayName: `A ${role}`, role, ...fields });
    return createClient(server, await guest.post('/auth/invite', { inviteToken, password: PASSWORD }));
  }

  const addTask = (fields) => admin.post('/tasks', taskDetails(server.clock?.now() ?? Date.now(), fields));

  return {
    id: admin.user.orgId,
    admin,
    addUser,
    addTask,

    /** A driver with a vehicle picked. Sharing is off. */
    async addDriver(fields) {
      const driver = await addUser('driver', fields);
      vehicle ??= admin.post('/vehicles', { registration: 'VAN 1', label: 'Van' });
      driver.user = await driver.patch('/me', { vehicleId: (await vehicle).id });
      return driver;
    },

    /** A task of this driver's, brought to `assigned`, `accepted` or `in_progress`. */
    async taskFor(driver, status = 'assigned', fields = {}) {
      let task = await addTask({ ...fields, assigneeId: driver.id });
      for (const action of { assigned: [], accepted: ['accept'], in_progress: ['accept', 'start'] }[status]) {
        task = await driver.post(`/tasks/${task.id}/${action}`, { version: task.version });
      }
      return task;
    },
  };
}
