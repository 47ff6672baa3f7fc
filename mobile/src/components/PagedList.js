import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useTabBarRoom } from '../hooks/useTabBarRoom';
import { colors, space } from '../theme/tokens';
import InlineError from './InlineError';
import SkeletonRows from './SkeletonRows';

const idOf = (item) => item.id;
// Holding the rows in view would hide a new one that arrives above them.
const FOLLOW_TOP = { disabled: true };

/** A tab's list over an RTK `query`: skeletons, `empty`, endless paging, pull to refresh and retry. */
export default function PagedList({ query, empty, ...list }) {
  const [isPulled, setIsPulled] = useState(false);
  const paddingBottom = useTabBarRoom();

  async function refresh() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  const isFirstLoad = query.isFetching && !query.currentData;
  return (
    <>
      <InlineError error={query.error} onRetry={query.refetch} style={styles.error} />
      <FlashList
        keyExtractor={idOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_TOP}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={
          <RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={colors.accent} />
        }
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        onEndReachedThreshold={1}
        ListEmptyComponent={isFirstLoad ? <SkeletonRows /> : query.currentData ? empty : null}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: space.lg, marginBottom: space.sm } });
