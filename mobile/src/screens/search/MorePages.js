import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import InlineError from '../../components/shared/InlineError';
import SkeletonRows from '../../components/SkeletonRows';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

/** Under the rows of an infinite `query`: that it is loading or has failed, or the way to more. */
export default function MorePages({ query }) {
  const { t } = useTexts();
  if (query.isFetching) return <SkeletonRows count={1} />;
  if (query.error)
    return <InlineError error={query.error} onRetry={query.refetch} style={styles.error} />;
  if (!query.hasNextPage) return null;
  return <Button kind="link" label={t('search.more')} onPress={() => query.fetchNextPage()} />;
}

const styles = StyleSheet.create({
  error: { marginHorizontal: space.lg, marginVertical: space.sm },
});
