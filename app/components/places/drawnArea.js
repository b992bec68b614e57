// A stroke that is hardly longer than the line between its ends was meant as a box.
const STRAIGHT = 1.15;

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The corners of the area that a stroke of `{x, y}` points marks out: a loop as drawn, or the box across a straight drag. */
export function areaOf(stroke) {
  if (stroke.length < 2) return [];
  const [from, to] = [stroke[0], stroke.at(-1)];
  const length = stroke.slice(1).reduce((sum, point, index) => sum + apart(stroke[index], point), 0);
  return length > STRAIGHT * apart(from, to)
    ? stroke
    : [from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }];
}

/** By winding, so that a loop which overshoots its start leaves no hole. */
export function isInArea({ x, y }, corners) {
  let turns = 0;
  corners.forEach((to, index) => {
    const from = corners.at(index - 1);
    const crosses = from.y <= y !== to.y <= y;
    if (crosses && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y))
      turns += Math.sign(to.y - from.y);
  });
  return turns !== 0;
}
