import axios from 'axios';
import { MAX_PAGE } from '../../../domain/fields.js';
import { correctClock } from './clock';

const TIMEOUT_MS = 20_000;
const UNREACHABLE = 'Cannot reach the server. Check your connection and try again.';

/** The API's error, or `unreachable`. `transient` means that the same request may succeed later. */
export class ApiError extends Error {
  constructor({ message, ...details }, status) {
    super(message);
    Object.assign(this, details, { status });
    this.transient = status === undefined || status >= 500 || [401, 408, 429].includes(status);
  }
}

const unreachable = () => new ApiError({ code: 'unreachable', message: UNREACHABLE });

/** The refusal of a download arrives as bytes, like the file would. */
function refusalIn({ config, headers, data }) {
  const undecoded = config.responseType === 'arraybuffer' && headers['content-type']?.includes('json');
  return undecoded ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/**
 * The API of one server, as one user (or nobody). Methods take axios options and `idempotencyKey`,
 * resolve to the reply's body, and throw an ApiError.
 */
export function createApi({ serverUrl, getToken = () => null, onUnauthenticated, isClosed = () => false }) {
  const http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, validateStatus: null });
  const authHeaders = () => (getToken() ? { Authorization: `Bearer ${getToken()}` } : {});

  async function request(method, url, data, { idempotencyKey, ...options } = {}) {
    if (isClosed()) throw unreachable();
    const headers = { ...authHeaders(), ...options.headers };
    if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
    const askedAt = Date.now();
    const response = await http.request({ ...options, method, url, data, headers }).catch(() => null);

    // Only our server sends this header: a Wi-Fi login page that answers 200 has delivered nothing.
    const serverTime = Number(response?.headers['x-dispatch-time']);
    if (!serverTime || typeof response.data !== 'object') throw unreachable();
    // A GET may have come from a cache, with an old time.
    if (method !== 'get') correctClock(serverTime, askedAt);

    if (response.status < 300) return response.data;
    if (response.status === 401) onUnauthenticated?.();
    const refusal = { code: 'refused', message: 'The server refused the request.', ...refusalIn(response) };
    throw new ApiError(refusal, response.status);
  }

  const get = (path, options) => request('get', path, undefined, options);
  return {
    get,
    /** As `get`, but null for what is gone or not this user's to see. */
    find: (path, options) =>
      get(path, options).catch((error) => (error.code === 'not_found' ? null : Promise.reject(error))),
    post: (path, body = {}, options) => request('post', path, body, options),
    put: (path, body, options) => request('put', path, body, options),
    patch: (path, body, options) => request('patch', path, body, options),
    delete: (path, options) => request('delete', path, undefined, options),

    /** Every item of a paged list. `onPage(page)` hears of each page as it arrives. */
    async getAll(path, { params, onPage, ...options } = {}) {
      const items = [];
      let cursor;
      do {
        const page = await get(path, { ...options, params: { ...params, limit: MAX_PAGE, cursor } });
        items.push(...page.items);
        onPage?.(page);
        cursor = page.next;
      } while (cursor);
      return items;
    },
  };
}
