import {
  BaseNavigationContainer,
  NavigationIndependentTree,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import LeaveGuard from '../../components/LeaveGuard';
import { PaneHostContext } from '../../components/paneContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsScreenInFront } from '../../hooks/useIsScreenInFront';
import { later } from '../later';
import { createPaneNavigator } from './PaneNavigator';
import { paneScreens } from './paneScreens';

const Stack = createPaneNavigator();
const EMPTY = { name: 'Empty' };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const idOf = ({ params }) => JSON.stringify(params);
const isSame = (a, b) => a?.name === b.name && idOf(a) === idOf(b);

function routesFor(root, opened) {
  const isAbove = opened && !isSame(root, opened);
  return isAbove ? [root, { name: opened.name, params: opened.params }] : [root];
}

/** The app's own buttons name the screen that they leave, and the browser's Back does not. */
const isBackWithin = (stack, { type, source }) =>
  type === 'GO_BACK' && !source && stack.canGoBack();

/** For a browser without the Navigation API, whose Back shows only as the screen being left. */
function useOlderBrowsersBack(stack, host) {
  useEffect(
    () =>
      host.addListener('beforeRemove', (event) => {
        if (!isBackWithin(stack, event.data.action)) return;
        event.preventDefault();
        // After every other listener has seen the pane as it was.
        queueMicrotask(() => stack.goBack());
      }),
    [stack, host],
  );
}

/**
 * The app's own screens in a part of the page, with a history of their own and no address. It shows
 * what `pane` has opened, over the screen `root` or else over `empty`. A form that holds something
 * typed asks before either replaces it, and `onUnsaved` hears whether there is one. `onShown`
 * hears the params of the screens that it holds.
 */
export default function PaneStack({ pane, root = EMPTY, empty = null, onUnsaved, onShown }) {
  const stack = useNavigationContainerRef();
  const [initialState] = useState(() => ({ routes: routesFor(root, pane.opened) }));
  const [hasUnsaved, setHasUnsaved] = useState(false);
  useEffect(() => {
    onUnsaved?.(hasUnsaved);
    return () => onUnsaved?.(false);
  }, [hasUnsaved, onUnsaved]);
  const [canGoBack, setCanGoBack] = useState(initialState.routes.length > 1);
  useBackButton(useIsScreenInFront() && canGoBack, () => stack.goBack());
  useOlderBrowsersBack(stack, pane.outer);

  function show(opened) {
    if (!stack.isReady()) return;
    const state = stack.getRootState();
    const routes = routesFor(root, opened).map(
      (route) => state.routes.find((shown) => isSame(shown, route)) ?? route,
    );
    const isShown = routes.length === state.routes.length && routes.every(({ key }) => key);
    if (!isShown) stack.reset({ index: routes.length - 1, routes });
  }

  const follow = useEffectEvent(() => show(pane.opened));
  const rootId = idOf(root);
  useEffect(() => follow(), [pane.opened, rootId]);

  // A form that was kept when the root changed returns to its own customer, who must not stay.
  function settle({ routes }) {
    setCanGoBack(routes.length > 1);
    onShown?.(Object.assign({}, ...routes.map(({ params }) => params)));
    if (routes.length > 1) return;
    pane.forget();
    show(null);
  }

  function passOn(action) {
    if (!action.payload?.name) return;
    pane.outer.navigate(action.payload.name, action.payload.params, { pop: true });
    if (action.payload.params?.conversationId) show(null);
  }

  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <LeaveGuard when={hasUnsaved} isHandled={(action) => isBackWithin(stack, action)} />
      <PaneHostContext value={pane.outer}>
        <NavigationIndependentTree>
          <BaseNavigationContainer
            ref={stack}
            initialState={initialState}
            onStateChange={settle}
            onUnhandledAction={passOn}
          >
            <Stack.Navigator onUnsaved={setHasUnsaved}>
              <Stack.Screen name={EMPTY.name}>{() => empty}</Stack.Screen>
              {paneScreens.map((name) => (
                <Stack.Screen key={name} name={name} component={later(name)} getId={idOf} />
              ))}
            </Stack.Navigator>
          </BaseNavigationContainer>
        </NavigationIndependentTree>
      </PaneHostContext>
    </SafeAreaInsetsContext>
  );
}
