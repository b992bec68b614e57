import { project } from '../../../../domain/places/mercator.js';
import { palette } from '../../../../domain/places/palette.js';
import { shorten } from '../../../../domain/text.js';
import { PIN_CLUSTER_LIFT } from '../clusters';
import { clamp, metresPerPixel, nearestCopy, projectTogether, worldSize } from '../geometry';
import { FADED, lineWidthOf } from '../markerShapes';
import { canvasFont, headingSprite, spriteOf } from './sprites';

const HIT_RADIUS = 22;
const WIDEST_LABEL = 250;
// How far above its place the body of each kind is.
const LIFT = { pin: 18, numbered: 19, pinCluster: PIN_CLUSTER_LIFT, numberedCluster: PIN_CLUSTER_LIFT };

const projectedLines = new WeakMap();

function strokeLine(pen, line, toScreen, middleX) {
  if (!projectedLines.has(line.points)) projectedLines.set(line.points, projectTogether(line.points));
  const points = projectedLines.get(line.points);
  const worldsAside = nearestCopy(points[0], middleX).x - points[0].x;
  pen.beginPath();
  for (const { x, y } of points) pen.lineTo(...toScreen({ x: x + worldsAside, y }));
  pen.setLineDash(line.dashed ? [2, 8] : []);
  Object.assign(pen, { strokeStyle: line.color, lineWidth: lineWidthOf(line) });
  Object.assign(pen, { lineCap: 'round', lineJoin: 'round' }).stroke();
}

function fillAccuracy(pen, { item, x, y }, zoom) {
  pen.beginPath();
  pen.arc(x, y, item.accuracyM / metresPerPixel({ lat: item.lat, zoom }), 0, 2 * Math.PI);
  Object.assign(pen, { fillStyle: item.color, globalAlpha: 0.18 }).fill();
  pen.globalAlpha = 1;
}

/** A name goes on the side away from the `other` end of the journey, so that it hides neither. */
function labelOffset({ item, y }, other) {
  if (item.kind === 'driver') return other && other.y - y > LIFT.pin ? -42 : 42;
  return other && y - other.y > LIFT.pin ? 18 : item.selected ? -55 : -43;
}

function writeLabel(pen, spot, other) {
  const { item } = spot;
  Object.assign(pen, { font: canvasFont(12), textAlign: 'center', textBaseline: 'middle' });
  const text = shorten(item.label, 38);
  const width = Math.min(pen.measureText(text).width, WIDEST_LABEL);
  const reach = width / 2 + 12;
  const mapWidth = pen.canvas.width / window.devicePixelRatio;
  const x = spot.x < 0 || spot.x > mapWidth ? spot.x : clamp(spot.x, reach, mapWidth - reach);
  const middle = spot.y + labelOffset(spot, other);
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
  const middleX = (corner.x + pen.canvas.width / ratio / 2) / scale;
  const placed = items.map((item) => {
    const [x, y] = toScreen(nearestCopy(project(item), middleX));
    return { item, x, y };
  });
  // Whole device pixels keep the copy sharp and spare the browser a resampling.
  const stamp = (image, x, y) =>
    pen.drawImage(image, Math.round(x * ratio - image.width / 2), Math.round(y * ratio - image.height / 2));

  pen.resetTransform();
  pen.clearRect(0, 0, pen.canvas.width, pen.canvas.height);
  pen.scale(ratio, ratio);
  for (const line of lines) strokeLine(pen, line, toScreen, middleX);
  for (const spot of placed) if (spot.item.selected && spot.item.accuracyM) fillAccuracy(pen, spot, zoom);

  pen.resetTransform();
  for (const { item, x, y } of placed) {
    if (item.headingDeg != null) stamp(headingSprite(item), x, y);
    pen.globalAlpha = item.faded ? FADED : 1;
    stamp(spriteOf(item), x, y);
    pen.globalAlpha = 1;
  }

  pen.scale(ratio, ratio);
  const named = placed.filter(({ item }) => item.label && isNamed(item));
  const otherThan = (spot) => named.find(({ item }) => item.kind !== spot.item.kind);
  for (const spot of named) writeLabel(pen, spot, otherThan(spot));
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
