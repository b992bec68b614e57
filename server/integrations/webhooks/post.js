import http from 'node:http';
import https from 'node:https';
import { Webhook } from 'standardwebhooks';
import { Refusal } from '../../../domain/errors.js';
import { SECOND } from '../../clock.js';
import { version } from '../../version.js';
import { agentFor, NOT_PUBLIC } from './guard.js';

const PATIENCE_MS = 15 * SECOND;
const MOST_ANSWER_BYTES = 64 * 1024;

const PROBLEMS = [
  [/^DNS lookup .* is not allowed/, NOT_PUBLIC],
  [/^(ENOTFOUND|EAI_AGAIN)/, 'The host’s name was not found.'],
  [/^ECONNREFUSED/, 'The receiver refused the connection.'],
  [/^(ECONNRESET|EPIPE)/, 'The receiver closed the connection without an answer.'],
  [/^ETIMEDOUT/, 'The receiver did not answer in time.'],
  [/CERT|^UNABLE_TO_VERIFY/, 'The receiver’s certificate is expired, not trusted or for another name.'],
];

function problemOfError(error) {
  if (error instanceof Refusal) return error.message;
  const cause = error.code ?? error.message;
  return PROBLEMS.find(([pattern]) => pattern.test(cause))?.[1] ?? `The receiver was not reached (${cause}).`;
}

function problemOfStatus(status) {
  if (status >= 200 && status < 300) return null;
  const isRedirect = status >= 300 && status < 400;
  return `The receiver answered ${status}${isRedirect ? ', and redirects are not followed' : ''}.`;
}

function headersFor(secret, id, body) {
  // The system's time, even in a stand-in whose clock was moved: the receiver compares it with its own.
  const now = new Date();
  return {
    'content-type': 'application/json',
    'user-agent': `driver-dispatch/${version}`,
    'webhook-id': id,
    'webhook-timestamp': Math.floor(now / SECOND),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}

/** The answer's text is thrown away. It is read only so that the connection can be used again. */
const statusOfPost = (url, options, body, patienceMs) =>
  new Promise((resolve, reject) => {
    const request = (url.protocol === 'https:' ? https : http).request(url, { ...options, method: 'POST' });
    const timer = setTimeout(() => request.destroy(new Error('ETIMEDOUT')), patienceMs);
    let [status, failure, bytes] = [null, new Error('ECONNRESET'), 0];
    function settle() {
      clearTimeout(timer);
      if (status) resolve(status);
      else reject(failure);
    }
    request.on('response', (answer) => {
      status = answer.statusCode;
      answer.on('data', ({ length }) => (bytes += length) > MOST_ANSWER_BYTES && request.destroy());
    });
    request.on('error', (error) => (failure = error));
    request.on('close', settle).end(body);
  });

/** One try at a delivery. Resolves to `{status?, problem?}`, with no problem if the receiver took it. */
export async function post({ webhookAllow, webhookPatienceMs = PATIENCE_MS }, webhook, { id, body }, signal) {
  try {
    const url = new URL(webhook.url);
    const options = {
      agent: agentFor(url, webhookAllow),
      headers: headersFor(webhook.secret, id, body),
      signal,
    };
    const status = await statusOfPost(url, options, body, webhookPatienceMs);
    return { status, problem: problemOfStatus(status) };
  } catch (error) {
    signal.throwIfAborted();
    return { status: null, problem: problemOfError(error) };
  }
}
