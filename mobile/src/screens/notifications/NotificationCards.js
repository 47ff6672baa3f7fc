import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { notificationKinds } from '../../../../rules/notifications.js';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import { SwitchRow } from '../../components/Row';
import { useAnnounced } from '../../hooks/useAnnounced';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useSaveNotificationsMutation } from '../../redux/endpoints/notifications';
import { selectMe } from '../../redux/session';
import { space } from '../../theme/tokens';
import LockedPhoneCard from './LockedPhoneCard';
import PermissionBanner from './PermissionBanner';
import SoundRow from './SoundRow';

const ICONS = {
  pushEnabled: Bell,
  mine: MessageCircle,
  unassigned: Inbox,
  assigned: UserCheck,
  mention: AtSign,
  reminder: AlarmClock,
  hideText: EyeOff,
};

/** The switches' values, with those on their way, and the error of each whose save failed. */
function useSwitches(me) {
  const [save] = useSaveNotificationsMutation();
  const [saving, setSaving] = useState({});
  const [errors, setErrors] = useState({});

  async function change(name, value) {
    setSaving((others) => ({ ...others, [name]: value }));
    const { error } = await save({ [name]: value });
    setSaving(({ [name]: _saved, ...others }) => others);
    setErrors((others) => ({ ...others, [name]: error }));
  }

  const values = { ...me?.notifications, pushEnabled: me?.pushEnabled, ...saving };
  return { values, errors, change };
}

/** Under its switch, and also when offline, or the switch would seem to flip back by itself. */
function NotSaved({ error }) {
  const { t } = useTexts();
  const text = t('push.notSaved', { reason: errorMessage(t, error) });
  useAnnounced(text);
  return <Banner tone="rose" icon={CircleAlert} text={text} style={styles.notSaved} />;
}

/** The notification part of Settings. */
export default function NotificationCards() {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const isOffline = useSelector(selectIsOffline);
  const { values, errors, change } = useSwitches(me);
  if (!me) return null;

  const switchOf = (name, detail) => (
    <Fragment key={name}>
      <SwitchRow
        icon={ICONS[name]}
        label={t(`push.switches.${name}`)}
        detail={detail}
        value={values[name]}
        disabled={isOffline}
        onChange={(value) => change(name, value)}
      />
      {errors[name] ? <NotSaved error={errors[name]} /> : null}
    </Fragment>
  );

  return (
    <>
      {values.pushEnabled ? <PermissionBanner /> : null}
      <LockedPhoneCard />
      <Card title={t('push.title')}>
        {switchOf('pushEnabled', t(isOffline ? 'push.needsConnection' : 'push.everywhere'))}
        {values.pushEnabled
          ? [...notificationKinds, 'hideText'].map((name) => switchOf(name))
          : null}
        {values.pushEnabled ? <SoundRow /> : null}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  notSaved: { marginHorizontal: space.md, marginBottom: space.sm },
});
