const STEP = 12;
const MARGIN = 6;
const MOST_BEND = 7;
const HALF_HEIGHT = 8;
// A name stands beside its street, where a round's line does not strike it out.
const ASIDE = 11;

/** Points a fixed number of pixels apart along a line. */
export function stepsAlong(line, step, first = 0) {
  const steps = [];
  let ahead = first;
  for (let i = 1; i < line.length; i++) {
    const length = line[i].dist(line[i - 1]);
    const direction = line[i].sub(line[i - 1]).div(length);
    for (; ahead < length; ahead += step)
      steps.push({ at: line[i - 1].add(direction.mult(ahead)), direction });
    ahead -= length;
  }
  return steps;
}

/** The stretches of a line that are straight enough for a name, the straightest and most central first. */
function straightStretches(line, width) {
  const points = stepsAlong(line, STEP).map(({ at }) => at);
  const span = Math.ceil((width + MARGIN) / STEP);
  const stretches = [];
  for (let first = 0; first + span < points.length; first += 2) {
    const covered = points.slice(first, first + span + 1);
    const chord = covered[span].sub(covered[0]);
    const across = chord.unit().perp();
    const offsets = covered.map(({ x, y }) => (x - covered[0].x) * across.x + (y - covered[0].y) * across.y);
    const [least, most] = [Math.min(...offsets), Math.max(...offsets)];
    if (chord.mag() < width || most - least > MOST_BEND) continue;
    const upwards = across.mult(across.y < 0 ? most + ASIDE : least - ASIDE);
    stretches.push({
      covered: covered.map((point) => point.add(upwards)),
      middle: covered[0].add(chord.div(2)).add(upwards),
      angle: Math.atan(chord.y / chord.x),
      flaw: most - least + (8 * Math.abs(2 * first + span - points.length)) / points.length,
    });
  }
  return stretches.sort((a, b) => a.flaw - b.flaw);
}

/**
 * A protomaps label symbolizer that writes a name along its line. The library's own needs a line with no bend of
 * over 4°, and leaves most streets of an old town unnamed. The layout takes the first place that is free.
 */
export const lineLabel = ({ font, color, halo, repeatEvery }) => ({
  place({ scratch, zoom }, lines, { props: { name } }) {
    if (!name) return undefined;
    scratch.font = font(zoom);
    const { width } = scratch.measureText(name);
    return lines
      .flatMap((line) => straightStretches(line, width))
      .map(({ covered, middle, angle }) => ({
        anchor: middle,
        bboxes: covered.map(({ x, y }) => ({
          minX: x - HALF_HEIGHT,
          minY: y - HALF_HEIGHT,
          maxX: x + HALF_HEIGHT,
          maxY: y + HALF_HEIGHT,
        })),
        deduplicationKey: name,
        deduplicationDistance: repeatEvery,
        draw(pen) {
          pen.rotate(angle);
          Object.assign(pen, {
            font: font(zoom),
            textAlign: 'center',
            textBaseline: 'middle',
            globalAlpha: 1,
          });
          Object.assign(pen, { strokeStyle: halo, lineWidth: 3, lineJoin: 'round' }).strokeText(name, 0, 0);
          Object.assign(pen, { fillStyle: color }).fillText(name, 0, 0);
        },
      }));
  },
});
