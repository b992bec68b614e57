import { QueryObserver } from '@tanstack/react-query';
import { apiClient, PASSWORD } from '../../../e2e/support/firm';
import { openAccount } from '../../sync/account';
import { ME_KEY } from '../../sync/accounts/cache';
import { photoRequestsQuery } from '../../sync/proofs/photoRequests';
import { tasksWithPending } from '../../sync/tasks/overlay';
import { taskKeys } from '../../sync/tasks/cache';

const { serverUrl, fetch } = globalThis.host;

/** One person's app without its screens: the real account, queue, cache and socket. */
export class SimulatedPhone {
  signal = true;
  /** What became of each action that was queued here, by its id. */
  ledger = new Map();
  /** The ids of the messages that were read here. */
  read = new Set();

  constructor(person) {
    this.person = person;
    this.token = person.token;
  }

  async start() {
    const account = await openAccount({
      serverUrl,
      token: this.token,
      onUnauthenticated: (ended) => ended.close(),
    });
    const { queue, queryClient } = account;
    const note = (outcome) => (action) => this.ledger.set(action.id, { ...action, outcome });
    queue.on('change', () =>
      queue
        .actions()
        .filter(({ id }) => !this.ledger.has(id))
        .forEach(note('waiting')),
    );
    for (const outcome of ['delivered', 'refused', 'dropped']) queue.on(outcome, note(outcome));

    queryClient.setQueryData(ME_KEY, this.person.user);
    this.list = new QueryObserver(queryClient, {
      queryKey: taskKeys.list({}),
      queryFn: ({ signal }) => account.tasks.fetchList({}, { signal }),
      meta: { persist: true },
    });
    this.photoRequests = new QueryObserver(queryClient, {
      ...photoRequestsQuery(account),
      enabled: account.role === 'driver',
    });
    for (const observer of [this.list, this.photoRequests]) account.onClose(observer.subscribe(() => {}));
    this.account = account;
    this.wake();
  }

  wake() {
    if (this.account.closed) return undefined;
    this.account.socket.connect();
    return this.account.queue.flush();
  }

  setSignal(signal) {
    this.signal = signal;
    if (signal) this.wake();
    else if (!this.account.closed) this.account.socket.drop();
  }

  async restart() {
    await this.account.close();
    await this.start();
  }

  /** The server ends the sign-in; the app learns of it from its next request. */
  expireToken = () =>
    apiClient(serverUrl, { token: this.token }, fetch)
      .post('/auth/logout')
      .catch(() => {});

  async signInAgainIfAsked() {
    if (!this.account.closed) return;
    await this.account.cache.forget();
    const { email } = this.person;
    ({ token: this.token } = await apiClient(serverUrl, {}, fetch).post('/auth/login', {
      email,
      password: PASSWORD,
    }));
    await this.start();
  }

  /** As the screen would show them. */
  tasks() {
    const { queue } = this.account;
    return tasksWithPending(this.list.getCurrentResult().data ?? [], queue.actions(), queue.kinds);
  }
}
