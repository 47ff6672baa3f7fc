import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSyncExternalStore } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { update } from '../../device/webApp';
import { useTexts } from '../../i18n/texts';

/** The page never reloads unasked, since the agent may be in the middle of a form or a recording. */
export default function UpdateNotice({ style }) {
  const { t } = useTexts();
  const reload = useSyncExternalStore(update.subscribe, update.get);
  if (!reload) return null;

  return (
    <Banner role="status" icon={RefreshCw} tone="grey" text={t('webApp.newRelease')} style={style}>
      <Button kind="link" label={t('webApp.update')} onPress={reload} />
    </Banner>
  );
}
