import fs from 'node:fs/promises';

const HEAD_BYTES = 4096;
// Containers whose bytes do not say what is in them as exactly as their sender can.
const VAGUE = ['application/x-cfb', 'application/zip'];
const USUAL_NAMES = { 'audio/x-m4a': 'audio/mp4' };
const WRITTEN_AS_TEXT = /^text\/|^application\/(rtf|xml|postscript|eps)$/;
const UTF_16 = { fffe: 'utf-16le', feff: 'utf-16be' };

function bareType(mimeType) {
  const type = /^[\w.+-]{1,64}\/[\w.+-]{1,128}/.exec(mimeType?.trim().toLowerCase() ?? '')?.[0];
  return USUAL_NAMES[type] ?? type;
}

/** In any encoding: every binary format has control characters near its start. */
async function startsAsText(path) {
  const file = await fs.open(path);
  const { buffer, bytesRead } = await file
    .read(Buffer.alloc(HEAD_BYTES))
    .finally(() => file.close());
  const encoding = UTF_16[buffer.toString('hex', 0, 2)] ?? 'utf-8';
  const head = new TextDecoder(encoding).decode(buffer.subarray(0, bytesRead));
  return !/[^\P{Cc}\s]/u.test(head);
}

/** Some signatures are so short that words match them: "BMW" a bitmap's, UTF-16's mark an MP3's. */
async function typeSeenIn(path, claimed) {
  const { fileTypeFromFile } = await import('file-type');
  const seen = bareType((await fileTypeFromFile(path).catch(() => undefined))?.mime);
  if (!seen || seen === 'application/pdf' || !(await startsAsText(path))) return seen;
  return WRITTEN_AS_TEXT.test(seen) && claimed !== 'text/plain' ? seen : undefined;
}

/** The bytes decide the type (`seen`); the sender's word counts only where they say nothing. */
export async function typeOfFile(path, claimedType) {
  const claimed = bareType(claimedType);
  const seen = await typeSeenIn(path, claimed);
  const isSoundOnly = seen === 'video/mp4' && claimed?.startsWith('audio/');
  const isVague = !seen || VAGUE.includes(seen) || isSoundOnly;
  return { seen, mimeType: (isVague && claimed) || seen || 'application/octet-stream' };
}
