import helmet from '@fastify/helmet';
import { makeScopePublic } from '../http/access.js';

/** The host of a tile URL such as `https://{s}.tiles.example/{z}/{x}/{y}.png`, as a policy source. */
function tileHosts(basemap) {
  const [origin] = (typeof basemap === 'string' && /^https?:\/\/[^/?#\s;,]+/.exec(basemap)) || [];
  return origin ? [origin.replace(/\/\/[^.]*\{\w+\}[^.]*/, '//*')] : [];
}

// Safari does not count a socket to the page's own host as 'self'.
function ownSocket({ headers }) {
  return /^[\w.-]+(:\d+)?$/.test(headers.host ?? '') ? `ws://${headers.host} wss://${headers.host}` : '';
}

/** Makes this scope's routes public, with the headers that a page needs. They cost too much for every API reply. */
export async function servePages(scope) {
  const { basemap, tls, publicUrl } = scope.config;
  const local = ["'self'", 'blob:', 'data:'];
  makeScopePublic(scope);
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // The barcode reader is WebAssembly. This allows no eval of JavaScript.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: local,
        mediaSrc: local,
        imgSrc: [...local, ...tileHosts(basemap)],
        connectSrc: [...local, ownSocket, ...tileHosts(basemap)],
      },
    },
    strictTransportSecurity: Boolean(tls || publicUrl?.startsWith('https:')) && { includeSubDomains: false },
    // Browsers complain of these two on plain HTTP.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Tile hosts ask for the origin; a link's token is in the query, which this leaves out.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
