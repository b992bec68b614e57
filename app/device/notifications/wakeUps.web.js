// A browser never wakes a closed page.
export function onWakeUp() {}
export async function askForWakeUps() {}
export async function stopWakeUps() {}
