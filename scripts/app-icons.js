// Draws the app's icon, splash image, favicon and notification icons.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const [PAGE, ACCENT] = ['#020406', '#17CBE8'];

// A speech bubble holding one dot for each channel.
const markIn = (color) => `
  <mask id="mark"><path fill="#fff" d="M36 20h28a20 20 0 0 1 20 20v14a20 20 0 0 1-20 20H42L25 85a3 3 0 0 1-5-3l2-14a20 20 0 0 1-6-14V40a20 20 0 0 1 20-20z"/>
  ${[32, 44, 56, 68].map((x) => `<circle cx="${x}" cy="47" r="4.2"/>`).join('')}</mask>
  <rect width="100" height="100" fill="${color}" mask="url(#mark)"/>`;

async function draw(name, size, { scale, ground = 'none', color = ACCENT }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">${markIn(color)}</g></svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../mobile/${name}.png`, import.meta.url)),
  );
}

await draw('assets/icon', 1024, { scale: 0.9, ground: PAGE });
await draw('assets/adaptive-icon', 1024, { scale: 0.62 });
await draw('assets/mark', 384, { scale: 1.4 });
await draw('assets/status-icon', 96, { scale: 1.3, color: '#fff' });
// Within the middle 80%, which every launcher's mask leaves whole.
await draw('public/icon', 512, { scale: 0.8, ground: PAGE });
await draw('public/notification-icon', 192, { scale: 0.9, ground: PAGE });
