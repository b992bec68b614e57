export const PHOTO_LONG_SIDE = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

/** The size of a picture shrunk to `longSide`, and never enlarged. */
export function fitWithin({ width, height }, longSide) {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}
