import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isFixedByWriting } from '../../../../rules/alerts.js';
import { channelLimits } from '../../../../rules/channels.js';
import { mayManageInbox } from '../../../../rules/permissions.js';
import Card from '../../components/Card';
import Row from '../../components/Row';
import InlineError from '../../components/shared/InlineError';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { pushGateway } from '../../push/pushGateway';
import { testNotification } from '../../push/wording';
import { useAlertsQuery, useSendTestAlertMutation } from '../../redux/endpoints/notifications';
import { selectMe } from '../../redux/session';
import { toastShown } from '../../redux/toast';
import AlertRows from './AlertRows';
import LinkAlertsSheet from './LinkAlertsSheet';
import ReachStatus from './ReachStatus';
import StayConnectedRows from './StayConnectedRows';
import TeamReachRow from './TeamReachRow';

// A window that closes, a failed alert and a phone that drops off bring no event.
const POLL_MS = 5000;

/** Tests what would reach the agent: the linked chat, or else this device's own notifications. */
function TestRow({ link }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [sendAlert, { isLoading }] = useSendTestAlertMutation();

  async function test() {
    if (link) {
      const { error } = await sendAlert();
      const channel = channelLimits[link.channel].label;
      return error ? errorMessage(t, error) : t('alerts.testSent', { channel });
    }
    await pushGateway.show(testNotification());
    const isAllowed = (await pushGateway.permission()) === 'granted';
    return t(isAllowed ? 'alerts.testShown' : 'alerts.testBlocked');
  }

  return (
    <Row
      icon={BellRing}
      label={t('alerts.test')}
      disabled={isLoading}
      onPress={async () => dispatch(toastShown(await test()))}
    />
  );
}

/** Whether the agent will be reached with the phone locked, and the ways to be. */
export default function LockedPhoneCard() {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const polling = {
    pollingInterval: useIsOnScreen() ? POLL_MS : 0,
    refetchOnMountOrArgChange: true,
  };
  const { data: alerts, error, refetch } = useAlertsQuery(undefined, polling);
  const [linking, setLinking] = useState(null);
  const needsMessage = isFixedByWriting(alerts?.obstacle);
  const isLinked = alerts?.link?.channel === linking && !needsMessage;

  return (
    <Card title={t('alerts.title')}>
      {alerts ? (
        <ReachStatus alerts={alerts} onLink={setLinking} />
      ) : (
        <InlineError error={error} onRetry={refetch} />
      )}
      {me.pushEnabled ? (
        <>
          <StayConnectedRows />
          {alerts ? <AlertRows alerts={alerts} onLink={setLinking} /> : null}
          <TestRow link={alerts?.link} />
        </>
      ) : null}
      {mayManageInbox(me) ? <TeamReachRow polling={polling} /> : null}
      {linking ? (
        <LinkAlertsSheet
          channel={linking}
          linkedTo={isLinked ? alerts.link.name : null}
          onClose={() => setLinking(null)}
        />
      ) : null}
    </Card>
  );
}
