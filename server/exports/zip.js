import { once } from 'node:events';
import { promisify } from 'node:util';

/**
 * A ZIP as a stream, from an async iterable of `{name, bytes, date}`. A file is asked for only when the reader has
 * taken those before it, and none once `signal` aborts. Nothing is compressed: photos and PDFs already are.
 */
export async function zipStream(files, signal) {
  const { default: ZipStream } = await import('zip-stream');
  const zip = new ZipStream({ store: true });
  const add = promisify(zip.entry).bind(zip);

  async function fill() {
    for await (const { bytes, ...entry } of files) {
      signal.throwIfAborted();
      await add(bytes, entry);
      if (zip.writableNeedDrain) await once(zip, 'drain', { signal });
    }
    zip.finalize();
  }
  fill().catch((error) => zip.destroy(signal.aborted ? undefined : error));
  return zip;
}
