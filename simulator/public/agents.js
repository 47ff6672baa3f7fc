import { call, element } from './parts.js';

const panel = document.querySelector('#agents');

function rowOf({ email, displayName, disabled }) {
  const button = (action, textContent) =>
    element('button', {
      textContent,
      ariaLabel: `${textContent}: ${displayName}`,
      onclick: () => call('agents', { email, action }).then(refresh),
    });
  const row = element('p');
  row.append(
    element('strong', { textContent: displayName }),
    element('br'),
    button('expire', 'Expire sign-in'),
    ' ',
    disabled ? button('enable', 'Enable') : button('disable', 'Disable'),
  );
  return row;
}

async function refresh() {
  const agents = await call('agents');
  panel.hidden = agents.length === 0;
  panel.replaceChildren(panel.firstElementChild, ...agents.map(rowOf));
}

refresh();
