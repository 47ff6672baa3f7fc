import { openAsBlob } from 'node:fs';
import { channelLimits, MB } from '../../../rules/channels.js';
import { channels } from '../../channels/index.js';
import { ChatRejection } from '../../channels/outcomes.js';
import { pathOf } from '../../core/mediaFolder.js';
import { fitPhoto } from '../../core/pictures.js';
import { fromJson } from '../../repositories/rows.js';
import { partsOf, referenceOf } from './messageParts.js';
import { addressOf } from '../channelAccounts/businessConnections.js';
import { callAccount } from '../channelAccounts/platformCalls.js';

const BYTES_PER_TIMEOUT = 5 * MB;
const SCALING_MS = 10_000;
const ENDINGS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

const timeoutFor = ({ platformTimeoutMs }, file) =>
  platformTimeoutMs * Math.ceil((file?.size || 1) / BYTES_PER_TIMEOUT);

/** The longest that sending a part can take: a file may be scaled and uploaded first. */
export const longestCallMs = (settings, { file }) =>
  file ? SCALING_MS + 2 * timeoutFor(settings, file) : timeoutFor(settings);

async function openFile(settings, channel, file) {
  const path = pathOf(settings, file.id);
  if (file.type !== 'photo') {
    const blob = await openAsBlob(path, { type: file.mimeType });
    return { ...file, blob, name: file.name ?? 'file' };
  }
  const { bytes, mimeType } = await fitPhoto(path, file, channelLimits[channel].photo.bytes);
  const blob = new Blob([bytes], { type: mimeType });
  return { ...file, blob, mimeType, name: `photo.${ENDINGS[mimeType]}` };
}

/** Ids that we made up for want of the platform's look like `postback:1799…`, and cannot be quoted. */
export const quotableId = (quoted) =>
  quoted?.externalId && !quoted.deletedAt && !/^[\w-]+(:\w+)+$/.test(quoted.externalId)
    ? quoted.externalId
    : undefined;

/** Sends one part of a message. Gives `{externalId}`, or throws as in channels/outcomes.js. */
export async function callPlatform(context, { account, conversation, message, part, quoted }) {
  const { settings } = context;
  const parts = partsOf(message, account.kind);
  const { text, file } = parts[part];
  const unreadable = (err) => {
    context.log.error({ err, messageId: message.id }, 'a file to send could not be read');
    throw new ChatRejection('file_missing');
  };
  const content = fromJson(message.content);
  const outgoing = {
    address: await addressOf(context, account, conversation),
    text,
    file: file && (await openFile(settings, account.kind, file).catch(unreadable)),
    // With the words, since TikTok lets nothing else quote.
    quotes: part === parts.length - 1 ? quotableId(quoted) : undefined,
    template: fromJson(message.template),
    asksPhone: content?.type === 'phoneRequest',
    phoneButton: content?.button,
    reference: referenceOf(message, part),
    // Messenger's tag for a long silence is for a person's reply alone.
    silenceMs: message.sentBy ? context.clock() - conversation.customerWroteAt : 0,
  };
  const patient = { ...settings, platformTimeoutMs: timeoutFor(settings, file) };
  return callAccount({ ...context, settings: patient }, account, (client) =>
    channels[account.kind].send(client, outgoing),
  );
}
