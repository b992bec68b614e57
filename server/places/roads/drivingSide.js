/** Learns which side traffic keeps to from an extract's roundabouts, which run clockwise where it keeps left. */
export function createDrivingSide() {
  let clockwiseBends = 0;
  return {
    add({ tags, geometry }) {
      if (tags.junction !== 'roundabout') return;
      for (const line of geometry.coordinates) {
        for (let index = 2; index < line.length; index += 1) {
          const [[x0, y0], [x1, y1], [x2, y2]] = line.slice(index - 2, index + 1);
          clockwiseBends += Math.sign((y1 - y0) * (x2 - x1) - (x1 - x0) * (y2 - y1));
        }
      }
    },
    isLeft: () => clockwiseBends > 0,
  };
}
