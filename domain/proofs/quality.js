/** The long side, in pixels, of the copy that `judgePhoto` expects. The limits below hold at this size. */
export const QUALITY_SAMPLE_SIDE = 320;

const DARK_HIGHLIGHT_LEVEL = 60;
const HIGHLIGHT_SHARE = 0.05;
const BLURRED_SHARPNESS = 0.03;
const LEAST_VARIANCE = 400;
const TILES_ACROSS = 4;

function toGrey({ data, width, height }) {
  const grey = new Uint8Array(width * height);
  for (let i = 0; i < grey.length; i++) {
    grey[i] = (77 * data[i * 4] + 150 * data[i * 4 + 1] + 29 * data[i * 4 + 2]) >> 8;
  }
  return grey;
}

function tones(grey) {
  const counts = new Uint32Array(256);
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < grey.length; i++) {
    counts[grey[i]]++;
    sum += grey[i];
    squares += grey[i] * grey[i];
  }
  let highlight = 255;
  for (let brighter = counts[255]; highlight > 0 && brighter < grey.length * HIGHLIGHT_SHARE;) {
    brighter += counts[--highlight];
  }
  return { highlight, variance: squares / grey.length - (sum / grey.length) ** 2 };
}

// The best tile counts, so a sharp parcel against a plain door passes.
// The weaker direction counts, because a shaken camera smears only one.
function edgeEnergy(grey, width, height) {
  const across = new Float64Array(TILES_ACROSS ** 2);
  const down = new Float64Array(TILES_ACROSS ** 2);
  for (let y = 1; y < height - 1; y++) {
    const firstTile = Math.floor((y * TILES_ACROSS) / height) * TILES_ACROSS;
    for (let x = 1; x < width - 1; x++) {
      const i = y * width + x;
      const tile = firstTile + Math.floor((x * TILES_ACROSS) / width);
      across[tile] += (grey[i - 1] + grey[i + 1] - 2 * grey[i]) ** 2;
      down[tile] += (grey[i - width] + grey[i + width] - 2 * grey[i]) ** 2;
    }
  }
  return Math.min(Math.max(...across), Math.max(...down)) / (grey.length / across.length);
}

/** Judges RGBA pixels `{data, width, height}`: 'dark', 'blurred', or null for a usable photo. */
export function judgePhoto(pixels) {
  const grey = toGrey(pixels);
  const { highlight, variance } = tones(grey);
  // Highlights, not the mean: a parcel under a torch at night is a good photo.
  if (highlight < DARK_HIGHLIGHT_LEVEL) return 'dark';
  // Relative to contrast, or every dim photo would count as blurred.
  const sharpness = edgeEnergy(grey, pixels.width, pixels.height) / Math.max(variance, LEAST_VARIANCE);
  return sharpness < BLURRED_SHARPNESS ? 'blurred' : null;
}
