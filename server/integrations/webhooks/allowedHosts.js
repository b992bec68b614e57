import { isIPv6 } from 'node:net';

const HOST = /^(?<name>\[[\da-f:.]+\]|[^\s:/@*?#\\]+)(:(?<port>\d+))?$/i;

/** One entry of WEBHOOK_ALLOW as `{hostname, port?}`, spelt as a URL spells them; or null if it is no host. */
export function readHost(text) {
  const { name, port } = HOST.exec(isIPv6(text) ? `[${text}]` : text)?.groups ?? {};
  const url = name && URL.parse(`http://${name}`);
  return url ? { hostname: url.hostname, port } : null;
}

export function isAllowed(hosts, url) {
  const port = url.port || (url.protocol === 'https:' ? '443' : '80');
  return hosts.some((host) => host.hostname === url.hostname && (host.port ?? port) === port);
}
