import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { pushDeviceChanged, selectPushDevice } from '../../redux/pushDevice';
import { selectMe } from '../../redux/session';
import { usePermission } from './usePermission';

/** Offers notifications until this browser has answered, or the offer is put away. */
export default function NotificationOffer({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [permission, ask] = usePermission();
  const isOpen = useSelector(
    (state) => selectMe(state)?.pushEnabled && !selectPushDevice(state).wasOfferDeclined,
  );
  if (!isOpen || permission !== 'unasked') return null;

  return (
    <Banner role="note" icon={Bell} tone="grey" text={t('push.permission.unasked')} style={style}>
      <Button kind="link" label={t('push.allow')} onPress={ask} />
      <IconButton
        icon={X}
        size={18}
        color="muted"
        label={t('push.notNow')}
        onPress={() => dispatch(pushDeviceChanged({ wasOfferDeclined: true }))}
      />
    </Banner>
  );
}
