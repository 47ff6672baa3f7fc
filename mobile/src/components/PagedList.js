import { StyleSheet } from 'react-native';
import { useTabBarRoom } from '../hooks/useTabBarRoom';
import { space } from '../theme/tokens';
import RowList from './list/RowList';
import InlineError from './shared/InlineError';
import SkeletonRows from './SkeletonRows';

const ownId = (item) => item.id;

/**
 * A tab's list over an RTK `query`: skeletons, `empty`, endless paging, pull to refresh and retry.
 * Scrolled down, it holds the highest row in view still, and knows that row by `keyOf(item, index)`.
 */
export default function PagedList({ query, empty, idOf = ownId, keyOf = idOf, onPull, ...list }) {
  const paddingBottom = useTabBarRoom();
  const mayFetchMore = query.hasNextPage && !query.isFetching && !query.error;
  // A saved answer comes as its request starts, and no skeleton need be drawn before it.
  const loading = query.isFetching && query.requestId ? <SkeletonRows /> : null;

  function refresh() {
    onPull?.();
    return query.refetch();
  }

  return (
    <>
      <InlineError
        error={query.error}
        isAlone={!query.currentData && !list.data?.length}
        onRetry={query.refetch}
        style={styles.error}
      />
      <RowList
        {...{ idOf, keyOf }}
        contentContainerStyle={{ paddingBottom }}
        onPull={refresh}
        onEndReached={() => mayFetchMore && query.fetchNextPage()}
        ListEmptyComponent={query.currentData ? empty : loading}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: space.lg, marginVertical: space.sm },
});
