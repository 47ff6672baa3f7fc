import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import AppText from '../../src/components/AppText';
import FormSheet from '../../src/components/FormSheet';
import Providers from '../../src/navigation/Providers';
import { newDevice, startApp } from '../support/device';

const Stack = createNativeStackNavigator();

function Editing() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen ? (
    <FormSheet isDirty title="Label" onClose={() => setIsOpen(false)}>
      <AppText>Typed words</AppText>
    </FormSheet>
  ) : null;
}

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const pressBack = () => act(() => modals()[0].props.onRequestClose());

test("a sheet's question shares its one modal, takes Back first, and leaves with it", async () => {
  const { store } = await startApp(newDevice({ url: 'http://127.0.0.1' }));
  render(
    <Providers store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Editing" component={Editing} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await screen.findByText('Typed words');
  expect(modals()[0].props.supportedOrientations).toContain('landscape');

  pressBack();
  expect(screen.getByText('Keep editing')).toBeVisible();
  expect(screen.queryByText('Typed words')).toBeNull();
  expect(modals()).toHaveLength(1);

  pressBack();
  expect(screen.queryByText('Keep editing')).toBeNull();
  expect(screen.getByText('Typed words')).toBeVisible();

  pressBack();
  fireEvent.press(screen.getByText('Discard'));
  expect(modals()).toHaveLength(0);
});
