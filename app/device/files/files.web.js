import { createStore, del, get, keys, set } from 'idb-keyval';
import { newId } from '../storage/ids';

const store = createStore('driver-dispatch-files', 'unsent');
const objectUrls = new Map();

export async function keepFile(blob, extension) {
  const name = `${newId()}.${extension}`;
  // Asks the browser not to evict this site's data when the disk runs low.
  navigator.storage?.persist();
  await set(name, blob, store);
  objectUrls.set(name, URL.createObjectURL(blob));
  return name;
}

export async function fileUri(name) {
  const blob = objectUrls.has(name) ? null : await get(name, store);
  if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
  return objectUrls.get(name);
}

export async function filePart(name) {
  const blob = await get(name, store);
  return blob ? new File([blob], name, { type: blob.type }) : null;
}

export const keptFiles = () => keys(store);

export async function removeFile(name) {
  await del(name, store);
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
}
