import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp } from '../support/phone';
import { press } from '../support/press';
import { openRemoteShop } from '../support/remoteShop';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Answers the system's picker: a sheet on iOS, and one dialog after another on Android. */
async function pickDate(field, date) {
  const event = { nativeEvent: { timestamp: date.getTime() } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange(event, date));
    return press(field);
  }
  await press(field);
  const { onChange } = screen.UNSAFE_getByProps({ displayIOS: 'inline' }).props;
  act(() => onChange(event));
  await press('Use this date');
}

test('a walk-in gets a deal, a task and an order, which counts on the Board until cancelled', async () => {
  const shop = await openRemoteShop();
  await openApp(shop, 'mai');

  await press('Contacts', 'tab');
  await press('Add customer');
  await type('Name', 'Lina Tran');
  await type('Phone', '090 123 4567');
  await press('Walk-in', 'radio');
  await press('Save');
  await screen.findByText('+84901234567');

  await press('Edit customer');
  await type('Name', 'Lina');
  await press('Back');
  await press('Discard');

  await press('Add deal');
  await type('Title', 'Gift boxes');
  await type('Amount (USD)', '1.234,50');
  await pickDate(/^Expected close date/, new Date(2099, 1, 28, 23, 30));
  await press('Save');
  await screen.findByText('$1,234.50 · Feb 28, 2099');

  await press('Add task');
  await type('Title', 'Call back');
  await pickDate(/^Due/, new Date(2099, 0, 15, 15));
  await press('Assignee, Mai');
  await press('Dara', 'radio');
  await press('Save');
  await screen.findByText('Jan 15, 2099, 3:00 PM · Dara');

  await press('Record order');
  await type('Item name', 'Lotus tea');
  await type('Quantity', '2');
  await type('Unit price (USD)', '150.50');
  await press('Save');
  await screen.findByLabelText(/^Lotus tea, \$301.00, Outside/);
  await press('Back');
  await press('Board', 'tab');
  await screen.findByLabelText('Rank 1, Mai, +301 points');

  await press('Orders', 'tab');
  await press(/^Lina Tran, \$301.00/);
  await press('Cancel order');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel order' }).at(-1));
  await screen.findByText('Cancelled by Mai');
});
