import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaneContext } from '../../components/paneContext';

const [FIRST, LATER] = [{ canGoBack: false }, { canGoBack: true }];

function UnsavedReport({ onUnsaved }) {
  const hasUnsaved = Object.keys(usePreventRemoveContext().preventedRoutes).length > 0;
  useEffect(() => onUnsaved(hasUnsaved), [hasUnsaved, onUnsaved]);
  return null;
}

/** A stack with no native container, so that it fits in any box. Covered screens keep their state. */
function PaneNavigator({ onUnsaved, ...options }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, options);
  return (
    <NavigationContent>
      <UnsavedReport onUnsaved={onUnsaved} />
      {state.routes.map(({ key }, at) => (
        <View key={key} style={at === state.index ? styles.top : styles.covered}>
          <PaneContext value={at === 0 ? FIRST : LATER}>{descriptors[key].render()}</PaneContext>
        </View>
      ))}
    </NavigationContent>
  );
}

export const createPaneNavigator = createNavigatorFactory(PaneNavigator);

const styles = StyleSheet.create({ top: { flex: 1 }, covered: { display: 'none' } });
