// Draws the app's icons into apps/mobile/assets: a crown's whorl of hair, with a pin at its centre.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const IVORY = '#F7F3EC';
const CHAMPAGNE = '#E3CFA6';
const STRANDS = 12;

function whorl(scale, pin = CHAMPAGNE) {
  const strands = Array.from(
    { length: STRANDS },
    (_, index) =>
      `<path d="M0 -17 C 9 -19 18 -17 27 -21" transform="rotate(${(360 / STRANDS) * index}) rotate(-32 0 -17)"/>`,
  );
  return `<g transform="scale(${scale})">
    <g fill="none" stroke="${IVORY}" stroke-width="2.6" stroke-linecap="round">${strands.join('')}</g>
    <circle r="7.5" fill="${pin}"/>
  </g>`;
}

const ground = (corner) => `<linearGradient id="taupe" x2="1" y2="1">
    <stop stop-color="#8A7860"/><stop offset="1" stop-color="#5C4F3D"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="url(#taupe)"/>`;

const pictures = [
  ['icon.png', 1024, ground(0) + whorl(0.85)],
  // Android crops an adaptive icon to its middle two thirds.
  ['adaptive-icon.png', 1024, whorl(0.62)],
  ['notification-icon.png', 96, whorl(1.1, IVORY)],
  ['splash.png', 512, ground(28) + whorl(0.85)],
  ['mark.png', 216, ground(28) + whorl(0.85)],
];

for (const [name, side, drawing] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../apps/mobile/assets/${name}`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(file);
}
