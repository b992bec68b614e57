// A fictional firm on a running server, made through the API. Browser and phone tests share it.
const HOUR_MS = 3_600_000;

export const PASSWORD = 'correct horse battery';
/** Where tasks are unless a test says otherwise. */
export const DEPOT = { lat: 43.7384, lng: 7.4246 };

export const north = ({ lat, lng }, km) => ({ lat: lat + km / 111.195, lng });

/** A signed-in API client. Its methods resolve to the reply's body, and throw on a refusal. */
export function apiClient(serverUrl, { token, user } = {}, send = fetch) {
  async function call(method, path, body) {
    const json = body !== undefined && !body.append;
    const response = await send(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : body,
    });
    const reply = await response.json();
    if (!response.ok) throw Object.assign(new Error(`${method} ${path}: ${JSON.stringify(reply)}`), reply);
    return reply;
  }
  return {
    ...user,
    serverUrl,
    token,
    user,
    get: (path) => call('GET', path),
    post: (path, body = {}) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
    /** `act(task, 'accept')`, at the task's present version. */
    async act({ id }, action, body) {
      const { version } = await call('GET', `/tasks/${id}`);
      return call('POST', `/tasks/${id}/${action}`, { version, ...body });
    },
  };
}

/** With no `adminSignIn`, the server must be the stand-in, which makes a new organisation. */
export async function createFirm(serverUrl, { adminSignIn, timeZone, send } = {}) {
  const anyone = apiClient(serverUrl, {}, send);
  const admin = apiClient(serverUrl, adminSignIn ?? (await anyone.post('/stand-in/org', { timeZone })), send);
  let count = 0;

  async function addUser(displayName, role, groupIds) {
    const email = `${role}-${++count}@${admin.orgId}.example`;
    const { inviteToken } = await admin.post('/users', { email, displayName, role, groupIds });
    return apiClient(serverUrl, await anyone.post('/auth/invite', { inviteToken, password: PASSWORD }), send);
  }

  const addVehicle = (label = 'White van') =>
    admin.post('/vehicles', { registration: `VAN ${++count}`, label });

  return {
    admin,
    anyone,
    addVehicle,
    addGroup: (name = 'Day shift') => admin.post('/groups', { name }),
    addDispatcher: (name = 'Dana Desk') => addUser(name, 'dispatcher'),

    async addDriver(name = 'Alex Wheeler', { groupIds, vehicle = true, sharing = false } = {}) {
      const driver = await addUser(name, 'driver', groupIds);
      const vehicleId = vehicle ? (await addVehicle()).id : null;
      const user = await driver.patch('/me', { vehicleId, sharingLocation: sharing });
      return apiClient(serverUrl, { token: driver.token, user }, send);
    },

    /** Its window is open now. Give `assigneeId` or `groupId`, or it is a draft. */
    addTask: (fields) =>
      admin.post('/tasks', {
        title: 'Deliver flour',
        customerName: 'Harbour Bakery',
        address: '12 Quay Street',
        ...DEPOT,
        windowStart: new Date(Date.now() - HOUR_MS).toISOString(),
        windowEnd: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
        ...fields,
      }),
  };
}
