export default async function media() {}
