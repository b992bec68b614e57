export default async function basemap() {}
