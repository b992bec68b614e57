import { useState } from 'react';
import { newId } from '../device/storage/ids';
import { useAccount } from '../stores/session';

/**
 * Gives `write(body)` for a form whose user may change it after a lost reply. Tries share a key until one is answered,
 * so only one takes effect. Resolves to its `reply`, and `wasEarlier` if that try had another body.
 */
export function writerOfOne(request) {
  let idempotencyKey = newId();
  let unanswered = [];

  const replyTo = (body) =>
    request(body, { idempotencyKey }).catch((error) => {
      if (error.transient) unanswered = [body, ...unanswered];
      if (error.code !== 'key_reused') throw error;
    });

  return async (body) => {
    const own = await replyTo(body);
    let reply = own;
    for (const earlier of unanswered) reply ??= await replyTo(earlier);
    [idempotencyKey, unanswered] = [newId(), []];
    return { reply, wasEarlier: !own };
  };
}

/** `post`, `patch` and `delete` for what is not queued. Trying the same again after a lost reply takes effect once. */
export function repeatableApi(api) {
  const keys = new Map();

  async function send(method, ...request) {
    const name = JSON.stringify([method, request]);
    if (!keys.has(name)) keys.set(name, newId());
    const reply = await api[method](...request, { idempotencyKey: keys.get(name) });
    keys.delete(name);
    return reply;
  }

  return {
    post: (path, body) => send('post', path, body),
    patch: (path, body) => send('patch', path, body),
    delete: (path) => send('delete', path),
  };
}

export function useRepeatableApi() {
  const { api } = useAccount();
  return useState(() => repeatableApi(api))[0];
}
