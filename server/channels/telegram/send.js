import { callBot } from './bot.js';

const LONGEST_PHOTO_RATIO = 20;
// Telegram shrinks a photo to this, which anything longer than a phone's screen does not survive.
const KEPT_PHOTO_SIDE = 2560;
const SCREEN_RATIO = 2.5;

const phoneKeyboard = (text = 'Share my number') => ({
  keyboard: [[{ text, request_contact: true }]],
  one_time_keyboard: true,
  resize_keyboard: true,
});

function goesAsPhoto({ type, width, height }) {
  const ratio = Math.max(width / height, height / width);
  const isShrunk = Math.max(width, height) > KEPT_PHOTO_SIDE;
  return type === 'photo' && ratio <= (isShrunk ? SCREEN_RATIO : LONGEST_PHOTO_RATIO);
}

export async function send(client, { address, text, file, quotes, asksPhone, phoneButton }) {
  const chatId = Number(address.chatId);
  const options = {
    reply_parameters: quotes && { message_id: Number(quotes), allow_sending_without_reply: true },
    business_connection_id: address.connectionId,
    // Only a bot's own chat can show a keyboard.
    reply_markup: asksPhone && !address.connectionId ? phoneKeyboard(phoneButton) : undefined,
  };
  const sent = await callBot(client, (api, { InputFile }) => {
    if (!file) return api.sendMessage(chatId, text, options);
    // grammy writes the name into its header bare, where a space or semicolon would break it.
    const upload = new InputFile(() => file.blob.stream(), `"${file.name.replaceAll('"', "'")}"`);
    const asFile = file.type === 'voice' ? 'sendVoice' : 'sendDocument';
    const method = goesAsPhoto(file) ? 'sendPhoto' : asFile;
    return api[method](chatId, upload, { ...options, caption: text || undefined });
  });
  return { externalId: String(sent.message_id) };
}
