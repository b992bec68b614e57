import { jwtDecode } from 'jwt-decode';
import { withoutCustomers } from '../../../domain/erasing/blanks.js';
import { forgetFetched } from '../../device/files/fetched';
import { dismissNotification } from '../../device/notifications/notifications';
import { MESSAGES_KEY, THREADS_KEY } from '../messages/cache';
import { storedDrafts } from '../proofs/storedDrafts';

const STORED_AS = 'erasedUpTo';
const MOST_NOTIFICATIONS = 50;

async function dropNotices(account, erasures) {
  const { reviews, lateRecords } = storedDrafts(account);
  for (const notices of [reviews, lateRecords]) {
    await notices.ready;
    for (const [id, { record }] of Object.entries(notices.store.getState().items))
      if (erasures.has(record?.taskId ?? id)) await notices.drop(id);
  }
}

// A picture does not say whose it is, so all go, and those on screen are fetched again.
async function dropPictures({ queryClient, live }) {
  await forgetFetched();
  queryClient.removeQueries({ queryKey: ['media'], type: 'inactive' });
  live.refetch(['media']);
}

/** Takes erased customers out of every copy on this device, also after a time offline. Unsent work stays. */
export function followErasures(account) {
  const { api, cache, live, socket, storage } = account;
  const signedInAt = new Date(jwtDecode(account.token).iat * 1000).toISOString();
  let since;
  let lastRun = Promise.resolve();

  async function catchUp() {
    since ??= (await storage.get(STORED_AS)) ?? signedInAt;
    const erased = await api.getAll('/erased-tasks', { params: { since } });
    if (erased.length === 0) return;
    const erasures = new Map(erased.map((erasure) => [erasure.id, erasure]));
    live.patch([], (data) => withoutCustomers(data, erasures));
    for (const { id } of erased.slice(-MOST_NOTIFICATIONS)) dismissNotification(`task:${id}`);
    await Promise.all([cache.save(), dropNotices(account, erasures)]);
    // Messages may quote a title without linking its task. This also gives the screens time to drop their pictures.
    await Promise.all([THREADS_KEY, MESSAGES_KEY].map(live.refetch));
    await dropPictures(account);
    since = erased.at(-1).erasedAt;
    await storage.set(STORED_AS, since);
  }

  // One that fails is made again at the next connection.
  for (const event of ['open', 'tasks.erased'])
    socket.on(event, () => void (lastRun = lastRun.then(catchUp).catch(() => {})));
}
