import { z } from 'zod';
import { Refusal } from '../../domain/errors.js';
import { choice } from '../../domain/fields.js';
import { callerOf } from '../heavy/callers.js';
import { thumbnailOf } from './intake.js';

export const imageQuery = z.object({ size: choice('The size', ['thumb', 'full']).default('full') });

async function wholeImage(reply, files, upload) {
  const bytes = await files.read(upload);
  if (bytes) return bytes;
  reply.log.error({ file: files.pathOf(upload) }, 'A media file is missing or damaged');
  throw files.has(upload)
    ? new Refusal('not_found', 'This file is damaged on the server.', { file: 'damaged' })
    : new Refusal('not_found', 'This file is missing from the server.', { file: 'missing' });
}

export const wholeThumbnail = async (reply, files, upload) =>
  (await files.readThumb(upload)) ?? thumbnailOf(await wholeImage(reply, files, upload), callerOf(reply));

export async function sendImage(reply, files, upload, size) {
  const etag = `"${upload.sha256}${size === 'thumb' ? '-thumb' : ''}"`;
  // A browser's or phone's HTTP cache would keep the picture on a shared device after sign-out.
  const caching = { etag, 'cache-control': 'private, no-store' };
  if (reply.request.headers['if-none-match'] === etag) return reply.code(304).headers(caching).send();
  const bytes = await (size === 'thumb' ? wholeThumbnail : wholeImage)(reply, files, upload);
  return reply.headers(caching).type(`image/${upload.format}`).send(bytes);
}
