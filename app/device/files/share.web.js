const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const HAND_OVER = { verb: 'Download', icon: 'download-outline' };

/** The browser takes it from here, with its own progress and its own way to cancel. */
export async function handOverUrl(href, name) {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function handOverBytes(bytes, name) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  await handOverUrl(href, name);
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
