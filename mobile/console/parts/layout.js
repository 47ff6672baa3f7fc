import { StyleSheet } from 'react-native';
import { space } from '../../src/theme/tokens';

/** The spacing that the console's cards and sheets share. */
export const layout = StyleSheet.create({
  padded: { gap: space.lg, padding: space.lg },
  stacked: { gap: space.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  growing: { flexGrow: 1, flexBasis: 150 },
  filling: { flex: 1, minWidth: 0 },
});
