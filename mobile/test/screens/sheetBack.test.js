import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openApp } from '../support/phone';
import { openRemoteShop } from '../support/remoteShop';

test("Android's Back closes the order sheet, and then the chat", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // As the system does: the latest listener first, until one has dealt with it.
  const pressBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
  const shop = await openRemoteShop();
  await shop.run((remote) => remote.seedShop());
  await openApp(shop, 'somchai');
  fireEvent.press(await screen.findByRole('button', { name: /^tea.with.linh,/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'New order' }));
  await screen.findByLabelText(/^Item name/);

  await pressBack();
  expect(screen.queryByLabelText(/^Item name/)).toBeNull();
  expect(screen.getByRole('button', { name: 'New order' })).toBeTruthy();
  await pressBack();
  expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
});
