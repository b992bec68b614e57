import { z } from 'zod';
import { Refusal } from '../../domain/errors.js';
import { choice } from '../../domain/fields.js';
import { HOUR } from '../clock.js';
import { callerOf } from '../heavy/callers.js';
import { found } from '../http/errors.js';
import { readableUpload } from './attachments.js';
import { createFileStore } from './files.js';
import { MAX_BYTES, thumbnailOf } from './intake.js';
import { acceptUploads } from './uploadForm.js';
import { storeUpload, sweepUploads } from './uploads.js';

/** The form has no JSON body to validate, so it is described for the OpenAPI document alone. */
function describeForm({ schema, url }) {
  const file = { type: 'string', format: 'binary' };
  const answer = { type: 'object', properties: { key: { type: 'string' } } };
  const body = { type: 'object', required: ['file'], properties: { file } };
  const form = { consumes: ['multipart/form-data'], body, response: { 201: answer } };
  return { url, schema: { ...schema, ...form, tags: ['media'], security: [{ bearer: [] }] } };
}

export default async function mediaRoutes(app) {
  const files = createFileStore(app.config.dataDir);
  app.every(HOUR, () => sweepUploads(app, files));

  async function wholeImage(upload, reply) {
    const bytes = await files.read(upload);
    if (bytes) return bytes;
    reply.log.error({ file: files.pathOf(upload) }, 'A media file is missing or damaged');
    throw files.has(upload)
      ? new Refusal('not_found', 'This file is damaged on the server.', { file: 'damaged' })
      : new Refusal('not_found', 'This file is missing from the server.', { file: 'missing' });
  }

  const wholeThumbnail = async (upload, reply) =>
    (await files.readThumb(upload)) ?? thumbnailOf(await wholeImage(upload, reply), callerOf(reply));

  const withUploadedBytes = await acceptUploads(app, {
    maxBytes: MAX_BYTES,
    ifLarger: 'The file is larger than 15 MB.',
  });

  app.post(
    '/media',
    {
      config: { swaggerTransform: describeForm },
      schema: { summary: 'Upload a JPEG or PNG of at most 15 MB and 60 megapixels' },
    },
    async (request, reply) => {
      const caller = callerOf(reply);
      const key = await withUploadedBytes(request, caller, (bytes) =>
        storeUpload(app, files, request.user, bytes, caller),
      );
      return reply.code(201).send({ key });
    },
  );

  app.get(
    '/media/:key',
    {
      schema: {
        summary: 'An image, or its thumbnail',
        querystring: z.object({ size: choice('The size', ['thumb', 'full']).default('full') }),
      },
    },
    async ({ user, params, query: { size }, headers }, reply) => {
      const upload = found(await readableUpload(app.db, user, params.key));
      const etag = `"${upload.sha256}${size === 'thumb' ? '-thumb' : ''}"`;
      // A browser's or phone's HTTP cache would keep the picture on a shared device after sign-out.
      const caching = { etag, 'cache-control': 'private, no-store' };
      if (headers['if-none-match'] === etag) return reply.code(304).headers(caching).send();
      const bytes = await (size === 'thumb' ? wholeThumbnail : wholeImage)(upload, reply);
      return reply.headers(caching).type(`image/${upload.format}`).send(bytes);
    },
  );
}
