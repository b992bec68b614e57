// Reading threads, and what must hold of it at the end of the day.
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { eventually } from '../../../e2e/support/eventually';
import { apiClient } from '../../../e2e/support/firm';
import { newId } from '../../device/storage/ids';
import { isFromOwnSide, messagesQuery, threadsQuery } from '../../sync/messages/cache';
import { markRead, seenMessages } from '../../sync/messages/reads';

const { serverUrl, fetch } = globalThis.host;

/** Keeps a query live, as a screen does. */
function watch(account, Observer, query) {
  const observer = new Observer(account.queryClient, query);
  account.onClose(observer.subscribe(() => {}));
  return observer;
}

/** The office writes, or someone looks at whatever copy of a thread their phone has. */
export async function readingMove({ account, person, read }, { chance, firm, drivers }) {
  const threadId = person.role === 'driver' ? person.id : chance.pick(drivers).id;
  if (chance.oneIn(2)) return firm.admin.post('/messages', { threadId, text: newId() });
  if (account.closed) return undefined;
  watch(account, QueryObserver, threadsQuery(account));
  const { data } = watch(account, InfiniteQueryObserver, messagesQuery(account, threadId)).getCurrentResult();
  if (!data) return undefined;
  const counted = seenMessages(data);
  for (const { id } of counted) read.add(id);
  return counted.length > 0 && markRead(account, counted[0]);
}

/** No read is lost, nothing unseen is read, and each phone's badges are the server's. */
export async function expectReadsKept(phones) {
  for (const phone of phones) {
    const { account, person } = phone;
    const api = apiClient(serverUrl, phone, fetch);
    const { items: threads } = await api.get('/threads');
    const side = phones.filter((other) => (other.person.role === 'driver') === (person.role === 'driver'));
    for (const thread of threads) {
      const { items } = await api.get(`/threads/${thread.id}/messages`);
      const received = items.filter((message) => !isFromOwnSide(message, account));
      expect(thread.unread).toBe(received.filter(({ id }) => !phone.read.has(id)).length);
      for (const { id, readAt } of received) {
        expect(Boolean(readAt)).toBe(side.some(({ read }) => read.has(id)));
      }
    }
    const shown = watch(account, QueryObserver, threadsQuery(account));
    const badges = (list) => Object.fromEntries(list.map(({ id, unread }) => [id, unread]));
    await eventually(() => {
      phone.wake();
      expect(badges(shown.getCurrentResult().data)).toEqual(badges(threads));
    });
  }
}
