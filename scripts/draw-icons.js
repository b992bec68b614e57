// Redraws the PNG icons in app/assets from logo.json: node scripts/draw-icons.js
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));
const { pin, tick, road } = JSON.parse(readFileSync(asset('logo.json'), 'utf8'));
const STROKE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

function draw(name, { size, scale, ink = '#FFC107', ground = 'none', corner = 0 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <mask id="cut"><path d="${pin}" fill="#fff"/><path d="${tick}" stroke="#000" stroke-width="8" ${STROKE}/></mask>
      <path d="${pin}" fill="${ink}" mask="url(#cut)"/>
      <path d="${road}" stroke="#fff" stroke-width="5" ${STROKE}/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(asset(name));
}

await draw('icon.png', { size: 1024, scale: 0.7, ground: '#0B2633' });
// Android crops an adaptive icon to its middle two thirds, and keeps only a notification icon's outline.
await draw('adaptive-icon.png', { size: 1024, scale: 0.5 });
await draw('notification-icon.png', { size: 96, scale: 1, ink: '#fff' });
await draw('favicon.png', { size: 96, scale: 0.85, ground: '#0B2633', corner: 22 });
