const objectUrls = new Map();

export async function showableUri(name, fetchBytes) {
  if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(new Blob([await fetchBytes()])));
  return objectUrls.get(name);
}

export function forgetFetched() {
  objectUrls.forEach((url) => URL.revokeObjectURL(url));
  objectUrls.clear();
}
