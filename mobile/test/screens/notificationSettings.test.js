import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import Providers from '../../src/navigation/Providers';
import { signOut } from '../../src/redux/signIn';
import FirstSignIn from '../../src/screens/notifications/FirstSignIn';
import { openApp } from '../support/phone';
import { shopWithLina, withPush } from '../support/pushShop';
import { setAppState } from '../support/tray';

const isAndroid = Platform.OS === 'android';

test('Settings hides the text, switches a kind off, and explains a denied permission', async () => {
  const { tray, shop, as, lina, expectTexts } = await shopWithLina();
  const authorizationStatus = AuthorizationStatus.DENIED;
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm: 1 } });
  await withPush(await openApp(shop, 'mai'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await screen.findByText(/Notifications are blocked/);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(isAndroid ? notifee.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();

  for (const name of ['Hide message text', 'Messages in unassigned chats'])
    fireEvent.press(screen.getByRole('switch', { name }));
  await waitFor(async () =>
    expect((await as('mai', 'get', '/me')).notifications).toMatchObject({
      hideText: true,
      unassigned: false,
    }),
  );
  await shop.chat('telegram', { name: 'Niran' });
  await lina.write('My address is 12 Le Loi');
  await expectTexts('Lina Tran: New message');
  expect(JSON.stringify(tray.posted)).not.toMatch(/Le Loi|Niran/);
});

test('Telegram is linked from Settings, and the phone then acknowledges what it shows', async () => {
  const { shop, lina, expectTexts } = await shopWithLina();
  await withPush(await openApp(shop, 'mai'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Telegram alerts/ }));
  const code = (await screen.findByText(/^ALERTS-/)).props.children;
  await shop.run((all, text) => all.customer('telegram', { name: 'Mai N' }).write(text), code);
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  // With the phone connected and the clock held back, the server's own mark cannot be what moves.
  await shop.run((all) => all.passTime(-3_600_000));
  const mark = () =>
    shop.run((all) => all.server.context.store.read(all.mai.orgId).alertLinks.of(all.mai.id));
  const { cursor } = await mark();
  act(() => setAppState('background'));
  await lina.write('Hello?');
  await expectTexts('Lina Tran: Hello?');
  await waitFor(async () => expect((await mark()).cursor).toBeGreaterThan(cursor));
});

test('the first sign-in asks for permission, and only Android offers to stay connected', async () => {
  const { tray, pocketOf } = await shopWithLina();
  const { store } = await pocketOf('mai');
  render(
    <Providers store={store}>
      <FirstSignIn />
    </Providers>,
  );
  await waitFor(() => expect(store.getState().pushDevice.wasAsked).toBe(true));
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);

  if (isAndroid) fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await waitFor(() => expect(tray.isServiceRunning).toBe(isAndroid));
  expect(screen.queryByText('Stay connected?')).toBeNull();
  await act(() => store.dispatch(signOut()));
  await waitFor(() => expect(tray.isServiceRunning).toBe(false));
});
