import { eventually } from './browser.js';
import { PASSWORD, apiClient, createFirm } from './firm.js';

/** The first firm of a fresh `serve`, made through the one-time link that it printed. */
export async function setUpFirm(server) {
  const setupToken = await eventually(() => server.output().match(/token=(\S+)/)[1]);
  const adminSignIn = await apiClient(server.url).post('/setup', {
    setupToken,
    orgName: 'Quay Deliveries',
    timeZone: 'UTC',
    displayName: 'Ada Quay',
    email: 'ada@quay.example',
    password: PASSWORD,
  });
  return createFirm(server.url, { adminSignIn });
}
