import { render } from '@testing-library/react-native';
import Providers from '../../src/navigation/Providers';
import RootNavigator from '../../src/navigation/RootNavigator';
import { signIn } from '../../src/redux/signIn';
import { newDevice, startApp } from './device';

/** Renders the whole app, signed in when `name` is given. A string outside `<Text>` throws. */
export async function openApp(shop, name, device = newDevice(shop)) {
  const app = await startApp(device);
  if (name) await app.store.dispatch(signIn(await shop.credentials(name)));
  const { unmount } = render(
    <Providers store={app.store}>
      <RootNavigator />
    </Providers>,
    { unstable_validateStringsRenderedWithinText: true },
  );
  global.afterThisTest(unmount);
  return app;
}
