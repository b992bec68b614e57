import { fonts } from '../../../constants/theme';
import { clusterLabel } from '../clusters';
import { palette } from '../palette';

const TURN = 2 * Math.PI;
const MOST_CACHED = 2000;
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

function finish(pen, fill, stroke = fill) {
  Object.assign(pen, { fillStyle: fill, strokeStyle: stroke, lineWidth: 2, lineJoin: 'round' });
  pen.fill();
  pen.stroke();
}

function write(pen, text, size, color, y = 0) {
  Object.assign(pen, {
    font: canvasFont(size),
    fillStyle: color,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  pen.fillText(text, 0, y + 0.5);
}

function driver({ color, initials, stale, selected }) {
  return sprite(`driver ${color} ${stale} ${selected} ${initials}`, 22, (pen) => {
    const radius = selected ? 18 : 15;
    if (stale) {
      disc(pen, 0, radius, palette.cluster);
      pen.setLineDash([4, 3]);
      disc(pen, 0, radius, palette.cluster, color);
    } else disc(pen, 0, radius, color, selected ? palette.paper : palette.ink);
    write(pen, initials, selected ? 14 : 12, stale ? palette.paper : palette.ink);
  });
}

/** The arrowhead beside a driver, in steps of 10 degrees. */
export function headingSprite({ color, headingDeg, selected }) {
  const step = Math.round(headingDeg / 10);
  return sprite(`heading ${color} ${step} ${selected}`, 30, (pen) => {
    const base = selected ? -17 : -14;
    pen.rotate((step * TURN) / 36);
    pen.beginPath();
    pen.moveTo(-8, base);
    pen.lineTo(0, base - 11);
    pen.lineTo(8, base);
    pen.closePath();
    finish(pen, color, palette.ink);
  });
}

function pin({ color, selected }) {
  return sprite(`pin ${color} ${selected}`, selected ? 42 : 30, (pen) => {
    if (selected) pen.scale(1.4, 1.4);
    pen.beginPath();
    pen.arc(0, -18, 10, 0.8 * Math.PI, 0.2 * Math.PI);
    pen.lineTo(0, 0);
    pen.closePath();
    finish(pen, color, selected ? palette.paper : palette.ink);
    disc(pen, -18, 2.5, palette.ink);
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
    disc(pen, 0, 21, palette.cluster, palette.ink);
    eachShare(cluster, (color, from, to) => {
      pen.beginPath();
      pen.arc(0, 0, 18, (from - 0.25) * TURN, (to - 0.25) * TURN);
      Object.assign(pen, { strokeStyle: color, lineWidth: 4 }).stroke();
    });
    write(pen, clusterLabel(cluster), 13, palette.paper);
  });
}

// Square, and above its place like a pin, so that it differs from a cluster of drivers there.
function pinCluster(cluster) {
  return sprite(`pins ${cluster.shares}`, 36, (pen) => {
    pen.beginPath();
    pen.roundRect(-17, -34, 34, 28, 7);
    pen.moveTo(-5, -6);
    pen.lineTo(0, -1);
    pen.lineTo(5, -6);
    finish(pen, palette.cluster, palette.border);
    eachShare(cluster, (color, from, to) => {
      pen.fillStyle = color;
      pen.fillRect(-12 + 24 * from, -14, 24 * (to - from), 4);
    });
    write(pen, clusterLabel(cluster), 12, palette.paper, -23);
  });
}

const stop = ({ label }) =>
  sprite(`stop ${label}`, 12, (pen) => {
    disc(pen, 0, 10, palette.paper, palette.ink);
    write(pen, label, 11, palette.ink);
  });

const SPRITES = { driver, pin, driverCluster, pinCluster, stop };

export const spriteOf = (item) => SPRITES[item.kind](item);
