import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAnnounced } from '../hooks/useAnnounced';
import { errorMessage } from '../i18n';
import { selectIsOffline } from '../redux/connection';
import Banner from './Banner';
import Button from './Button';

/** A failed call, with Retry when `onRetry` is given. Being offline already has its own banner. */
export default function InlineError({ error, onRetry, style }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const text = error && !(isOffline && error.code === 'unreachable') && errorMessage(t, error);
  useAnnounced(text);
  if (!text) return null;

  return (
    <Banner tone="rose" icon={CircleAlert} text={text} style={style}>
      {onRetry ? <Button kind="link" label={t('common.retry')} onPress={() => onRetry()} /> : null}
    </Banner>
  );
}
