const ACK_WITHIN_MS = 5000;
// A first request that is small gets through a weak link, and puts the board right before the backlog follows.
const FIRST_BATCH = 5;
const BACKLOG_BATCH = 500;
// In the background, a request should be over before the next fix is due.
const BRIEF = { batch: 200, timeout: 7000 };

const toWire = (fix) => ({ ...fix, at: new Date(fix.at).toISOString() });

const changesShift = ({ kind, payload, refusal }) =>
  !refusal && (kind === 'accept' || (kind === 'settings' && 'sharingLocation' in payload));

function sendOnSocket(socket, sent) {
  if (!socket.send('position', sent)) return false;
  return new Promise((resolve) => {
    const finish = (acknowledged) => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      resolve(acknowledged);
    };
    const timer = setTimeout(finish, ACK_WITHIN_MS, false);
    const stops = [
      socket.on('position.ack', ({ at }) => at === sent.at && finish(true)),
      socket.on('status', () => finish(false)),
    ];
  });
}

/** Empties an account's buffer into the server, newest first. A fix leaves it only when acknowledged. */
export function createPositionSender(account, buffer) {
  const { api, queue, socket } = account;
  let draining = null;
  let askedAgain = false;
  let sendingBriefly = false;

  // The server would ignore, and acknowledge, the fixes of a shift that it has not yet heard of.
  const isHeldBack = () => queue.actions().some(changesShift);
  const canSend = () => buffer.size() > 0 && !account.closed && !isHeldBack();

  async function acknowledge(fixes) {
    // The reply may be what has corrected the clock.
    await buffer.redate();
    await buffer.remove(fixes);
  }

  async function post(fixes, options) {
    const tally = await api.post('/positions', { positions: fixes.map(toWire) }, options);
    await acknowledge(fixes);
    return tally;
  }

  async function sendAll() {
    for (let batch = FIRST_BATCH; canSend(); batch = BACKLOG_BATCH) {
      const fixes = buffer.newest(batch);
      if (fixes.length === 1 && (await sendOnSocket(socket, toWire(fixes[0])))) await acknowledge(fixes);
      else await post(fixes);
    }
  }

  async function drain() {
    do {
      askedAgain = false;
      // Whatever failed is still in the buffer, for the next fix or reconnection to send.
      await sendAll().catch(() => {});
    } while (askedAgain);
    draining = null;
  }

  return {
    isHeldBack,

    /** Resolves when the buffer is empty, or cannot be sent now. */
    send() {
      askedAgain = true;
      return (draining ??= drain());
    },

    /** One short request, for the background. Gives `{stored, ignored, news}`, or null if nothing was delivered. */
    async sendBriefly() {
      if (sendingBriefly || !canSend()) return null;
      sendingBriefly = true;
      const options = { timeout: BRIEF.timeout, params: { news: true } };
      const tally = await post(buffer.newest(BRIEF.batch), options).catch(() => null);
      sendingBriefly = false;
      return tally;
    },
  };
}
