const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const HAND_OVER = { verb: 'Download', icon: 'download-outline' };

export async function handOverPdf(bytes, name) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
