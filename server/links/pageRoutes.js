import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { found } from '../http/errors.js';
import { servePages } from '../web/pages.js';
import { PAGE_PATH } from './links.js';

const PAGE_FOLDER = fileURLToPath(new URL('./page', import.meta.url));
const FONT_FOLDER = path.dirname(createRequire(import.meta.url).resolve('@fontsource-variable/manrope'));
const FILE_NAME = /^(files\/)?[\w-]+\.(js|css|woff2)$/;
const HIDDEN = { schema: { hide: true } };

/** The customer's page. It is the same for every link, and holds nothing until its script asks. */
export default async function pageRoutes(app) {
  await servePages(app);
  await app.register(fastifyStatic, { root: [PAGE_FOLDER, FONT_FOLDER], serve: false });

  app.get(PAGE_PATH, HIDDEN, (_request, reply) => reply.sendFile('index.html'));
  app.get(`${PAGE_PATH}/*`, HIDDEN, ({ params }, reply) =>
    reply.sendFile(found(FILE_NAME.exec(params['*']))[0]),
  );
}
