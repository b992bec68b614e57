/** `[z, x, y]` of the tile that holds a point. */
export function tileAt([lng, lat], zoom) {
  const down = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return [zoom, Math.floor(((lng + 180) / 360) * 2 ** zoom), Math.floor(down * 2 ** zoom)];
}
