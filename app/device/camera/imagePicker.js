import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const uriOf = (result) => result?.assets?.[0]?.uri ?? null;

/** The system's picker needs no permission. Null when the user backs out. */
export const pickImage = async () => uriOf(await launchImageLibraryAsync({ mediaTypes: ['images'] }));

/** Android may end the app while its picker is open; this is what the user chose that time. */
export const recoverPickedImage = async () => uriOf(await getPendingResultAsync());

/** A picture as a multipart part, with any transparency kept. Null when the user backs out. */
export async function pickImagePart() {
  // On iOS, `compatible` turns HEIC into JPEG.
  const options = { mediaTypes: ['images'], preferredAssetRepresentationMode: 'compatible' };
  const [asset] = (await launchImageLibraryAsync(options)).assets ?? [];
  if (!asset) return null;
  return asset.file ?? { uri: asset.uri, name: 'picture', type: 'application/octet-stream' };
}
