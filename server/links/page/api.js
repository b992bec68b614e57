const PATIENCE_MS = 60_000;

// A browser sends the fragment to no server. A message's full stop may have stuck to it.
const [token] = /[\w-]*/.exec(location.hash.slice(1));

export class LinkEnded extends Error {}

async function ask(path, patienceMs = PATIENCE_MS) {
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), patienceMs);
  const response = await fetch(path, {
    headers: { authorization: `Bearer ${token}` },
    signal: timeout.signal,
  });
  // A Wi-Fi login page has no such header.
  const nowMs = Number(response.headers.get('x-dispatch-time'));
  if (nowMs && response.status === 401) throw new LinkEnded();
  if (!nowMs || !response.ok) throw new Error(`The server answered ${response.status}.`);
  return { response, nowMs };
}

/** The delivery, with the server's time as `nowMs`. */
export async function readDelivery(patienceMs) {
  const { response, nowMs } = await ask('/link', patienceMs);
  return { ...(await response.json()), nowMs };
}

/** An address in this page for a file that needs the token. */
export async function fileAt(path) {
  const { response } = await ask(path);
  return URL.createObjectURL(await response.blob());
}
