import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { useAnnounced } from '../../hooks/useAnnounced';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { selectListed } from '../../redux/cachedLists';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Header from '../Header';
import Screen from '../Screen';
import SkeletonRows from '../SkeletonRows';

/**
 * A pushed screen about the record that `query` gets by `id`. Until that arrives, and offline, the
 * copy in a cached list of the endpoint `listedIn` is shown.
 */
export default function RecordLoader({ title, query, id, listedIn, children }) {
  const { t } = useTexts();
  const record = useSelector((state) => query.currentData ?? selectListed(state, listedIn, id));
  const isGone = query.error?.status === 404;
  const problem = !record && !isGone && query.error && errorMessage(t, query.error);
  useAnnounced(problem);
  if (record && !isGone) return children(record);

  return (
    <Screen>
      <Header back title={title} />
      {isGone ? <EmptyState icon={SearchX} title={t('editor.gone')} /> : null}
      {problem ? (
        <EmptyState role="alert" icon={WifiOff} title={problem}>
          <Button kind="link" label={t('common.retry')} onPress={() => query.refetch()} />
        </EmptyState>
      ) : null}
      {query.error ? null : <SkeletonRows count={3} />}
    </Screen>
  );
}
