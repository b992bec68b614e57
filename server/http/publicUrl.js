import { localUrl } from '../config.js';

/** The address by which a request reached the server. */
export const originOf = ({ protocol, host }) => `${protocol}://${host}`;

/** What a link begins with: PUBLIC_URL, else an `origin` that somebody has used, else where the server listens. */
export const publicUrlOf = ({ config, server }, origin) =>
  config.publicUrl ?? origin ?? localUrl({ ...config, port: server.address()?.port ?? config.port });
