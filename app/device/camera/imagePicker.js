import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const uriOf = (result) => result?.assets?.[0]?.uri ?? null;

/** The system's picker needs no permission. Null when the user backs out. */
export const pickImage = async () => uriOf(await launchImageLibraryAsync({ mediaTypes: ['images'] }));

/** Android may end the app while its picker is open; this is what the user chose that time. */
export const recoverPickedImage = async () => uriOf(await getPendingResultAsync());
