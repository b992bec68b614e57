import { useState } from 'react';
import { newId } from '../device/storage/ids';
import { useAccount } from '../stores/session';

/** `post` and `delete` for what is not queued. Trying the same again after a lost reply takes effect once. */
export function useRepeatableApi() {
  const { api } = useAccount();
  const [keys] = useState(() => new Map());

  async function send(method, ...request) {
    const name = JSON.stringify([method, request]);
    if (!keys.has(name)) keys.set(name, newId());
    const reply = await api[method](...request, { idempotencyKey: keys.get(name) });
    keys.delete(name);
    return reply;
  }

  return { post: (path, body) => send('post', path, body), delete: (path) => send('delete', path) };
}
