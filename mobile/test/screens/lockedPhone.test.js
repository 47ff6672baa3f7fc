import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startPush } from '../../src/push';
import { openApp } from '../support/phone';
import { press } from '../support/press';
import { openRemoteShop } from '../support/remoteShop';
import { watchTray } from '../support/tray';

test('the missing step is Stay connected on Android and a link on an iPhone', async () => {
  const tray = watchTray();
  const shop = await openRemoteShop();
  global.afterThisTest(startPush(await openApp(shop, 'mai')));
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await screen.findByText(/^You will not be reached/);
  await press('Send me a test');
  await waitFor(() =>
    expect(tray.texts()).toEqual(['Team Inbox: This is a test. Notifications arrive here.']),
  );

  if (Platform.OS === 'android') {
    await press('Turn on Stay connected');
    await screen.findByText(/as long as your Android phone stays connected/);
  } else {
    await press('Link WhatsApp');
    const code = (await screen.findByText(/^ALERTS-/)).props.children;
    await shop.run((all, text) => all.customer('whatsapp').write(text), code);
    await press('Done');
    await screen.findByText(/^You will be reached on WhatsApp/);
  }
});
