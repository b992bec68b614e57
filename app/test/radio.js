// The phone's radio: XMLHttpRequest's and WebSocket's jobs done by Node, with a switch.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const { host } = globalThis;
const sockets = new Set();
const listeners = new Set();

export const radio = {
  online: true,
  /** Every request that left the phone, as `{method, path, headers, body}`. */
  requests: [],
  /** Set to `(request, send) => Response` to delay, drop (by throwing) or answer requests. */
  intercept: null,

  setOnline(online) {
    radio.online = online;
    if (!online) sockets.forEach((socket) => socket.terminate());
    listeners.forEach((listener) => listener(online));
  },
  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  reset: () => Object.assign(radio, { online: true, requests: [], intercept: null }),
};

// As on a phone, a file part is `{uri, name, type}`, and one whose file is missing fails like the network.
function multipart(formData) {
  const form = new host.FormData();
  for (const { fieldName, string, uri, name, type } of formData.getParts()) {
    if (uri) form.append(fieldName, new host.Blob([readFileSync(fileURLToPath(uri))], { type }), name);
    else form.append(fieldName, string);
  }
  return form;
}

export async function axiosAdapter(config, url) {
  if (!radio.online) throw new Error('Network Error');
  const isForm = Boolean(config.data?.getParts);
  if (isForm) config.headers.delete('Content-Type');
  const { pathname: path } = new URL(url);
  const request = {
    method: config.method.toUpperCase(),
    path,
    headers: config.headers.toJSON(),
    body: config.data,
  };
  radio.requests.push(request);
  const send = () => host.fetch(url, { ...request, body: isForm ? multipart(config.data) : config.data });
  const answered = radio.intercept ? radio.intercept(request, send) : send();
  const aborted = new Promise((_resolve, reject) => config.signal?.addEventListener('abort', reject));
  const response = await Promise.race([answered, aborted]);
  const data = await (config.responseType === 'arraybuffer' ? response.arrayBuffer() : response.text());
  if (!radio.online) throw new Error('Network Error');
  config.onUploadProgress?.({ progress: 1 });
  return { status: response.status, headers: Object.fromEntries(response.headers), data, config };
}

export class PhoneWebSocket extends host.WebSocket {
  constructor(url) {
    super(url);
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    if (!radio.online) this.terminate();
  }
}
