import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import InlineError from '../../components/shared/InlineError';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

/** One of the Customer page's lists: its rows, as children, and the state of their `query`. */
export default function Section({ title, query, empty, addLabel, onAdd, ...parts }) {
  const { head, footer, children } = parts;
  const { t } = useTexts();
  const waiting = t(query.isError ? 'customer.notLoaded' : 'common.loading');

  return (
    <Card
      title={title}
      action={onAdd ? <Button kind="link" icon={Plus} label={addLabel} onPress={onAdd} /> : null}
    >
      {head || null}
      {children.length > 0 ? (
        children
      ) : (
        <AppText variant="small" color="muted" style={styles.note}>
          {query.currentData ? empty : waiting}
        </AppText>
      )}
      {query.hasNextPage ? (
        <Button
          kind="link"
          label={t('customer.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      ) : null}
      {footer}
      <InlineError error={query.error} onRetry={query.refetch} />
    </Card>
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg } });
