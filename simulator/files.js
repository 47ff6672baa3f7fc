import fs from 'node:fs';
import { join } from 'node:path';
import { Answer, startStep } from './faults.js';
import { digits } from './ids.js';

const MB = 1024 * 1024;

export const fits = (file, megabytes, types) =>
  file?.bytes?.length > 0 &&
  file.bytes.length <= megabytes * MB &&
  (!types || types.test(file.mimeType));

/** What a platform sees when it opens a picture. */
export async function factsOfPicture({ bytes }) {
  const { default: sharp } = await import('sharp');
  return sharp(bytes).metadata();
}

/** The files that the platforms hold. With a `folder` they outlast a restart. */
export function createFiles(folder) {
  const held = new Map();

  return {
    /** Gives the file's record, which holds no bytes. */
    add({ bytes, ...facts }) {
      const file = { ...facts, id: digits(16), size: bytes.length };
      held.set(file.id, { ...file, bytes });
      if (folder) {
        fs.mkdirSync(folder, { recursive: true });
        fs.writeFileSync(join(folder, file.id), bytes);
        fs.writeFileSync(join(folder, `${file.id}.json`), JSON.stringify(file));
      }
      return file;
    },

    get(id) {
      const path = folder && /^\d+$/.test(id) && join(folder, id);
      if (held.has(id) || !path || !fs.existsSync(path)) return held.get(id);
      return { ...JSON.parse(fs.readFileSync(`${path}.json`)), bytes: fs.readFileSync(path) };
    },
  };
}

export const withoutBytes = ({ bytes: _bytes, ...file }) => file;

export const addressOf = ({ settings }, { id, name }) =>
  `${settings.apiBase}/files/${id}/${encodeURIComponent(name ?? 'file')}`;

export async function sendFile(world, file, reply) {
  if (!file) throw new Answer(404, 'Not Found');
  const { redirectTo } = await startStep(world, file.chatId, 'download', {
    refusal: [404, 'Not Found'],
    throttle: [429, 'Too Many Requests'],
  });
  if (redirectTo) return reply.redirect(redirectTo);
  return reply.type(file.mimeType).header('content-security-policy', 'sandbox').send(file.bytes);
}

// Messenger's addresses, and TikTok's for stickers, need no token.
const mayFetch = {
  messenger: () => true,
  telegram: () => false,
  tiktok: ({ settings }, file, headers) =>
    file.type === 'sticker' || headers['x-user'] === settings.accessToken,
  whatsapp: ({ settings }, _file, headers) =>
    headers.authorization === `Bearer ${settings.accessToken}`,
};

export function serveFiles(app, world) {
  app.get('/files/:id/:name', ({ params, headers }, reply) => {
    const file = world.files.get(params.id);
    const account = world.accounts.get(file?.accountId);
    if (account && !mayFetch[account.kind](account, file, headers))
      throw new Answer(401, 'Unauthorized');
    return sendFile(world, file, reply);
  });
}
