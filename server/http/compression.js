import compress from '@fastify/compress';

/** Gzips the API's longer reads: a board's page shrinks about tenfold. Files are stored compressed already. */
export async function addCompression(app) {
  app.addHook('onRoute', (route) => {
    if (route.method !== 'GET' || !route.schema?.response?.[200]) route.compress = false;
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    threshold: 4096,
    zlibOptions: { level: 1, chunkSize: 128 * 1024 },
  });
}
