import { newId } from '../storage/ids';
import { cachedFile } from './cached';

/** Calls `send` with the bytes as a part for a FormData, which on a phone has to be a file. */
export async function withFormPart(bytes, name, send) {
  const file = cachedFile(newId());
  file.write(new Uint8Array(bytes));
  return send({ uri: file.uri, name, type: 'application/octet-stream' }).finally(
    () => file.exists && file.delete(),
  );
}
