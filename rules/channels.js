const HOUR = 3_600_000;

/** One row per channel. Lengths are UTF-16 units, the stricter reading of each platform's limit. */
export const channelLimits = {
  messenger: { label: 'Messenger', textLength: 1999, replyWindowMs: 24 * HOUR },
  telegram: { label: 'Telegram', textLength: 4000, replyWindowMs: null },
  tiktok: { label: 'TikTok', textLength: 4000, replyWindowMs: 48 * HOUR },
  whatsapp: { label: 'WhatsApp', textLength: 4000, replyWindowMs: 24 * HOUR },
};

export const channelKinds = Object.keys(channelLimits);
