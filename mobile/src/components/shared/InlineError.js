import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSelector } from 'react-redux';
import { useAnnounced } from '../../hooks/useAnnounced';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import Banner from '../Banner';
import Button from '../Button';

/**
 * A failed call, with Retry when `onRetry` is given. Being offline already has its own banner, so
 * it is told here only when the error `isAlone`, on what would otherwise be blank.
 */
export default function InlineError({ error, isAlone, onRetry, style }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const isTold = isOffline && error?.code === 'unreachable' && !isAlone;
  const text = error && !isTold && errorMessage(t, error);
  useAnnounced(text);
  if (!text) return null;

  return (
    <Banner tone="rose" icon={CircleAlert} text={text} style={style}>
      {onRetry ? <Button kind="link" label={t('common.retry')} onPress={() => onRetry()} /> : null}
    </Banner>
  );
}
