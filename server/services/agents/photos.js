import { PHOTO_TYPES } from '../../../rules/channels.js';
import { withPicture } from '../../core/decoding.js';
import { found, invalid } from '../../core/errors.js';
import { randomToken } from '../../core/secrets.js';
import { saveAgent } from './agents.js';
import { ownAccountTransaction } from '../auth/sessions.js';

const SIDE = 320;

/** Drawn anew as a small square, which also drops where and when it was taken. */
async function asPortrait(bytes) {
  const { fileTypeFromBuffer } = await import('file-type');
  if (!PHOTO_TYPES.includes((await fileTypeFromBuffer(bytes))?.mime))
    throw new Error('Not a picture');
  return withPicture(bytes, (picture) =>
    picture.resize(SIDE, SIDE).flatten({ background: 'white' }).jpeg().toBuffer(),
  );
}

/** Each photo has a random address of its own, which stops working when it is replaced. */
const keepPhoto = (context, me, jpeg) =>
  ownAccountTransaction(context, me, async (tx, agent) => {
    const photoId = jpeg && randomToken();
    await tx.agentPhotos.removeOf(agent.id);
    if (jpeg) await tx.agentPhotos.add(photoId, agent.id, jpeg);
    return tx.agents.view(await saveAgent(tx, agent, { photoId }));
  });

export async function setPhoto(context, me, bytes) {
  const jpeg = await asPortrait(bytes).catch(() => {
    throw invalid('photo_unreadable');
  });
  return keepPhoto(context, me, jpeg);
}

export const removePhoto = (context, me) => keepPhoto(context, me, null);

export const photoById = async ({ store }, id) =>
  found(await store.installation().agentPhotos.jpeg(id));
