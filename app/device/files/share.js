import { shareAsync } from 'expo-sharing';
import { cachedFile } from './cached';

export const HAND_OVER = { verb: 'Share', icon: 'share-outline' };

export async function handOverPdf(bytes, name) {
  const file = cachedFile(name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
