import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { notificationKinds } from '../../../../rules/notifications.js';
import Card from '../../components/Card';
import InlineError from '../../components/shared/InlineError';
import { SwitchRow } from '../../components/Row';
import { selectIsOffline } from '../../redux/connection';
import { useSaveNotificationsMutation } from '../../redux/endpoints/notifications';
import { selectMe } from '../../redux/session';
import PermissionBanner from './PermissionBanner';
import SoundRow from './SoundRow';
import StayConnectedRows from './StayConnectedRows';
import TelegramAlertsRow from './TelegramAlertsRow';

const ICONS = {
  pushEnabled: Bell,
  mine: MessageCircle,
  unassigned: Inbox,
  assigned: UserCheck,
  mention: AtSign,
  reminder: AlarmClock,
  hideText: EyeOff,
};

/** The notification part of Settings. */
export default function NotificationCards() {
  const { t } = useTranslation();
  const me = useSelector(selectMe);
  const isOffline = useSelector(selectIsOffline);
  const [change, { isLoading, originalArgs, error }] = useSaveNotificationsMutation();
  if (!me) return null;

  const values = {
    ...me.notifications,
    pushEnabled: me.pushEnabled,
    ...(isLoading && originalArgs),
  };
  const switchOf = (name, detail) => (
    <SwitchRow
      key={name}
      icon={ICONS[name]}
      label={t(`push.switches.${name}`)}
      detail={detail}
      value={values[name]}
      disabled={isOffline}
      onChange={(value) => change({ [name]: value })}
    />
  );

  return (
    <>
      {values.pushEnabled ? <PermissionBanner /> : null}
      <Card title={t('push.title')}>
        {switchOf('pushEnabled', t(isOffline ? 'push.needsConnection' : 'push.everywhere'))}
        {values.pushEnabled
          ? [...notificationKinds, 'hideText'].map((name) => switchOf(name))
          : null}
        {values.pushEnabled ? <SoundRow /> : null}
      </Card>
      <InlineError error={error} onRetry={() => change(originalArgs)} />
      {values.pushEnabled ? (
        <Card title={t('push.whenClosed')}>
          <StayConnectedRows />
          <TelegramAlertsRow />
        </Card>
      ) : null}
    </>
  );
}
