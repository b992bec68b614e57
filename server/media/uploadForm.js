import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { createTurns } from '../heavy/turns.js';
import { createFileStore } from './files.js';

const ONE_FILE = 'Send one file as the multipart field “file”.';
const FORM_OVERHEAD_BYTES = 64 * 1024;
const WAITS_IN_MEMORY_BYTES = 1024 * 1024;

const loadInTurn = createTurns({ atOnce: 3, eachAtOnce: 1, mostWaiting: 50 });

/** What `take(part)` makes of the form's one file, and that part. */
async function takeFile(request, tooLarge, take) {
  let part, taken;
  try {
    for await (part of request.files()) taken = await take(part);
  } catch (error) {
    // The disk's fault, not the form's.
    if (['open', 'write'].includes(error.syscall)) throw error;
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : fieldRefusal('file', ONE_FILE);
  }
  if (!part) throw fieldRefusal('file', ONE_FILE);
  if (part.file.truncated) throw tooLarge();
  return [taken, part];
}

/**
 * Lets a feature's routes take a form with one file. Gives `withUploadedBytes(request, caller, work)`, which calls
 * `work(bytes, part)`. A file that may be large waits for its turn on disk.
 */
export async function acceptUploads(app, { maxBytes, ifLarger }) {
  const files = createFileStore(app.config.dataDir);
  const tooLarge = () => new Refusal('too_large', ifLarger);
  await app.register(multipart, {
    isPartAFile: (field) => field === 'file',
    limits: { fileSize: maxBytes, files: 1, parts: 20, fieldSize: 1024 },
  });

  return async (request, caller, work) => {
    const length = Number(request.headers['content-length']);
    if (!request.isMultipart()) throw new Refusal('unsupported_media', ONE_FILE);
    if (length > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
    if (length <= WAITS_IN_MEMORY_BYTES)
      return work(...(await takeFile(request, tooLarge, (part) => part.toBuffer())));
    return files.withScratchFile(async (scratch) => {
      const [, part] = await takeFile(request, tooLarge, ({ file }) =>
        pipeline(file, createWriteStream(scratch), { signal: caller.signal }),
      );
      return loadInTurn(caller, async () => work(await readFile(scratch), part));
    });
  };
}
