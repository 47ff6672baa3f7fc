import { bubbleOf } from './bubbles.js';
import { call, element } from './parts.js';

const LABELS = {
  messenger: 'Messenger',
  telegram: 'Telegram',
  tiktok: 'TikTok',
  whatsapp: 'WhatsApp',
};

const SAMPLES = {
  photo: 'Photo',
  sticker: 'Sticker',
  voice: 'Voice',
  location: 'Location',
  contact: 'Contact card',
  cart: 'Cart',
  link: 'Link',
  tap: 'Button tap',
  referral: 'From an ad',
  unknown: 'Unknown kind',
};

const find = (selector) => document.querySelector(selector);
const box = find('#write input');

let chatId = null;
let shown = '';
// The message that the next text quotes or edits, as `{name, messageId}`.
let aim = null;

async function act(name, fields) {
  const body = fields instanceof FormData ? fields : { chatId, ...fields };
  const { status, message = 'The server did not take it. The platform will try again.' } =
    await call(`chat/${name}`, body);
  find('#notice').textContent = status === 200 ? '' : message;
  await refresh();
}

function aimAt(next, placeholder = 'Write as this customer') {
  aim = next;
  box.placeholder = placeholder;
  box.focus();
}

function actOn(name, { id: messageId, text }) {
  if (name === 'quote')
    return aimAt({ name: 'write', messageId }, 'Your answer to that (Esc cancels)');
  if (name !== 'edit') return act(name, { messageId });
  box.value = text;
  aimAt({ name, messageId }, 'The new text (Esc cancels)');
}

function drawChat(chat, account) {
  const can = (name) => account.can.includes(name);
  find('#block').checked = Boolean(chat.hasBlocked);
  find('#treatment').value = chat.treatment;
  find('#outside').hidden = !can('echoEvent');
  find('#attach').accept = can('file') ? '' : 'image/jpeg,image/png,video/mp4';
  find('#samples').replaceChildren(
    ...Object.entries(SAMPLES)
      .filter(([name]) => can(name))
      .map(([name, label]) => element('button', { onclick: () => act('sample', { name }) }, label)),
  );
  find('#messages').replaceChildren(
    ...chat.messages.map((message) => bubbleOf(message, chat, can, actOn)),
  );
  find('#messages').lastChild?.scrollIntoView();
}

function draw({ accounts, chats }) {
  const accountOf = (chat) => accounts.find(({ id }) => id === chat.accountId);
  const titleOf = (chat) => `${chat.name} · ${LABELS[accountOf(chat).kind]}`;
  const channels = find('#new-customer select');
  if (channels.length !== accounts.length)
    channels.replaceChildren(...accounts.map(({ id, kind }) => new Option(LABELS[kind], id)));
  find('#chats').replaceChildren(
    ...chats.toReversed().map((chat) =>
      element('button', {
        textContent: titleOf(chat),
        ariaCurrent: String(chat.id === chatId),
        onclick: () => choose(chat.id),
      }),
    ),
  );

  const chat = chats.find(({ id }) => id === chatId);
  find('main').hidden = !chat;
  if (!chat) return;
  find('h2').textContent = titleOf(chat);
  drawChat(chat, accountOf(chat));
}

async function refresh() {
  const state = await call('state');
  const latest = JSON.stringify([chatId, state]);
  if (latest !== shown) draw(state);
  shown = latest;
}

async function choose(id) {
  chatId = id;
  await refresh();
  aimAt(null);
}

function onSubmit(selector, handle) {
  find(selector).addEventListener('submit', (event) => {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(event.target));
    event.target.querySelectorAll('input').forEach((input) => (input.value = ''));
    handle(fields, event.submitter);
  });
}

const onChange = (selector, handle) =>
  find(selector).addEventListener('change', ({ target }) => handle(target));

onSubmit('#new-customer', async (fields) => choose((await call('chats', fields)).id));

onSubmit('#write', ({ text }, button) => {
  const name = button?.id === 'outside' ? 'answerOutside' : (aim?.name ?? 'write');
  act(name, { text, messageId: aim?.messageId });
  aimAt(null);
});

onChange('#block', ({ checked }) => act('block', { isBlocking: checked }));
onChange('#treatment', ({ value }) => act('treat', { treatment: value }));
onChange('#attach', (input) => {
  const form = new FormData();
  form.set('chatId', chatId);
  form.set('file', input.files[0]);
  input.value = '';
  act('attach', form);
});
find('#read').addEventListener('click', () => act('read'));
box.addEventListener('keydown', ({ key }) => key === 'Escape' && aimAt(null));

refresh();
setInterval(
  () => refresh().catch(() => (find('#notice').textContent = 'The simulator has stopped.')),
  500,
);
