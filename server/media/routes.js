import { HOUR } from '../clock.js';
import { callerOf } from '../heavy/callers.js';
import { found } from '../http/errors.js';
import { readableUpload } from './attachments.js';
import { createFileStore } from './files.js';
import { MAX_BYTES } from './intake.js';
import { imageQuery, sendImage } from './sendImage.js';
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
        querystring: imageQuery,
      },
    },
    async ({ user, params, query }, reply) =>
      sendImage(reply, files, found(await readableUpload(app.db, user, params.key)), query.size),
  );
}
