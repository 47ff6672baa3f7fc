import { useCallback, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useThrottledValue } from '../hooks/useThrottledValue';
import { useTabBarRoom } from '../hooks/useTabBarRoom';
import { colors, space } from '../theme/tokens';
import InlineError from './shared/InlineError';
import LongList from './LongList';
import SkeletonRows from './SkeletonRows';

// In a browser the list loses its place if it has to correct it again within 100 ms.
const SCROLLED_PACE_MS = 150;

const idOf = (item) => item.id;

/**
 * A tab's list over an RTK `query`: skeletons, `empty`, endless paging, pull to refresh and retry.
 * Scrolled down, it holds the highest row in view still, and knows that row by `keyOf`.
 */
export default function PagedList({ query, empty, keyOf = idOf, onPull, ...list }) {
  const [isPulled, setIsPulled] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const data = useThrottledValue(list.data, isScrolled ? SCROLLED_PACE_MS : 0);
  const paddingBottom = useTabBarRoom();
  // At the top it holds the first place and not the row in it, so that a new row shows.
  const keyAt = useCallback((item, index) => (index === 0 ? 'first' : keyOf(item)), [keyOf]);

  async function refresh() {
    setIsPulled(true);
    onPull?.();
    await query.refetch();
    setIsPulled(false);
  }

  const loading = query.isFetching ? <SkeletonRows /> : null;
  return (
    <>
      <InlineError
        error={query.error}
        isAlone={!query.currentData && !list.data?.length}
        onRetry={query.refetch}
        style={styles.error}
      />
      <LongList
        keyExtractor={keyAt}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        onEndReachedThreshold={1}
        ListEmptyComponent={query.currentData ? empty : loading}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        {...list}
        data={data}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: space.lg, marginVertical: space.sm },
});
