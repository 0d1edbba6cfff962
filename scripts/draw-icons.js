import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './lib/run.js';

const [NAVY, BLUE, GREEN, WHITE] = ['#091E60', '#1D4ED8', '#4ADE80', '#FFFFFF'];

/**
 * A magnifying glass around a figure that is also a keyhole: found, but not known.
 * @param {number} scale @param {string} [figure]
 */
function mark(scale, figure = GREEN) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <circle cx="46" cy="46" r="24" fill="none" stroke="${WHITE}" stroke-width="6"/>
    <path d="M64.5 64.5 77 77" stroke="${WHITE}" stroke-width="8" stroke-linecap="round"/>
    <circle cx="46" cy="40" r="7.5" fill="${figure}"/>
    <path d="M46 41 53.5 58H38.5Z" fill="${figure}" stroke="${figure}" stroke-width="3" stroke-linejoin="round"/>
  </g>`;
}

/** @param {number} radius */
function tile(radius) {
  return `<linearGradient id="sky" x2="1" y2="1"><stop stop-color="${NAVY}"/><stop offset="1" stop-color="${BLUE}"/></linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#sky)"/>`;
}

/** @param {string[]} shapes */
const svg = (...shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">\n  ${shapes.join('\n  ')}\n</svg>\n`;

/** @param {string} drawing @param {number} [size] */
const picture = (drawing, size = 1024) =>
  sharp(Buffer.from(drawing), { density: (72 * size) / 100 }).resize(size);

const logo = svg(tile(22), mark(1));
/** Android's launchers may cut away all but a circle 61% wide. */
const SAFE_SCALE = 0.68;

const PICTURES = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': picture(svg(tile(0), mark(1))).removeAlpha(),
  'adaptive-icon.png': picture(svg(mark(SAFE_SCALE))),
  'monochrome-icon.png': picture(svg(mark(SAFE_SCALE, WHITE))),
  'splash.png': picture(svg(mark(1))),
  'favicon.png': picture(logo, 192),
};

mkdirSync(join(ROOT, 'mobile/assets'), { recursive: true });
for (const [name, image] of Object.entries(PICTURES)) await image.toFile(join(ROOT, 'mobile/assets', name));
writeFileSync(join(ROOT, 'office/src/logo.svg'), logo);
