import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { pushGateway } from '../../push/pushGateway';
import { useFromSystem } from './useFromSystem';

/** Says why the system shows no notification, with the way to change that. */
export default function PermissionBanner() {
  const { t } = useTranslation();
  const [permission, readAgain] = useFromSystem(pushGateway.permission);
  if (permission === null || permission === 'granted') return null;

  const { askPermission, openSettings } = pushGateway;
  const state = permission === 'denied' && !openSettings ? 'deniedInBrowser' : permission;
  const action = {
    unasked: { label: t('push.allow'), onPress: () => askPermission().then(readAgain) },
    denied: { label: t('push.openSettings'), onPress: () => openSettings() },
  }[state];

  return (
    <Banner
      icon={BellOff}
      tone={state === 'unasked' ? 'cyan' : 'orange'}
      text={t(`push.permission.${state}`)}
    >
      {action ? <Button kind="link" {...action} /> : null}
    </Banner>
  );
}
