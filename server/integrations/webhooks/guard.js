// Keeps webhooks to public HTTPS addresses, but for the hosts of WEBHOOK_ALLOW.
import dns from 'node:dns/promises';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { fieldRefusal } from '../../../domain/errors.js';
import { SECOND } from '../../clock.js';
import { isAllowed } from './allowedHosts.js';

const UNLESS = 'unless the server’s WEBHOOK_ALLOW setting names its host';
export const NOT_PUBLIC = `The address must be on the public internet, ${UNLESS}.`;
const NOT_HTTPS = `The address must start with https://, ${UNLESS}.`;

const LOOKUP_PATIENCE_MS = 2 * SECOND;

// Connections to one host share a look-up. Each takes one of the process's few threads, which a slow name server would fill.
const addresses = new LRUCache({
  max: 1000,
  ttl: SECOND,
  fetchMethod: (hostname) => dns.lookup(hostname, { all: true }),
});

const CONNECTIONS = {
  lookup: (hostname, _options, done) => addresses.fetch(hostname).then((all) => done(null, all), done),
  autoSelectFamily: true,
  keepAlive: true,
  // An idle connection is closed before its receiver would, or a delivery could meet it closing.
  timeout: 2 * SECOND,
};
const UNGUARDED = { 'http:': new http.Agent(CONNECTIONS), 'https:': new https.Agent(CONNECTIONS) };
const GUARDED = new RequestFilteringHttpsAgent(CONNECTIONS);

/** The agent that a request to this URL must use. It judges the very address that each connection goes to. */
export function agentFor(url, allowedHosts) {
  if (isAllowed(allowedHosts, url)) return UNGUARDED[url.protocol];
  if (url.protocol !== 'https:') throw fieldRefusal('url', NOT_HTTPS);
  return GUARDED;
}

/** The library asks `filter` only about an address that has passed its checks, and connects only if that says true. */
function isPublic({ address }) {
  let passed = false;
  const filter = () => void (passed = true);
  new RequestFilteringHttpsAgent({ filter }).createConnection({ host: address }, () => {});
  return passed;
}

/** For saving; it connects to nothing. A name with no address yet passes, since each connection is judged anyway. */
export async function assertPermitted(address, allowedHosts) {
  const url = new URL(address);
  if (agentFor(url, allowedHosts) !== GUARDED) return;
  const found = await Promise.race([
    addresses.fetch(url.hostname.replace(/^\[|\]$/g, '')).catch(() => []),
    sleep(LOOKUP_PATIENCE_MS, [], { ref: false }),
  ]);
  if (!found.every(isPublic)) throw fieldRefusal('url', NOT_PUBLIC);
}
