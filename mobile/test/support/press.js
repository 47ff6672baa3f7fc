import { fireEvent, screen } from '@testing-library/react-native';

/**
 * Presses a control once it is enabled. While Jest loads screens, the app's requests can time out,
 * and for that moment offline its buttons ignore a press.
 */
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
