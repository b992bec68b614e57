import cors from '@fastify/cors';

const NOT_A_PAGE = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Clients correct their clocks by it, and know by it that the answer is ours and not a Wi-Fi login page's. */
export const stampTime = (reply) => reply.header('x-dispatch-time', reply.server.clock.now());

export async function addHeaders(app) {
  app.addHook('onSend', (_request, reply, payload, done) => {
    stampTime(reply);
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    if (!reply.hasHeader('content-security-policy')) reply.headers(NOT_A_PAGE);
    done(null, payload);
  });

  // Any origin may call: a token travels in a header, never in a cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Dispatch-Time', 'Retry-After', 'Content-Disposition'],
    strictPreflight: false,
    maxAge: 7200,
  });
}
