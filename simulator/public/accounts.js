import { call, element } from './parts.js';

const list = document.querySelector('#accounts');

const effectsOf = ({ isRevoked, hasWebhook, canExpire }) =>
  [
    isRevoked ? ['restore', 'Accept its token again'] : ['revoke', 'Revoke its token'],
    hasWebhook && ['unsubscribe', 'Drop its webhook'],
    canExpire && ['expire', 'Expire its access token'],
  ].filter(Boolean);

async function apply(accountId, effect) {
  await call('accounts', { accountId, effect });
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
  const accounts = await call('accounts');
  list.replaceChildren(...accounts.map(rowOf));
}

refresh();
