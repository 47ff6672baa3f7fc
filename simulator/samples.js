// Pictures and a sound drawn in code, for the demo, the page and tests.

const scene = (wall, table, shapes) => `
  <rect width="1200" height="900" fill="${wall}"/>
  <rect y="640" width="1200" height="260" fill="${table}"/>
  <ellipse cx="600" cy="715" rx="330" ry="38" opacity=".18"/>${shapes}`;

const teapot = (body, shade, more = '') => `
  <path d="M790 400c170-70 190 210-10 215" fill="none" stroke="${shade}" stroke-width="42"/>
  <path d="M420 600C300 590 310 440 215 385l55-30c70 35 80 120 160 125z" fill="${shade}"/>
  <path d="M470 330h260c130 90 140 300 10 385H460c-130-85-120-295 10-385z" fill="${body}"/>
  <path d="M465 335c20-95 250-95 270 0z" fill="${shade}"/>
  <circle cx="600" cy="245" r="30" fill="${body}"/>
  <path d="M470 410c-40 50-48 120-30 170" fill="none" stroke="#fff" stroke-width="20" stroke-linecap="round" opacity=".4"/>
  <path d="M600 610c-45-35-45-85 0-130 45 45 45 95 0 130c-60 0-95-30-105-80 50 5 85 30 105 80 20-50 55-75 105-80-10 50-45 80-105 80z" fill="#fff" opacity=".75"/>${more}`;

const CHIP = `<path d="M668 337l22-50 22 20 12-2 14 32z" fill="#f3ead9"/>
  <circle cx="705" cy="315" r="70" fill="none" stroke="#e5372c" stroke-width="10"/>`;

const drawings = {
  kettle: scene('#e7eef2', '#c9a47c', teapot('#2f6fb5', '#24568c')),
  chippedLid: scene('#f3ead9', '#8b6848', teapot('#5c9478', '#44735c', CHIP)),
  sticker: `<circle cx="600" cy="450" r="400" fill="#ffcf3f"/>
    <g fill="#5b3b00"><circle cx="460" cy="370" r="45"/><circle cx="740" cy="370" r="45"/></g>
    <path d="M400 540c90 160 310 160 400 0" fill="none" stroke="#5b3b00" stroke-width="44" stroke-linecap="round"/>`,
};

export async function picture(name = 'kettle') {
  const { default: sharp } = await import('sharp');
  const isSticker = name === 'sticker';
  const frame = isSticker
    ? 'width="512" height="512" viewBox="150 0 900 900"'
    : 'width="1200" height="900"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${drawings[name]}</svg>`;
  const format = isSticker ? 'webp' : 'jpeg';
  const bytes = await sharp(Buffer.from(svg)).toFormat(format).toBuffer();
  return { type: isSticker ? 'sticker' : 'photo', mimeType: `image/${format}`, bytes };
}

/** Three seconds of a hummed scale, as 8-bit WAV. */
export function voiceNote() {
  const rate = 8000;
  const sound = Buffer.from(
    Array.from({ length: 3 * rate }, (_, at) => {
      const pitch = 220 + 55 * Math.floor((2 * at) / rate);
      return 128 + 50 * Math.sin((2 * Math.PI * pitch * at) / rate);
    }),
  );
  const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const bytes = Buffer.concat([
    ...[Buffer.from('RIFF'), numbers(36 + sound.length), Buffer.from('WAVEfmt ')],
    // Plain samples on one channel, one byte of eight bits each.
    numbers(16, 0x10001, rate, rate, 0x80001),
    ...[Buffer.from('data'), numbers(sound.length), sound],
  ]);
  return { type: 'voice', mimeType: 'audio/wav', bytes };
}

export const place = {
  latitude: 10.7725,
  longitude: 106.698,
  name: 'Bến Thành Market',
  address: 'Lê Lợi, District 1, Ho Chi Minh City',
};

/** One of each kind that a customer can write, for `write`. */
export const samples = {
  photo: async () => ({ file: await picture() }),
  sticker: async () => ({ file: await picture('sticker') }),
  voice: () => ({ file: voiceNote() }),
  location: () => ({ location: place }),
  contact: () => ({ contact: { name: 'Chị Hoa', phone: '+84905550188' } }),
  cart: () => ({
    cart: [
      { name: 'Lotus tea 200 g', qty: 2, unitPrice: 12.5, currency: 'USD' },
      { name: 'Blue kettle', qty: 1, unitPrice: 39, currency: 'USD' },
    ],
  }),
  link: () => ({ link: { url: 'https://example.com/cold-brew', title: 'Cold brew at home' } }),
  tap: () => ({ tap: 'Track my order' }),
  referral: () => ({
    text: 'Is this still on offer?',
    referral: { title: 'Tết gift boxes', url: 'https://example.com/tet' },
  }),
  unknown: () => ({ unknown: 'poll' }),
};
