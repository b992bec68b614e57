import { IncomingMessage } from 'node:http';

/**
 * Node hands over every request that has an `Upgrade` header, body unread and timeouts off. On any route but the
 * socket's, nothing would ever close it. Those are served as the plain requests that they also are.
 */
export class SocketUpgradesOnly extends IncomingMessage {
  set upgrade(asked) {
    this.upgradeAsked = asked;
  }

  get upgrade() {
    const toSocket = this.method === 'GET' && /^\/ws(\?|$)/.test(this.url);
    return this.upgradeAsked && (toSocket || this.method === 'CONNECT');
  }
}
