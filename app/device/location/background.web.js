// A browser gives positions only to an open page.
export const tracksInBackground = false;

export function onBackgroundReadings() {}

export async function startBackgroundLocation() {}

export async function stopBackgroundLocation() {}
