/** `picked` is the uri that the user will choose; with none they back out. */
export const library = { picked: null };

export const resetDouble = () => void (library.picked = null);

export const getPendingResultAsync = async () => null;
export const launchImageLibraryAsync = async () =>
  library.picked ? { canceled: false, assets: [{ uri: library.picked }] } : { canceled: true, assets: null };
