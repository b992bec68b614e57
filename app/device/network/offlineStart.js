// A phone app's files are installed with it.
export function prepareOfflineStart() {}
