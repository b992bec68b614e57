// A signature is a list of strokes, each a list of [x, y, time], on a pad 1,000 units wide and of a fixed
// shape. It therefore redraws the same at any size: after a rotation, or a restart.
const PAD_UNITS = 1000;
const LEAST_INK_UNITS = 100;

export const PAD_ASPECT_RATIO = 2;
export const PEN = { penColor: '#000', dotSize: 2, minWidth: 1, maxWidth: 3 };

export function strokesFromPad(pointGroups, padWidth) {
  const toUnits = (pixels) => Math.round((pixels * PAD_UNITS) / padWidth);
  return pointGroups.map(({ points }) => points.map(({ x, y, time }) => [toUnits(x), toUnits(y), time]));
}

export function strokesForPad(strokes, padWidth) {
  const toPixels = (units) => (units * padWidth) / PAD_UNITS;
  return strokes.map((stroke) => ({
    ...PEN,
    color: PEN.penColor,
    compositeOperation: 'source-over',
    velocityFilterWeight: 0.7,
    points: stroke.map(([x, y, time]) => ({ x: toPixels(x), y: toPixels(y), time })),
  }));
}

function reach(stroke) {
  const spread = (values) => Math.max(...values) - Math.min(...values);
  return Math.hypot(spread(stroke.map(([x]) => x)), spread(stroke.map(([, y]) => y)));
}

/** False for a blank pad, dots, or a finger that only trembled. */
export function isSignature(strokes) {
  // The pads draw a curve only from a stroke's third point on.
  const lines = strokes.filter((stroke) => stroke.length > 2);
  return lines.reduce((ink, stroke) => ink + reach(stroke), 0) >= LEAST_INK_UNITS;
}
