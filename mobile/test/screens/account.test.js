import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openScreen } from '../../src/navigation/wantedScreen';
import { draftChanged, selectDraft } from '../../src/redux/drafts';
import { leave, signIn } from '../../src/redux/signIn';
import { newDevice, startApp } from '../support/device';
import { openApp } from '../support/phone';
import { openRemoteShop } from '../support/remoteShop';

// The package's usual entry is an ES module, which Jest does not load.
const { TOTP } = require('../../../node_modules/otpauth/dist/otpauth.node.cjs');

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function fillSignIn({ orgCode, email, password }) {
  await type('Organization code', orgCode);
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

/** Sets the authenticator up from the key on the screen, and gives the first recovery code. */
async function confirmAuthenticator() {
  const key = (await screen.findByText(/^([A-Z2-7]{4} ){7}/)).props.children;
  await type('6-digit code', new TOTP({ secret: key.replaceAll(' ', '') }).generate());
  await press('Turn on');
  const codes = (await screen.findByText(/^(\w{4}-){3}\w{4}/)).props.children;
  await press('I have saved them');
  return codes.split('\n')[0];
}

test('a new agent replaces their password, sets up two-step and signs in with a recovery code', async () => {
  const shop = await openRemoteShop();
  const credentials = await shop.credentials('mai');
  const { temporaryPassword } = await shop.run((remote) =>
    remote
      .administer('org change lotus --require-two-step on')
      .then(() => remote.administer('agent reset-password lotus mai@lotus.example')),
  );
  const password = 'lantern river mango';
  await openApp(shop);

  await fillSignIn({ ...credentials, password: temporaryPassword });
  await type('New password', password);
  await type('Repeat it', 'a slip');
  await press('Continue');
  await screen.findByText('The two passwords differ');
  await type('Repeat it', password);
  await press('Continue');
  await press('Set up');
  const recoveryCode = await confirmAuthenticator();

  await press('Settings', 'tab');
  await press('Sign out');
  await screen.findByText('Sign out on this device?');
  await press('Sign out');
  await fillSignIn({ ...credentials, password });
  await press('Use a recovery code');
  await type('Recovery code', recoveryCode);
  await press('Continue');
  expect(await screen.findByText('No conversations yet')).toBeTruthy();
});

test('Settings changes the name, sets up two-step and lists the devices', async () => {
  const shop = await openRemoteShop();
  await openApp(shop, 'mai');
  await press('Settings', 'tab');

  await press('Name and photo');
  await type('Name', 'Mai Nguyễn');
  await press('Save');
  await screen.findByText('Mai Nguyễn');

  await press('Devices');
  await press('Sign out Unknown device');
  await press('Sign out');
  await screen.findByText('You are not signed in anywhere else.');
  await press('Back');

  await press('Change password');
  await screen.findByLabelText('Current password');
  await press('Back');

  await press('Two-step sign-in');
  await press('Set up');
  await type('Confirm your password', (await shop.credentials('mai')).password);
  await press('Continue');
  await confirmAuthenticator();
  expect(await screen.findByText('Recovery codes left: 10')).toBeTruthy();
});

test('the Server field moves the phone to a server that lets the agent in, and only then wipes', async () => {
  const [first, second] = [await openRemoteShop(), await openRemoteShop()];
  const chosen = { url: first.url };
  const device = { ...newDevice(chosen), chooseServer: (url) => (chosen.url = url) };
  const { store } = await openApp(first, 'mai', device);
  const credentials = await second.credentials('mai');
  act(() => void store.dispatch(draftChanged({ conversationId: 'c7', text: 'Kept so far' })));
  await act(() => store.dispatch(leave('sign_in_required')));

  await press(/^Server: /);
  await type('Server', 'two words');
  await fillSignIn(credentials);
  await screen.findByText(/^Enter your server address/);
  await type('Server', ` ${second.url}/app/inbox`);
  await fillSignIn({ ...credentials, password: 'a wrong guess' });
  await screen.findByText('Wrong organization code, e-mail or password');
  expect([chosen.url, selectDraft(store.getState(), 'c7')]).toEqual([first.url, 'Kept so far']);

  await fillSignIn(credentials);
  await screen.findByText('No conversations yet');
  expect([chosen.url, selectDraft(store.getState(), 'c7')]).toEqual([second.url, '']);
});

const [, hearLink] = Linking.addEventListener.mock.calls.find(([name]) => name === 'url');

test.each([
  ['a tapped notification', (conversationId) => openScreen('Conversation', { conversationId })],
  [
    'a link',
    (id) => Linking.getInitialURL.mockResolvedValue(`teaminbox://app/conversations/${id}`),
  ],
  [
    'a link that comes before any screen',
    (id) => hearLink({ url: `teaminbox://app/conversations/${id}` }),
  ],
])('%s opens its chat once, through an expired sign-in, over the Inbox', async (_name, arrive) => {
  const shop = await openRemoteShop();
  const credentials = await shop.credentials('mai');
  const { id } = await shop.chat('telegram', { name: 'Niran' }, 'Còn size M không?');
  const device = newDevice(shop);
  const killed = await startApp(device);
  await killed.store.dispatch(signIn(credentials));
  await killed.persistor.flush();
  killed.stop();
  await shop.run((remote) => remote.passTime(31 * 86_400_000));

  global.afterThisTest(() => Linking.getInitialURL.mockResolvedValue(null));
  arrive(id);
  await openApp(shop, null, device);
  await fillSignIn(credentials);
  await screen.findByLabelText('Message');
  await press('Back');

  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  expect(await screen.findByLabelText(/^Niran, Telegram/)).toBeTruthy();
});
