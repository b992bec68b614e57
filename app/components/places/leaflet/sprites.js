import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../../../../domain/places/palette.js';
import { colors, fonts } from '../../../constants/theme';
import { CAPSULE, arrowShift, clusterLabel } from '../markerShapes';

const TURN = 2 * Math.PI;
const MOST_CACHED = 2000;
const SELECTED_SCALE = 1.2;
const cache = new Map();

export const canvasFont = (size) => `${size}px ${fonts.bold}, sans-serif`;

/** Draws once into a small canvas with its origin in the middle; copying that is far cheaper than drawing. */
function sprite(key, reach, draw) {
  const ratio = window.devicePixelRatio;
  const cacheKey = `${ratio} ${key}`;
  if (!cache.has(cacheKey)) {
    if (cache.size >= MOST_CACHED) cache.clear();
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = Math.ceil(2 * reach * ratio);
    const pen = canvas.getContext('2d');
    pen.translate(canvas.width / 2, canvas.height / 2);
    pen.scale(ratio, ratio);
    draw(pen);
    cache.set(cacheKey, canvas);
  }
  return cache.get(cacheKey);
}

function disc(pen, y, radius, fill, stroke) {
  pen.beginPath();
  pen.arc(0, y, radius, 0, TURN);
  finish(pen, fill, stroke);
}

function finish(pen, fill, stroke = fill, lineWidth = 2) {
  Object.assign(pen, { fillStyle: fill, strokeStyle: stroke, lineWidth, lineJoin: 'round' });
  pen.fill();
  pen.stroke();
}

function box(pen, y, { width, height, radius = height / 2 }) {
  pen.beginPath();
  pen.roundRect(-width / 2, y - height / 2, width, height, radius);
}

function write(pen, text, font, color, x = 0, y = 0) {
  Object.assign(pen, { font, fillStyle: color, textAlign: 'center', textBaseline: 'middle' });
  pen.fillText(text, x, y + 0.5);
}

function icon(pen, name, size, ...colorAndPlace) {
  const font = `${size}px ${Ionicons.getFontFamily()}`;
  write(pen, String.fromCodePoint(Ionicons.glyphMap[name]), font, ...colorAndPlace);
}

function driver({ color, initials, stale, selected }) {
  return sprite(`driver ${color} ${stale} ${selected} ${initials}`, selected ? 35 : 29, (pen) => {
    if (selected) pen.scale(SELECTED_SCALE, SELECTED_SCALE);
    const [ground, ink] = stale ? [palette.cluster, palette.paper] : [palette.paper, palette.ink];
    box(pen, 0, CAPSULE);
    finish(pen, ground, palette.ink, 4.5);
    if (stale) pen.setLineDash([4, 3]);
    finish(pen, ground, color, stale ? 2 : 3);
    icon(pen, 'car', 13, ink, -11);
    write(pen, initials, canvasFont(10.5), ink, 7);
  });
}

/** The arrowhead beside a driver, in steps of 10 degrees. */
export function headingSprite({ color, headingDeg, selected }) {
  const step = Math.round(headingDeg / 10);
  return sprite(`heading ${color} ${step} ${selected}`, selected ? 47 : 39, (pen) => {
    const base = 2 - CAPSULE.height / 2;
    if (selected) pen.scale(SELECTED_SCALE, SELECTED_SCALE);
    pen.translate(arrowShift(step * 10), 0);
    pen.rotate((step * TURN) / 36);
    pen.beginPath();
    pen.moveTo(-8, base);
    pen.lineTo(0, base - 13);
    pen.lineTo(8, base);
    pen.closePath();
    finish(pen, color, palette.ink);
  });
}

/** A head of this `radius` at height `y`, drawn down to a point on the place. */
function teardrop(pen, y, radius) {
  pen.beginPath();
  pen.arc(0, y, radius, 0.8 * Math.PI, 0.2 * Math.PI);
  pen.lineTo(0, 0);
  pen.closePath();
}

