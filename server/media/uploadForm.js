import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { createTurns } from '../heavy/turns.js';
import { MAX_BYTES } from './intake.js';

const ONE_FILE = 'Send one image as the multipart field “file”.';
const FORM_OVERHEAD_BYTES = 64 * 1024;
const WAITS_IN_MEMORY_BYTES = 1024 * 1024;

const tooLarge = () => new Refusal('too_large', 'The file is larger than 15 MB.');
const loadInTurn = createTurns({ atOnce: 3, eachAtOnce: 1, mostWaiting: 50 });

/** What `take(part)` makes of the form's one file. */
async function takeFile(request, take) {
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
  return taken;
}

/** Gives `work` the uploaded bytes. A file that may be large waits for its turn on disk. */
export async function withUploadedBytes(request, files, caller, work) {
  const length = Number(request.headers['content-length']);
  if (!request.isMultipart()) throw new Refusal('unsupported_media', ONE_FILE);
  if (length > MAX_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();
  if (length <= WAITS_IN_MEMORY_BYTES) return work(await takeFile(request, (part) => part.toBuffer()));
  return files.withScratchFile(async (scratch) => {
    await takeFile(request, (part) =>
      pipeline(part.file, createWriteStream(scratch), { signal: caller.signal }),
    );
    return loadInTurn(caller, async () => work(await readFile(scratch)));
  });
}
