import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { conversationsReceived, selectConversation } from '../../src/redux/conversations';
import { frameAction } from '../../src/redux/serverFrames';
import { openBadNetwork } from '../support/badNetwork';
import { newDevice } from '../support/device';
import { openApp } from '../support/phone';
import { press } from '../support/press';
import { openRemoteShop } from '../support/remoteShop';

// Every piece of text that is drawn, to tell which parts of a screen were drawn again.
const mockDrawn = [];
jest.mock('../../src/components/AppText', () => {
  const AppText = jest.requireActual('../../src/components/AppText').default;
  return function RecordedText(props) {
    mockDrawn.push(props.children);
    return <AppText {...props} />;
  };
});

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

function drawnBy(action) {
  mockDrawn.length = 0;
  act(() => void action());
  return mockDrawn.splice(0);
}

test('a lead sets the inbox up and works a chat through every sheet', async () => {
  const shop = await openRemoteShop();
  const lina = await shop.chat('telegram', { name: 'Lina' });
  await openApp(shop, 'somchai');

  await press('Settings', 'tab');
  await press(/Labels/);
  await press('Add label');
  await type('Name', 'VIP');
  await press('Save');
  await screen.findByText('VIP');
  await press('Back');
  await press(/Saved replies/);
  await press('Add saved reply');
  await type('Shortcut', 'hi');
  await type('Text', 'Hello {name}');
  await press('Save');
  await screen.findByText('/hi');
  await press('Back');

  await press('Inbox', 'tab');
  await press(/^Lina, Telegram/);
  await type('Message', '/');
  await press('/hi, Hello Lina');
  await press('Send');
  await press('Assign: Somchai');
  await press(/Mai/, 'radio');
  await type('Note (optional)', 'Over to you');
  await press('Hand off');
  await screen.findByText(/^Somchai handed this to Mai/);
  await screen.findByText('Note · the customer cannot see this');
  await press('Conversation options');
  await press('Labels');
  await press('VIP', 'checkbox');
  await press('Done');
  await screen.findByLabelText('Label: VIP');
  await press('Status: Open');
  await press(/^Snooze/);
  await press('Another time');
  await press('Snooze');
  await screen.findByLabelText('Status: Snoozed');
  await press('Back');

  await screen.findByText('All caught up');
  await press('Show: Active');
  await press('Snoozed', 'radio');
  await press('Filter and sort');
  await press('Mai', 'radio');
  await press('Done');
  await screen.findByLabelText(/^Lina, .*Snoozed, Assigned to Mai, VIP/);

  await press('Settings', 'tab');
  await press(/Reassign conversations/);
  await press(/1 conversation/);
  await press(/Dara/, 'radio');
  await press('Reassign');
  await screen.findByText('1 conversation reassigned');
  await press(/Away/, 'switch');
  await press('Inbox', 'tab');
  await screen.findByText('You are away.');
  expect(await lina.replies()).toEqual(['Hello Lina']);
});

test('a draft stays with its chat over a restart, in a box that the keyboard lifts', async () => {
  const shop = await openRemoteShop();
  for (const name of ['Lina', 'Niran']) await shop.chat('telegram', { name });
  const device = newDevice(shop);
  const first = await openApp(shop, 'mai', device);
  await press(/^Lina, /);
  await type('Message', 'Your address is 12 Le Loi');
  await press('Back');
  await press(/^Niran, /);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');

  screen.unmount();
  first.stop();
  await openApp(shop, null, device);
  await press(/^Lina, .*Draft/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Your address is 12 Le Loi');
  const lifted = screen.UNSAFE_getAllByProps({ behavior: 'padding' })[0];
  expect(lifted.findAllByProps({ 'aria-label': 'Message' })).not.toEqual([]);
  expect(lifted.findAllByProps({ 'aria-label': 'Send' })).not.toEqual([]);
});

test('pulling the list down fetches its rows and counts, and offline it keeps them', async () => {
  const shop = await openRemoteShop();
  await shop.chat('telegram', { name: 'Lina' });
  const network = await openBadNetwork(shop);
  // A socket that never opens, so that only the pull can bring news.
  const openSocket = () => ({ addEventListener() {}, close() {} });
  await openApp(shop, 'mai', { ...newDevice(network), openSocket });
  const spinner = () => screen.UNSAFE_getByType(RefreshControl).props;
  async function pull() {
    act(() => void spinner().onRefresh());
    expect(spinner().refreshing).toBe(true);
    await waitFor(() => expect(spinner().refreshing).toBe(false));
  }
  await screen.findByText('All 1');

  await shop.chat('telegram', { name: 'Niran' });
  await pull();
  expect(screen.getByLabelText(/^Niran, /)).toBeOnTheScreen();
  await screen.findByText('All 2');

  network.set('down');
  await pull();
  expect(await screen.findAllByText(/You are offline/)).toHaveLength(1);
  expect(screen.getAllByLabelText(/^(Lina|Niran), /)).toHaveLength(2);
});

test('among 5,000 chats a message redraws its row and the one it displaces, and a keystroke only the composer', async () => {
  const shop = await openRemoteShop();
  const lina = await shop.chat('telegram', { name: 'Lina' }, 'Any oolong?');
  const { store } = await openApp(shop, 'mai');
  await screen.findByLabelText(/^Lina, /);
  const row = selectConversation(store.getState(), lina.id);
  const guests = Array.from({ length: 5000 }, (_, n) => ({
    ...row,
    id: `guest-${n}`,
    customer: { ...row.customer, name: `Guest ${n}` },
    lastMessagePreview: 'Hi',
    lastMessageAt: new Date(Date.parse(row.lastMessageAt) - 1 - n).toISOString(),
  }));
  act(() => void store.dispatch(conversationsReceived(guests)));
  // Below the fold, so the list has drawn all that it will.
  await screen.findByText('Guest 17');
  const rowsAmong = (texts) => new Set(texts.filter((text) => /^(Guest \d+|Lina)$/.test(text)));

  const data = { ...guests[3], lastMessageAt: new Date().toISOString(), version: row.version + 1 };
  const byMessage = drawnBy(() =>
    store.dispatch(frameAction({ type: 'conversation.updated', data })),
  );
  expect(rowsAmong(byMessage)).toEqual(new Set(['Guest 3', 'Lina']));

  await press(/^Lina, /);
  await screen.findByText('New messages');
  const typeKey = (text) =>
    drawnBy(() => fireEvent.changeText(screen.getByLabelText('Message'), text));
  // The first key also draws whatever the server has sent just before it.
  typeKey('Y');
  const byKey = typeKey('Ye');
  expect(new Set(byKey)).toEqual(new Set(['Send']));
});
