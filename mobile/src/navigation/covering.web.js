import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

function HiddenWhenCovered({ children }) {
  return <View style={[styles.fill, !useIsFocused() && styles.covered]}>{children}</View>;
}

/**
 * The stack would take a covered screen out of the page's layout, where its list loses its place,
 * and the tabs would go on painting those behind. Such a screen stays laid out, unseen.
 */
export const covering = {
  options: { presentation: 'transparentModal' },
  layout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The second spares the browser from restyling all that is inside, on covering and on return.
  covered: { visibility: 'hidden', contentVisibility: 'hidden' },
});
