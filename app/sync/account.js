import { jwtDecode } from 'jwt-decode';
import { forgetFetched } from '../device/files/fetched';
import { createApi } from './core/api';
import { openCache } from './core/cache';
import { createEmitter } from './core/emitter';
import { createLiveQueries } from './core/liveQueries';
import { followAccounts } from './accounts/cache';
import { followErasures } from './erasing/cache';
import { followMessages } from './messages/cache';
import { messageActions } from './messages/actions';
import { proofActions } from './proofs/actions';
import { followPhotoRequests } from './proofs/photoRequests';
import { createRoundCache, followRounds } from './rounds/cache';
import { openQueue } from './core/queue';
import { settingsActions } from './accounts/actions';
import { createSocket } from './core/socket';
import { createStorage } from './core/storage';
import { taskActions } from './tasks/actions';
import { createTaskCache, followTasks } from './tasks/cache';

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
  account.live = createLiveQueries(account.queryClient, account.socket);
  account.tasks = createTaskCache(account);
  account.rounds = createRoundCache(account);
  account.queue = await openQueue(account, {
    ...taskActions,
    ...settingsActions,
    ...proofActions,
    ...messageActions,
  });
  for (const follow of [
    followAccounts,
    followTasks,
    followRounds,
    followMessages,
    followErasures,
    followPhotoRequests,
  ])
    follow(account);
  account.socket.on('open', account.queue.flush);
  account.onClose(forgetFetched);
  return account;
}
