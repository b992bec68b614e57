export async function attachMedia() {}
