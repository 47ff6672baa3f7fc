import BellOff from 'lucide-react-native/icons/bell-off';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { pushGateway } from '../../push/pushGateway';
import { usePermission } from './usePermission';

/** Says why the system shows no notification, with the way to change that. */
export default function PermissionBanner() {
  const { t } = useTexts();
  const [permission, ask] = usePermission();
  if (permission === null || permission === 'granted') return null;

  const { openSettings } = pushGateway;
  if (permission === 'unasked') {
    return (
      <Card>
        <Row icon={BellOff} label={t('push.permission.unasked')}>
          <Button compact label={t('push.allow')} onPress={ask} />
        </Row>
      </Card>
    );
  }

  const reason = permission === 'denied' && !openSettings ? 'deniedInBrowser' : permission;
  return (
    <Banner icon={BellOff} text={t(`push.permission.${reason}`)}>
      {openSettings ? (
        <Button kind="link" label={t('push.openSettings')} onPress={() => openSettings()} />
      ) : null}
    </Banner>
  );
}
