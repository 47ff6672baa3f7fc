import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { agentClient, httpClient } from './clients.js';
import { PASSWORD } from './shop.js';

export const RELEASES = new URL('../releases/', import.meta.url);
export const BACKUP_PASSPHRASE = PASSWORD;
export const LEAD = { orgCode: 'demo', email: 'somchai@demo.example', password: PASSWORD };
/** What a kept device wrote while its server was away. */
export const [QUEUED, DRAFT] = ['Two boxes, written offline', 'Half a thought'];

export const keptReleases = () => fs.readdirSync(RELEASES);
export const keptFile = (release, name) => fileURLToPath(new URL(`${release}/${name}`, RELEASES));
const unzip = (release, name) => gunzipSync(fs.readFileSync(keptFile(release, `${name}.gz`)));
export const keptJson = (release, name) => JSON.parse(unzip(release, `${name}.json`));

/** Makes `folder` the data folder that the release left. */
export function unpackData(release, folder) {
  fs.cpSync(new URL(release, RELEASES), folder, { recursive: true });
  fs.writeFileSync(join(folder, 'team-inbox.sqlite'), unzip(release, 'team-inbox.sqlite'));
}

const LISTS = [
  'conversations',
  'customers',
  'deals',
  'tasks',
  'orders',
  'point-entries',
  'labels',
  'saved-replies',
  'agents',
];
const SIGNED_AFRESH = new Set(['url', 'thumbnailUrl', 'attachmentUrl', 'expiresAt']);

export const signInLead = async (url) =>
  agentClient(() => url, (await httpClient(() => url).post('/auth/login', LEAD)).body);

/** Everything that the demo's lead can read, with the size of each file in place of its address. */
export async function readEverything(url) {
  const lead = await signInLead(url);
  const read = async (path) => (await lead.get(path)).body;
  const answers = {
    board: await read('/board?period=all'),
    counts: await read('/conversations/counts'),
    soldItems: await read('/orders/items'),
    orderSums: await read('/orders/sums'),
    search: await read('/customers?q=hong'),
  };
  async function readAll(list, cursor) {
    const page = await read(`/${list}?limit=100${cursor ? `&cursor=${cursor}` : ''}`);
    if (!page.nextCursor) return page;
    const rest = await readAll(list, page.nextCursor);
    return { ...rest, items: [...page.items, ...rest.items] };
  }
  for (const list of LISTS) answers[list] = await readAll(list);

  answers.messages = [];
  for (const { id } of answers.conversations.items)
    answers.messages.push(...(await lead.messages(id)));
  for (const attachment of answers.messages.flatMap((message) => message.attachments)) {
    attachment.bytesServed = (await (await fetch(url + attachment.url)).arrayBuffer()).byteLength;
  }
  return JSON.parse(
    JSON.stringify(answers, (name, value) => (SIGNED_AFRESH.has(name) ? undefined : value)),
  );
}
