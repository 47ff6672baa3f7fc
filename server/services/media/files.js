import { Readable } from 'node:stream';
import { LARGEST_FILE, MB, PHOTO_TYPES } from '../../../rules/channels.js';
import { LARGEST_VOICE_NOTE } from '../../../rules/messages.js';
import { firstCodePoints } from '../../../rules/text.js';
import { forbidden, found, invalid, ApiError } from '../../core/errors.js';
import { removeAbandonedDrafts, removeFile, saveFile, TooLarge } from '../../core/mediaFolder.js';
import { asVoiceNote, NotAVoiceNote } from '../../core/voiceNotes.js';
import { newId } from '../../repositories/rows.js';

// A phone may upload a file and then stay offline with the message still in its queue.
const UNSENT_UPLOAD_MS = 7 * 24 * 3_600_000;
const NAME_LENGTH = 120;

export const fileTooLarge = (limit = LARGEST_FILE) =>
  new ApiError(413, 'file_too_large', { megabytes: limit / MB });

/** A name that is safe to save under: no folders, and no marks that reverse how it reads. */
export function fileName(given) {
  const name = (given ?? '')
    .toWellFormed()
    .normalize('NFC')
    .split(/[/\\]/)
    .pop()
    .replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '')
    .trim();
  const [, stem, ending = ''] = /^(.*?)(\.\w{1,10})?$/s.exec(name);
  return firstCodePoints(stem, NAME_LENGTH) + ending || null;
}

function typeOf(mimeType) {
  if (PHOTO_TYPES.includes(mimeType)) return 'photo';
  return /^(video|audio)\//.exec(mimeType)?.[1] ?? 'file';
}

/** Stores a file that an agent is about to send. */
export async function uploadMedia({ store, settings }, agent, { stream, name, mimeType, type }) {
  const id = newId();
  try {
    const facts = await saveFile(settings, id, stream, mimeType);
    const file = { ...facts, id, type: type ?? typeOf(facts.mimeType), name: fileName(name) };
    if (file.size === 0) throw invalid('file_empty');
    if (file.type === 'photo' && !file.width) throw invalid('photo_unreadable');

    return await store.transaction(agent.orgId, async ({ media, now }) => {
      await media.add({ ...file, uploadedBy: agent.id, discardAt: now + UNSENT_UPLOAD_MS });
      return media.view(file);
    });
  } catch (error) {
    await removeFile(settings, id);
    throw error instanceof TooLarge ? fileTooLarge() : error;
  }
}

/** Stores a recording, to be sent as a voice note. */
export async function uploadVoiceNote(context, agent, { stream }) {
  const { bytes, mimeType, ending } = await asVoiceNote(stream).catch((error) => {
    if (error instanceof TooLarge) throw fileTooLarge(LARGEST_VOICE_NOTE);
    throw error instanceof NotAVoiceNote ? invalid('recording_unreadable') : error;
  });
  const note = { stream: Readable.from([bytes]), name: `voice.${ending}`, mimeType, type: 'voice' };
  return uploadMedia(context, agent, note);
}

/** A file that an agent uploaded. Any agent may send it, any number of times. */
export async function uploadedFile({ media }, id) {
  const { orgId, uploadedBy, discardAt, ...file } = (await media.get(id)) ?? {};
  if (!uploadedBy) throw new ApiError(404, 'file_missing');
  return file;
}

/** An upload with fresh addresses. */
export async function getUpload({ store }, agent, id) {
  const scope = store.read(agent.orgId);
  return scope.media.view(await uploadedFile(scope, id));
}

/** The file behind a signed address, which only its own organization's agents are ever given. */
export async function linkedFile({ store }, id, link) {
  const { media } = store.installation();
  if (!media.isGoodLink(id, link)) throw forbidden('link_expired');
  return found(await media.get(id));
}

export async function removeDiscardedMedia({ store, settings }) {
  for (const { orgId, id } of await store.installation().media.discarded(500)) {
    if (await store.transaction(orgId, ({ media }) => media.removeIfDiscarded(id)))
      await removeFile(settings, id);
  }
  await removeAbandonedDrafts(settings);
}
