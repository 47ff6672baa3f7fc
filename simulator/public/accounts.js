const list = document.querySelector('#accounts');
const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

const effectsOf = ({ isRevoked, hasWebhook, canExpire }) =>
  [
    isRevoked ? ['restore', 'Accept its token again'] : ['revoke', 'Revoke its token'],
    hasWebhook && ['unsubscribe', 'Drop its webhook'],
    canExpire && ['expire', 'Expire its access token'],
  ].filter(Boolean);

async function apply(accountId, effect) {
  await fetch('page/accounts', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ accountId, effect }),
  });
  await refresh();
}

function rowOf(account) {
  const row = element('fieldset');
  row.append(
    element('legend', { textContent: `${account.label} · ${account.name}` }),
    ...effectsOf(account).map(([effect, textContent]) =>
      element('button', { textContent, onclick: () => apply(account.id, effect) }),
    ),
  );
  return row;
}

async function refresh() {
  const accounts = await (await fetch('page/accounts')).json();
  list.replaceChildren(...accounts.map(rowOf));
}

refresh();
