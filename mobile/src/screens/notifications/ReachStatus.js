import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { isFixedByWriting } from '../../../../rules/alerts.js';
import { channelLimits } from '../../../../rules/channels.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useToastOnError } from '../../hooks/useToastOnError';
import { dateAndTime } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { background } from '../../push/background';
import { useSetAwayMutation } from '../../redux/endpoints/agents';
import { useSaveNotificationsMutation } from '../../redux/endpoints/notifications';
import { pushDeviceChanged } from '../../redux/pushDevice';
import { space } from '../../theme/tokens';
import { usePermission } from './usePermission';

/** The one thing that the agent can do about the obstacle, as `[label, action]`, if there is one. */
function useNextStep({ obstacle, channels, link }, onLink) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const toastOnError = useToastOnError();
  const [permission] = usePermission();
  const [save] = useSaveNotificationsMutation();
  const [setAway] = useSetAwayMutation();

  if (obstacle === 'notificationsOff')
    return [t('alerts.steps.turnOn'), () => toastOnError(save({ pushEnabled: true, mine: true }))];
  if (obstacle === 'away') return [t('teamwork.imBack'), () => toastOnError(setAway(false))];
  // Sending a new code opens the reply window, as any message does.
  if (isFixedByWriting(obstacle)) return [t('alerts.steps.write'), () => onLink(link.channel)];
  if (obstacle !== 'notLinked') return [];
  if (background.canStayConnected && permission === 'granted')
    return [t('alerts.steps.stay'), () => dispatch(pushDeviceChanged({ staysConnected: true }))];
  const [channel] = channels;
  return channel
    ? [t('alerts.steps.link', { channel: channelLimits[channel].label }), () => onLink(channel)]
    : [];
}

function verdictOf(t, { by, obstacle, channels, link }) {
  const values = { channel: channelLimits[link?.channel]?.label, reason: link?.failure };
  if (by === 'app') return t('alerts.reachedByApp');
  if (by && link.worksUntil)
    return t('alerts.reachedUntil', { ...values, time: dateAndTime(link.worksUntil) });
  if (by) return t('alerts.reached', values);
  const hasNoWay =
    obstacle === 'notLinked' && channels.length === 0 && !background.canStayConnected;
  return `${t('alerts.notReached')} ${t(`alerts.obstacles.${hasNoWay ? 'noChannel' : obstacle}`, values)}`;
}

export default function ReachStatus({ alerts, onLink }) {
  const { t } = useTexts();
  const [label, takeStep] = useNextStep(alerts, onLink);
  return (
    <View style={styles.status}>
      <Banner
        role="status"
        tone={alerts.by ? 'green' : 'orange'}
        icon={alerts.by ? BellRing : BellOff}
        text={verdictOf(t, alerts)}
      />
      {takeStep ? <Button compact label={label} onPress={takeStep} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: space.sm, padding: space.md } });
