import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

/** The host of a tile URL such as `https://{s}.tiles.example/{z}/{x}/{y}.png`, as a policy source. */
function tileHosts(basemap) {
  const [origin] = (typeof basemap === 'string' && /^https?:\/\/[^/?#\s;,]+/.exec(basemap)) || [];
  return origin ? [origin.replace(/\/\/[^.]*\{\w+\}[^.]*/, '//*')] : [];
}

// Safari does not count a socket to the page's own host as 'self'.
function ownSocket({ headers }) {
  return /^[\w.-]+(:\d+)?$/.test(headers.host ?? '') ? `ws://${headers.host} wss://${headers.host}` : '';
}

/** Clients correct their clocks by it, and know by it that the answer is ours and not a Wi-Fi login page's. */
export const stampTime = (reply) => reply.header('x-dispatch-time', reply.server.clock.now());

export async function addHeaders(app) {
  const { basemap, tls, publicUrl } = app.config;
  const local = ["'self'", 'blob:', 'data:'];

  app.addHook('onSend', (_request, reply, payload, done) => {
    stampTime(reply);
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done(null, payload);
  });

  // Any origin may call: a token travels in a header, never in a cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Dispatch-Time', 'Retry-After', 'Content-Disposition'],
    strictPreflight: false,
    maxAge: 7200,
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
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
