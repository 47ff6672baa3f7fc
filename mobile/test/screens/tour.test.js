import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { nameIn, tour } from '../../../e2e/tour.js';
import { legs } from '../../../e2e/tourLegs.js';
import * as en from '../../src/i18n/en';
import { initialsOf } from '../../src/i18n/initials';
import { pushedScreens, tabScreens } from '../../src/navigation/screens';
import { openApp } from '../support/phone';
import { openRemoteShop } from '../support/remoteShop';

async function take(step) {
  const name = nameIn(en, step);
  if (step.role) {
    fireEvent.press((await screen.findAllByRole(step.role, { name, disabled: false })).at(-1));
  } else fireEvent.changeText((await screen.findAllByLabelText(name)).at(-1), step.typed);
  await act(async () => {});
}

/** Shows a screen afresh, with nothing left open on it. */
async function show({ name, path }, ids) {
  const { resetRoot } = screen.UNSAFE_getByType(NavigationContainer).props.ref.current;
  const params = Object.fromEntries(Object.entries(ids).filter(([id]) => path.includes(id)));
  const isTab = tabScreens.some((tab) => tab.name === name);
  const route = isTab ? { name: 'Tabs', state: { routes: [{ name }] } } : { name, params };
  await act(async () => resetRoot({ routes: [route] }));
  const [discard] = screen.queryAllByRole('button', { name: 'Discard' });
  if (discard) fireEvent.press(discard);
  await screen.findAllByRole('heading');
}

async function walkThrough(stops) {
  const shop = await openRemoteShop();
  const ids = await shop.run((remote) => remote.seedShop());
  await openApp(shop, 'somchai');
  await screen.findByRole('tab', { name: 'Inbox' });

  for (const { screen: name, steps } of stops) {
    await show(
      [...tabScreens, ...pushedScreens].find((route) => route.name === name),
      ids,
    );
    for (const step of steps) await take(step);
  }
}

test.each(legs.map(({ title, stops }) => [title, stops]))(
  'the tour %s renders on a phone',
  async (_title, stops) => {
    await walkThrough(stops);
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  },
);

test("a form's errors are spoken", async () => {
  await walkThrough([{ screen: 'OrderEditor', steps: tour.OrderEditor.errors }]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Item name: \w/),
  );
});

test.each([
  ['เกศินี ใจดี', 'กจ'],
  ['ແກ້ວ', 'ກ'],
  ['Ánh Đặng'.normalize('NFD'), 'ÁĐ'],
  ['tea.with.linh', 'TL'],
  ['🎂', '?'],
])('the initials of %s are %s', (name, initials) => expect(initialsOf(name, 2)).toBe(initials));
