import notifee, { AlarmType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { startPush } from '../../src/push';
import { signIn } from '../../src/redux/signIn';
import { openApp } from '../support/phone';
import { press } from '../support/press';
import { shopWithLina, withPush } from '../support/pushShop';
import { setAppState } from '../support/tray';

const HOUR = 3_600_000;

test('10. in the background, a WhatsApp message in my chat is pushed, and a tap opens it', async () => {
  const { tray, shop, lina, expectTexts } = await shopWithLina();
  await withPush(await openApp(shop, 'mai'));
  act(() => setAppState('background'));

  await lina.write('Còn size M không?');
  await expectTexts('Lina Tran: Còn size M không?');
  await waitFor(() => expect(tray.badge).toBe(1));
  await act(() => tray.tap(tray.shown()[0]));
  act(() => setAppState('active'));

  await screen.findByLabelText('Message');
  await screen.findByText('Còn size M không?');
  await lina.write('And in blue?');
  await screen.findByText('And in blue?');
  await waitFor(() => expect(tray.badge).toBe(0));
  expect(tray.posted).toHaveLength(1);
});

test("no sheet outlives its chat when another's notification is tapped", async () => {
  const { tray, shop, expectTexts } = await shopWithLina();
  const niran = await shop.chat('telegram', { name: 'Niran' });
  await withPush(await openApp(shop, 'mai'));
  const modals = () => screen.UNSAFE_queryAllByType(Modal);

  await press(/^Lina Tran, /);
  for (const opener of ['Attach', 'Status: Open', 'Conversation options']) {
    await press(opener);
    expect(modals()).toHaveLength(1);
    act(() => setAppState('background'));
    await niran.write(`After ${opener}`);
    await waitFor(() => expect(tray.texts()).toEqual([expect.stringContaining(opener)]));

    await act(() => tray.tap(tray.shown()[0]));
    act(() => setAppState('active'));

    await screen.findByText(`After ${opener}`);
    expect(modals()).toHaveLength(0);
    await expectTexts();
    await press('Back');
    await screen.findByText('Hello Lina');
    expect(modals()).toHaveLength(0);
  }
});

test('a tap on a killed app whose sign-in has ended opens the chat once, after signing in', async () => {
  const { tray, shop, lina, device, pocketOf, expectTexts } = await shopWithLina();
  const before = await pocketOf('mai');
  await lina.write('Hello?');
  await expectTexts('Lina Tran: Hello?');
  const [notification] = tray.shown();
  await before.sync();
  before.kill();
  await device.tokenStore.clear();

  notifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
  const app = await openApp(shop, null, device);
  global.afterThisTest(startPush(app));
  await act(() => tray.tap(notification));
  await screen.findByLabelText('Organization code');
  await act(async () => app.store.dispatch(signIn(await shop.credentials('mai'))));

  await screen.findByLabelText('Message');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByLabelText(/^Lina Tran, WhatsApp/);
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a tap makes a chat that is already on screen fetch what it lacks', async () => {
  const { tray, shop, lina, device, expectTexts } = await shopWithLina();
  const sockets = [];
  const openSocket = (url) => sockets[sockets.push(device.openSocket(url)) - 1];
  await withPush(await openApp(shop, 'mai', { ...device, openSocket }));
  fireEvent.press(await screen.findByLabelText(/^Lina Tran, WhatsApp/));
  await screen.findByLabelText('Message');
  act(() => setAppState('background'));
  await lina.write('Hello?');
  await expectTexts('Lina Tran: Hello?');

  sockets.at(-1).onmessage = () => {};
  await lina.write('Còn size M không?');
  await act(() => tray.tap(tray.shown()[0]));
  await screen.findByText('Còn size M không?');
});

test('a reminder follows its task through moving, reassigning and finishing, and opens the customer', async () => {
  const { tray, shop, as, lina } = await shopWithLina();
  const [mai, dara] = [await as('mai', 'get', '/me'), await as('dara', 'get', '/me')];
  const { customerId } = await as('mai', 'get', `/conversations/${lina.id}`);
  const [three, four] = [Date.now() + HOUR, Date.now() + 2 * HOUR];
  const times = (...expected) =>
    waitFor(() =>
      expect(tray.scheduled().map(({ trigger }) => trigger.timestamp)).toEqual(expected),
    );
  await withPush(await openApp(shop, 'dara'));

  const fields = { customerId, title: 'Call back', assigneeId: dara.id, dueAt: new Date(three) };
  const task = await as('somchai', 'post', '/tasks', fields);
  const edit = (changes) => as('somchai', 'patch', `/tasks/${task.id}`, changes);
  await times(three);
  await edit({ dueAt: new Date(four) });
  await times(four);
  await edit({ assigneeId: mai.id });
  await times();
  await edit({ assigneeId: dara.id });
  await times(four);
  await edit({ done: true });
  await times();

  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });
  await edit({ done: false });
  await times(four);
  expect(tray.scheduled()[0].trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  await tray.fire(tray.scheduled()[0]);
  expect(tray.texts()).toEqual(['Call back: Follow up with Lina Tran']);
  await act(() => tray.tap(tray.shown()[0]));
  await screen.findByRole('button', { name: 'Record order' });
});
