import { channelKinds } from '../../../rules/channels.js';
import { platforms } from '../../../simulator/platforms/index.js';
import { until } from './waiting.js';

export const HOUR = 3_600_000;

/** Options for a shop whose agents stay signed in however much time passes. */
export const LASTING = { env: { ACCESS_TOKEN_SECONDS: '100000000' } };

/** The channels on which the simulator has this kind of message, or this event. */
export const channelsWith = (name) =>
  channelKinds.filter((kind) => platforms[kind].kinds.includes(name) || name in platforms[kind]);

/** Holds a scripted step, given `wait`, from when it is `reached` until `open()`. */
export function gate() {
  const held = {};
  const opened = new Promise((resolve) => (held.open = resolve));
  held.reached = new Promise((resolve) => {
    held.wait = (value) => {
      resolve(value);
      return opened;
    };
  });
  return held;
}

/** A chat's messages without its notes and history lines. */
export const said = async (agent, chat) =>
  (await agent.messages(chat.id)).filter(({ kind }) => kind === 'message');

export const latestIn = async (agent, chat) => (await said(agent, chat)).at(-1);

export const reloaded = async (agent, { id }) => (await agent.get(`/messages/${id}`)).body;

/** Replies, and gives the message once it is no longer `sending`. */
export const answered = async (agent, chat, text, more) =>
  agent.settled((await agent.reply(chat.id, text, more)).body);

/** The latest message's first file, once it is no longer being copied. */
export const copiedFile = (agent, chat) =>
  until(async () => {
    const [file] = (await latestIn(agent, chat)).attachments;
    return file.state !== 'copying' && file;
  });

export async function upload(shop, { bytes, mimeType, name = 'upload', as }, agent = shop.mai) {
  const body = new FormData();
  body.set('file', new Blob([bytes], { type: mimeType }), name);
  const headers = { authorization: `Bearer ${agent.accessToken}` };
  const answer = await fetch(`${shop.url}/media${as ? `?as=${as}` : ''}`, {
    method: 'POST',
    headers,
    body,
  });
  return { status: answer.status, body: await answer.json() };
}

export async function fetchFile(shop, url, headers) {
  const answer = await fetch(shop.url + url, { headers });
  const bytes = Buffer.from(await answer.arrayBuffer());
  return { status: answer.status, headers: Object.fromEntries(answer.headers), bytes };
}

/** Moves the clock on until `look` finds something, so that back-off costs a test no time. */
export const hurrying = (shop, look) =>
  until(async () => {
    const seen = await look();
    if (!seen) shop.passTime(500);
    return seen;
  });

/** What a WhatsApp webhook body holds, for a test to alter. */
export const valueIn = (body) => body.entry[0].changes[0].value;

export const pdf = {
  type: 'file',
  name: 'Hóa đơn số 7.pdf',
  mimeType: 'application/pdf',
  bytes: Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n'),
};

export async function retried(agent, message) {
  await agent.post(`/messages/${message.id}/retry`);
  return agent.settled(message);
}
