import * as z from 'zod';

// No user name is allowed before the host: `good.example@bad.example` would fool whoever confirms it.
const ADDRESS = /^(https?:\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./-]*)?([?#].*)?$/i;

function baseOf(typed) {
  const [, scheme = 'https://', host, port = '', path = ''] = ADDRESS.exec(typed);
  return (scheme + host).toLowerCase() + port + path.replace(/\/(app(\/.*)?)?$/, '');
}

/** A server's address as people type or paste it, even a whole link into its browser app. */
export const serverAddress = z
  .string()
  .trim()
  .regex(ADDRESS, 'Enter an address such as dispatch.example.com.')
  .transform(baseOf);
