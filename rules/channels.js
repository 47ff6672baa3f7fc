const HOUR = 3_600_000;
export const MB = 1_000_000;

/** The server turns any of these into one that the channel takes, at a size that it takes. */
export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Saved as JPEG, what is transparent turns black. The server puts such a picture on white. */
export const mayBeTransparent = (mimeType) => /^image\/(png|webp|gif|avif)$/.test(mimeType);

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const WHATSAPP_FILE_TYPES = [
  ...['application/pdf', 'text/plain'],
  ...['application/msword', 'application/vnd.ms-excel', 'application/vnd.ms-powerpoint'],
  `${OFFICE}.wordprocessingml.document`,
  `${OFFICE}.spreadsheetml.sheet`,
  `${OFFICE}.presentationml.presentation`,
  ...['video/mp4', 'video/3gpp', 'audio/aac', 'audio/amr', 'audio/mpeg', 'audio/mp4', 'audio/ogg'],
];

const photosUpTo = (bytes) => ({ types: PHOTO_TYPES, bytes });

/**
 * One row per channel. `textLength` is in characters. A platform's own limits, `textUnits` and
 * `captionLength`, are taken as UTF-16 units and its megabytes as decimal, the stricter reading of
 * each. Text longer than `captionLength` follows its file in a call of its own.
 */
export const channelLimits = {
  messenger: {
    label: 'Messenger',
    textLength: 1999,
    textUnits: 1999,
    captionLength: 0,
    replyWindowMs: 24 * HOUR,
    photo: photosUpTo(8 * MB),
    file: { types: null, bytes: 25 * MB },
    asksPhone: true,
  },
  telegram: {
    label: 'Telegram',
    textLength: 4000,
    textUnits: 4096,
    captionLength: 1024,
    replyWindowMs: null,
    photo: photosUpTo(10 * MB),
    file: { types: null, bytes: 50 * MB },
    asksPhone: true,
  },
  tiktok: {
    label: 'TikTok',
    textLength: 4000,
    textUnits: 6000,
    captionLength: 0,
    replyWindowMs: 48 * HOUR,
    photo: photosUpTo(3 * MB),
    file: null,
    quotesOnlyWithText: true,
    asksPhone: false,
  },
  whatsapp: {
    label: 'WhatsApp',
    textLength: 4000,
    textUnits: 4096,
    captionLength: 1024,
    replyWindowMs: 24 * HOUR,
    photo: photosUpTo(5 * MB),
    file: { types: WHATSAPP_FILE_TYPES, bytes: 100 * MB, playableBytes: 16 * MB },
    asksPhone: true,
  },
};

export const channelKinds = Object.keys(channelLimits);

/** WhatsApp gives the words above a button as little room as a caption. */
export const phoneRequestLength = (channel) =>
  channelLimits[channel].captionLength || channelLimits[channel].textLength;

/** The largest file that is stored, from an agent or a customer. */
export const LARGEST_FILE = 100 * MB;

function largestFile(mimeType, { file }) {
  if (PHOTO_TYPES.includes(mimeType)) return LARGEST_FILE;
  return (/^(audio|video)\//.test(mimeType) && file.playableBytes) || file.bytes;
}

/** Why a file cannot go out on `channel`, as an error code with its details; null when it can. */
export function fileProblem({ mimeType, size }, channel) {
  const limits = channelLimits[channel];
  if (!PHOTO_TYPES.includes(mimeType)) {
    if (!limits.file) return { code: 'photos_only', channel: limits.label };
    if (limits.file.types?.includes(mimeType) === false)
      return { code: 'file_type_refused', channel: limits.label };
  }
  if (size === 0) return { code: 'file_empty' };
  const bytes = largestFile(mimeType, limits);
  return size > bytes ? { code: 'file_too_large', megabytes: bytes / MB } : null;
}

/** How the name of a customer begins when their platform has given none. */
export const placeholderStart = (channel) => `${channelLimits[channel].label} customer `;
