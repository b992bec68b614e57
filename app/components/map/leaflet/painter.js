import { project, worldSize } from '../geometry';
import { palette } from '../palette';
import { canvasFont, headingSprite, spriteOf } from './sprites';

const EQUATOR_M = 40_075_017;
const HIT_RADIUS = 22;
const WIDEST_LABEL = 220;
// How far above its place the body of each kind is.
const LIFT = { pin: 18, pinCrowd: 20 };

const projectedLines = new WeakMap();

function strokeLine(pen, line, toScreen) {
  if (!projectedLines.has(line.points)) projectedLines.set(line.points, line.points.map(project));
  pen.beginPath();
  for (const point of projectedLines.get(line.points)) pen.lineTo(...toScreen(point));
  pen.setLineDash(line.dashed ? [2, 8] : []);
  Object.assign(pen, { strokeStyle: line.color, lineWidth: line.dashed ? 3 : 4 });
  Object.assign(pen, { lineCap: 'round', lineJoin: 'round' }).stroke();
}

function fillAccuracy(pen, { item, x, y }, zoom) {
  const pixelsPerMetre = worldSize(zoom) / (EQUATOR_M * Math.cos((item.lat * Math.PI) / 180));
  pen.beginPath();
  pen.arc(x, y, item.accuracyM * pixelsPerMetre, 0, 2 * Math.PI);
  Object.assign(pen, { fillStyle: item.color, globalAlpha: 0.18 }).fill();
  pen.globalAlpha = 1;
}

function writeLabel(pen, { item, x, y }) {
  Object.assign(pen, { font: canvasFont(12), textAlign: 'center', textBaseline: 'middle' });
  const text = item.label.length > 34 ? `${item.label.slice(0, 33)}…` : item.label;
  const width = Math.min(pen.measureText(text).width, WIDEST_LABEL);
  // A pin's name goes above it and a driver's below, so both can be read when the driver is there.
  const middle = item.kind === 'driver' ? y + 42 : y - (item.selected ? 55 : 43);
  pen.beginPath();
  pen.roundRect(x - width / 2 - 9, middle - 11, width + 18, 22, 11);
  Object.assign(pen, { fillStyle: palette.paper }).fill();
  Object.assign(pen, { fillStyle: palette.ink }).fillText(text, x, middle + 0.5, WIDEST_LABEL);
}

/** Paints a frame of the scene, and returns where each item landed. `corner` is the top left in world pixels. */
export function paintFrame(pen, { items, lines }, { corner, zoom, isNamed }) {
  const ratio = window.devicePixelRatio;
  const scale = worldSize(zoom);
  const toScreen = ({ x, y }) => [x * scale - corner.x, y * scale - corner.y];
  const placed = items.map((item) => {
    const [x, y] = toScreen(project(item));
    return { item, x, y };
  });
  // Whole device pixels keep the copy sharp and spare the browser a resampling.
  const stamp = (image, x, y) =>
    pen.drawImage(image, Math.round(x * ratio - image.width / 2), Math.round(y * ratio - image.height / 2));

  pen.resetTransform();
  pen.clearRect(0, 0, pen.canvas.width, pen.canvas.height);
  pen.scale(ratio, ratio);
  for (const line of lines) strokeLine(pen, line, toScreen);
  for (const spot of placed) if (spot.item.selected && spot.item.accuracyM) fillAccuracy(pen, spot, zoom);

  pen.resetTransform();
  for (const { item, x, y } of placed) {
    if (item.headingDeg != null) stamp(headingSprite(item), x, y);
    stamp(spriteOf(item), x, y);
  }

  pen.scale(ratio, ratio);
  for (const spot of placed) if (spot.item.label && isNamed(spot.item)) writeLabel(pen, spot);
  return placed;
}

/** The item nearest to a point of the map, within a fingertip; the upper one of two equals. */
export function itemAt(placed, point) {
  let nearest = null;
  let nearestDistance = HIT_RADIUS;
  for (const { item, x, y } of placed) {
    const distance = Math.hypot(point.x - x, point.y - y + (LIFT[item.kind] ?? 0));
    if (item.kind !== 'stop' && distance <= nearestDistance) [nearest, nearestDistance] = [item, distance];
  }
  return nearest;
}
