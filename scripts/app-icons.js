// Draws the app's icon, splash image and favicon.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const [PAGE, ACCENT] = ['#020406', '#17CBE8'];

// A speech bubble holding one dot for each channel.
const mark = `
  <path fill="${ACCENT}" d="M36 20h28a20 20 0 0 1 20 20v14a20 20 0 0 1-20 20H42L25 85a3 3 0 0 1-5-3l2-14a20 20 0 0 1-6-14V40a20 20 0 0 1 20-20z"/>
  ${[32, 44, 56, 68].map((x) => `<circle cx="${x}" cy="47" r="4.2" fill="${PAGE}"/>`).join('')}`;

async function draw(name, size, { scale, ground = 'none' }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">${mark}</g></svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)),
  );
}

await draw('icon', 1024, { scale: 0.9, ground: PAGE });
await draw('adaptive-icon', 1024, { scale: 0.62 });
await draw('mark', 384, { scale: 1.4 });
