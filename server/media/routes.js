import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { choice } from '../../domain/fields.js';
import { HOUR } from '../clock.js';
import { found } from '../http/errors.js';
import { readableUpload } from './attachments.js';
import { createFileStore } from './files.js';
import { MAX_BYTES } from './intake.js';
import { storeUpload, sweepUploads } from './uploads.js';

const ONE_FILE = 'Send one image as the multipart field “file”.';
const FORM_OVERHEAD_BYTES = 64 * 1024;

const tooLarge = () => new Refusal('too_large', 'The file is larger than 15 MB.');

async function uploadedBytes(request) {
  if (!request.isMultipart()) throw new Refusal('unsupported_media', ONE_FILE);
  if (request.headers['content-length'] > MAX_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();
  let bytes;
  try {
    for await (const part of request.files()) bytes = await part.toBuffer();
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : fieldRefusal('file', ONE_FILE);
  }
  if (!bytes) throw fieldRefusal('file', ONE_FILE);
  return bytes;
}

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

  await app.register(multipart, {
    isPartAFile: (field) => field === 'file',
    limits: { fileSize: MAX_BYTES, files: 1, parts: 20, fieldSize: 1024 },
  });

  app.post(
    '/media',
    {
      config: { swaggerTransform: describeForm },
      schema: { summary: 'Upload a JPEG or PNG of at most 15 MB and 60 megapixels' },
    },
    async (request, reply) => {
      const key = await storeUpload(app, files, request.user, await uploadedBytes(request));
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
      const bytes = await readFile(files.pathOf(upload, size)).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
        reply.log.error({ file: error.path }, 'A media file is missing from the data folder');
        throw new Refusal('not_found', 'This file is missing from the server.');
      });
      return reply.headers(caching).type(`image/${upload.format}`).send(bytes);
    },
  );
}
