import { FlashList } from '@shopify/flash-list';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useTabBarRoom } from '../hooks/useTabBarRoom';
import { selectIsOffline } from '../redux/connection';
import { colors, space } from '../theme/tokens';
import EmptyState from './EmptyState';
import InlineError from './InlineError';
import SkeletonRows from './SkeletonRows';

const idOf = (item) => item.id;
// Holding the rows in view would hide a new one that arrives above them.
const FOLLOW_TOP = { disabled: true };

/** In place of a list that has no answer yet. Online, a failure has its own Retry above. */
function NotLoaded({ isFetching }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  if (isFetching) return <SkeletonRows />;
  return isOffline ? <EmptyState icon={WifiOff} title={t('deviceErrors.unreachable')} /> : null;
}

/** A tab's list over an RTK `query`: skeletons, `empty`, endless paging, pull to refresh and retry. */
export default function PagedList({ query, empty, ...list }) {
  const [isPulled, setIsPulled] = useState(false);
  const paddingBottom = useTabBarRoom();

  async function refresh() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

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
        ListEmptyComponent={query.currentData ? empty : <NotLoaded isFetching={query.isFetching} />}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: space.lg, marginBottom: space.sm } });
