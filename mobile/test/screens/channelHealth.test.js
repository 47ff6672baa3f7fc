import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { openRemoteShop } from '../support/remoteShop';

test("an account's problem is shown in the Inbox and its chats, in the chosen language", async () => {
  const shop = await openRemoteShop();
  const { id } = await shop.chat('whatsapp', { name: 'Sokha' });
  await openApp(shop, 'mai');
  await screen.findByLabelText(/^Sokha, WhatsApp/);

  await shop.run(({ simulator, accounts, dara }, chatId) => {
    simulator.world.accounts.get(accounts.whatsapp.externalId).isRevoked = true;
    return dara.reply(chatId, 'Hello').then(() => null);
  }, id);
  await screen.findByText('WhatsApp needs reconnecting');

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Tiếng Việt' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Hộp thư' }));
  fireEvent.press(await screen.findByLabelText(/^Sokha, WhatsApp/));
  expect(await screen.findByText('WhatsApp cần được kết nối lại')).toBeTruthy();
});
