import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme/tokens';
import LongList from './LongList';

/** A list that is read from its top. `onPull` refreshes it; most other props are `FlashList`'s. */
export default function RowList({ keyOf, onPull, idOf: _id, rowHeight: _height, ...list }) {
  const [isPulled, setIsPulled] = useState(false);
  // At the top it holds the first place and not the row in it, so that a new row shows.
  const keyAt = useCallback((item, index) => (index === 0 ? 'first' : keyOf(item, index)), [keyOf]);

  async function refresh() {
    setIsPulled(true);
    await onPull();
    setIsPulled(false);
  }

  return (
    <LongList
      keyExtractor={keyAt}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      onEndReachedThreshold={1}
      {...list}
    />
  );
}
