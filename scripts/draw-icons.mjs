// Draws the app's icons into apps/mobile: a crown's whorl of hair, with a pin at its centre.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const IVORY = '#F7F3EC';
const CHAMPAGNE = '#E3CFA6';

// Each strand is part of a ring: its radius, the angle where it starts, and the share of the ring it covers.
const STRANDS = [
  [16, -20, 0.8],
  [25.5, 100, 0.52],
  [25.5, -50, 0.33],
  [35, 200, 0.42],
  [35, 10, 0.46],
];

function whorl(scale, pin = CHAMPAGNE) {
  const strands = STRANDS.map(([radius, start, share]) => {
    const around = 2 * Math.PI * radius;
    return `<circle r="${radius}" stroke-dasharray="${around * share} ${around}" transform="rotate(${start})"/>`;
  });
  return `<g transform="scale(${scale})">
    <g fill="none" stroke="${IVORY}" stroke-width="3.4" stroke-linecap="round">${strands.join('')}</g>
    <circle r="7.5" fill="${pin}"/>
  </g>`;
}

const ground = (corner) => `<linearGradient id="taupe" x2="1" y2="1">
    <stop stop-color="#8A7860"/><stop offset="1" stop-color="#5C4F3D"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="url(#taupe)"/>`;

const pictures = [
  ['assets/icon.png', 1024, ground(0) + whorl(0.85)],
  // Android crops an adaptive icon to its middle two thirds.
  ['assets/adaptive-icon.png', 1024, whorl(0.62)],
  ['assets/notification-icon.png', 96, whorl(1.1, IVORY)],
  ['assets/splash.png', 512, ground(28) + whorl(0.85)],
  ['assets/mark.png', 216, ground(28) + whorl(0.85)],
  // For a browser's home screen.
  ['public/icon-192.png', 192, ground(0) + whorl(0.85)],
  ['public/icon-512.png', 512, ground(0) + whorl(0.85)],
];

for (const [name, side, drawing] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../apps/mobile/${name}`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(file);
}
