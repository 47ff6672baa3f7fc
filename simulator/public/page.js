const LABELS = {
  messenger: 'Messenger',
  telegram: 'Telegram',
  tiktok: 'TikTok',
  whatsapp: 'WhatsApp',
};

const find = (selector) => document.querySelector(selector);
const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

let chatId = null;
let shown = '';

async function call(path, body) {
  const headers = { 'content-type': 'application/json' };
  const answer = await fetch(
    `page/${path}`,
    body && { method: 'POST', headers, body: JSON.stringify(body) },
  );
  return answer.json();
}

function draw({ accounts, chats }) {
  const titleOf = (chat) =>
    `${chat.name} · ${LABELS[accounts.find(({ id }) => id === chat.accountId).kind]}`;
  if (find('select').length !== accounts.length) {
    find('select').replaceChildren(...accounts.map(({ id, kind }) => new Option(LABELS[kind], id)));
  }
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
  find('#block').checked = Boolean(chat.hasBlocked);
  find('#messages').replaceChildren(
    ...chat.messages.map(({ from, text }) => element('li', { className: from, textContent: text })),
  );
  find('#messages').lastChild?.scrollIntoView();
}

async function refresh() {
  const state = await call('state');
  const latest = JSON.stringify([chatId, state]);
  if (latest !== shown) draw(state);
  shown = latest;
}

function choose(id) {
  chatId = id;
  return refresh();
}

function onSubmit(selector, act) {
  find(selector).addEventListener('submit', (event) => {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(event.target));
    event.target.querySelectorAll('input').forEach((input) => (input.value = ''));
    act(fields);
  });
}

onSubmit('#new-customer', async (fields) => {
  await choose((await call('chats', fields)).id);
  find('#write input').focus();
});

onSubmit('#write', async ({ text }) => {
  const { status } = await call('messages', { chatId, text });
  find('#notice').textContent =
    status === 200 ? '' : 'The server did not take it. The platform will try again.';
  await refresh();
});

find('#block').addEventListener('change', ({ target }) =>
  call('block', { chatId, isBlocking: target.checked }),
);

refresh();
setInterval(
  () => refresh().catch(() => (find('#notice').textContent = 'The simulator has stopped.')),
  500,
);
