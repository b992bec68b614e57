import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const HAND_OVER = { verb: 'Share', icon: 'share-outline' };

export async function handOverPdf(bytes, name) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