function tick(pen, x, y) {
  pen.translate(x, y);
  disc(pen, 0, 6, palette.paper);
  icon(pen, 'checkmark-sharp', 12, palette.ink);
}

function pin({ color, selected, ticked }) {
  return sprite(`pin ${color} ${selected} ${ticked}`, selected ? 42 : 30, (pen) => {
    if (selected) pen.scale(1.4, 1.4);
    teardrop(pen, -18, 10);
    finish(pen, color, selected || ticked ? palette.paper : palette.ink);
    if (ticked) tick(pen, 0, -18);
    else disc(pen, -18, 2.5, palette.ink);
  });
}

function numbered({ color, number, selected, ticked }) {
  return sprite(`numbered ${color} ${number} ${selected} ${ticked}`, 46, (pen) => {
    if (selected) pen.scale(SELECTED_SCALE, SELECTED_SCALE);
    teardrop(pen, -19, 12);
    finish(pen, color, selected ? palette.paper : palette.ink);
    write(pen, number, canvasFont(number < 100 ? 13 : 10), palette.ink, 0, -19);
    if (ticked) tick(pen, 11, -29);
  });
}

/** Calls `draw(color, from, to)` for each status, with its share as a part of 0 to 1. */
function eachShare({ shares, members }, draw) {
  let from = 0;
  for (const [color, count] of shares) {
    const to = from + count / members.length;
    draw(color, from, to);
    from = to;
  }
}

function driverCluster(cluster) {
  return sprite(`drivers ${cluster.shares}`, 23, (pen) => {
    disc(pen, 0, 21, palette.paper, palette.ink);
    eachShare(cluster, (color, from, to) => {
      pen.beginPath();
      pen.arc(0, 0, 18.5, (from - 0.25) * TURN, (to - 0.25) * TURN);
      Object.assign(pen, { strokeStyle: color, lineWidth: 3 }).stroke();
    });
    icon(pen, 'car', 14, palette.ink, 0, -7);
    write(pen, clusterLabel(cluster), canvasFont(12), palette.ink, 0, 6);
  });
}

/** A sign that points at its place like a pin, with its members' statuses as a bar. */
function pinCluster(cluster) {
  const label = clusterLabel(cluster);
  const inRound = cluster.of === 'numbered';
  return sprite(`pins ${label} ${cluster.shares} ${cluster.ticked}`, 42, (pen) => {
    pen.font = canvasFont(12);
    const width = Math.max(34, pen.measureText(label).width + 12);
    box(pen, -20, { width, height: 28, radius: inRound ? 12 : 7 });
    pen.moveTo(-5, -6);
    pen.lineTo(0, -1);
    pen.lineTo(5, -6);
    finish(pen, palette.cluster, cluster.ticked || inRound ? palette.paper : palette.border);
    eachShare(cluster, (color, from, to) => {
      pen.fillStyle = color;
      pen.fillRect(-11 + 22 * from, -14, 22 * (to - from), 4);
    });
    write(pen, label, canvasFont(12), palette.paper, 0, -23);
    if (cluster.ticked) tick(pen, width / 2 - 1, -33);
  });
}

const depot = () =>
  sprite('depot', 16, (pen) => {
    box(pen, 0, { width: 26, height: 26, radius: 6 });
    finish(pen, colors.panel, palette.paper);
    icon(pen, 'home', 15, palette.paper);
  });

const stop = ({ label }) =>
  sprite(`stop ${label}`, 12, (pen) => {
    disc(pen, 0, 10, palette.paper, palette.ink);
    write(pen, label, canvasFont(11), palette.ink);
  });

const SPRITES = {
  driver,
  driverCluster,
  pin,
  pinCluster,
  numbered,
  numberedCluster: pinCluster,
  depot,
  stop,
};

export const spriteOf = (item) => SPRITES[item.kind](item);
