import { jwtDecode } from 'jwt-decode';
import { forgetFetched } from '../device/filesFetched';
import { createApi } from './api';
import { openCache } from './cache';
import { createEmitter } from './emitter';
import { connectLiveUpdates } from './liveUpdates';
import { messageActions } from './messageActions';
import { proofActions } from './proofActions';
import { openQueue } from './queue';
import { settingsActions } from './settingsActions';
import { createSocket } from './socket';
import { createStorage } from './storage';
import { taskActions } from './taskActions';
import { createTaskCache } from './taskCache';

/**
 * Everything that belongs to one user of one server. Its requests carry only that user's token and stop
 * at `close()`, so the next person on this device can neither see nor send what this one left.
 */
export async function openAccount({ serverUrl, token, onUnauthenticated }) {
  const { sub: userId, orgId, role } = jwtDecode(token);
  const lifetime = createEmitter();
  const account = {
    serverUrl,
    token,
    userId,
    orgId,
    role,
    closed: false,
    storage: createStorage(`${serverUrl}|${userId}`),
    onClose: (listener) => lifetime.on('close', listener),
    async close() {
      account.closed = true;
      account.socket.stop();
      await Promise.allSettled(lifetime.emit('close'));
    },
  };
  account.api = createApi({
    serverUrl,
    getToken: () => account.token,
    isClosed: () => account.closed,
    onUnauthenticated: () => onUnauthenticated(account),
  });
  account.socket = createSocket(account);
  account.cache = await openCache(account);
  account.queryClient = account.cache.client;
  account.tasks = createTaskCache(account);
  account.queue = await openQueue(account, {
    ...taskActions,
    ...settingsActions,
    ...proofActions,
    ...messageActions,
  });
  connectLiveUpdates(account);
  account.onClose(forgetFetched);
  return account;
}
