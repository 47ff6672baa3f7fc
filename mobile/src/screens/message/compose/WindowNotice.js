import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { channelLimits } from '../../../../../rules/channels.js';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { useTexts } from '../../../i18n/texts';
import { space } from '../../../theme/tokens';
import { CLOSING_MINUTES, timeLeft, useMinutesLeft } from './replyWindow';

/** How long the platform will take a free reply. It only informs: the platform has the last word. */
export default function WindowNotice({ conversation, onTemplates }) {
  const { t } = useTexts();
  const minutes = useMinutesLeft(conversation);
  const { channel } = conversation;
  const { label } = channelLimits[channel];

  // A WhatsApp chat that the shop started has no window until the customer answers.
  if (channel === 'whatsapp' && !minutes)
    return (
      <Banner
        style={styles.notice}
        text={t(minutes === null ? 'replyWindow.notOpened' : 'replyWindow.templatesOnly')}
      >
        <Button kind="link" label={t('replyWindow.templates')} onPress={onTemplates} />
      </Banner>
    );
  if (minutes === null) return null;
  if (minutes === 0)
    return (
      <Banner
        style={styles.notice}
        icon={Hourglass}
        text={t('replyWindow.closed', { channel: label })}
      />
    );

  const color = minutes <= CLOSING_MINUTES ? 'warning' : 'muted';
  return (
    <View style={styles.line}>
      <Icon of={Hourglass} size={12} color={color} />
      <AppText variant="caption" color={color}>
        {t('replyWindow.of', { channel: label })}
      </AppText>
      <AppText variant="caption" font="semibold" color={color}>
        {timeLeft(t, minutes)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.sm },
  line: {
    marginTop: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
  },
});
