import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { useTexts } from '../../i18n/texts';
import { pushDeviceChanged, selectPushDevice } from '../../redux/pushDevice';
import { selectMe } from '../../redux/session';
import { usePermission } from './usePermission';

/** Offers notifications until that is put away, and says what a refusal means. */
export default function NotificationOffer({ style }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [permission, ask] = usePermission();
  const wantsPush = useSelector((state) => selectMe(state)?.pushEnabled);
  const { wasAsked, wasOfferDeclined, wasRefusalExplained } = useSelector(selectPushDevice);
  const putAway = (label, change) => (
    <IconButton
      icon={X}
      size={18}
      color="muted"
      label={label}
      onPress={() => dispatch(pushDeviceChanged(change))}
    />
  );

  if (wantsPush && permission === 'denied' && wasAsked && !wasRefusalExplained) {
    return (
      <Banner icon={BellOff} text={t('push.permission.deniedInBrowser')} style={style}>
        {putAway(t('common.close'), { wasRefusalExplained: true })}
      </Banner>
    );
  }
  if (!wantsPush || permission !== 'unasked' || wasOfferDeclined) return null;

  return (
    <Banner role="note" icon={Bell} tone="grey" text={t('push.permission.unasked')} style={style}>
      <Button kind="link" label={t('push.allow')} onPress={ask} />
      {putAway(t('push.notNow'), { wasOfferDeclined: true })}
    </Banner>
  );
}
