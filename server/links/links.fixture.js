import { createClient } from '../test/client.js';

/** A client that calls as the customer's page does, with a link that `maker` asks for. */
export async function linkClient(server, maker, taskId) {
  const { url, token } = await maker.post(`/tasks/${taskId}/link`);
  return { ...createClient(server, { token }), url };
}
