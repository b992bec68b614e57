import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../../domain/errors.js';
import { found } from '../http/errors.js';
import { servePages } from './pages.js';

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;
const HIDDEN = { schema: { hide: true } };

/** Serves the browser build under /app/. Any address there that names no file is one of the app's own. */
export default async function browserApp(app) {
  const { webDir } = app.config;
  await servePages(app);
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  for (const url of ['/', '/app']) app.get(url, HIDDEN, (_request, reply) => reply.redirect('/app/'));

  app.get('/app/*', HIDDEN, (request, reply) => {
    const name = request.params['*'];
    reply.header('vary', 'accept-encoding');
    if (path.extname(name)) {
      found(!name.includes('\0'));
      return reply.sendFile(
        name,
        HASHED_NAME.test(path.basename(name)) ? { maxAge: '1y', immutable: true } : {},
      );
    }
    if (!existsSync(path.join(webDir, 'index.html'))) {
      throw new Refusal(
        'not_found',
        'The browser app is not built. “npm start” builds it; the API runs without it.',
      );
    }
    return reply.sendFile('index.html');
  });
}
