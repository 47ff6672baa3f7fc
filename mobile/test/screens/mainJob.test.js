import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { openRemoteShop } from '../support/remoteShop';

test('an agent signs in, sees a customer write, and answers', async () => {
  const shop = await openRemoteShop();
  const { orgCode, email, password } = await shop.credentials('mai');
  await openApp(shop);

  fireEvent.changeText(await screen.findByLabelText('Organization code'), orgCode);
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('No conversations yet');

  const niran = await shop.chat('telegram', { name: 'Niran' }, 'Any oolong left?');
  fireEvent.press(await screen.findByLabelText(/^Niran, Telegram/));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Two boxes');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByText('Sent');
  await waitFor(async () => expect(await niran.replies()).toEqual(['Two boxes']));
});
