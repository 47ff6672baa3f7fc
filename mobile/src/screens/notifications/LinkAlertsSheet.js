import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { channelLimits } from '../../../../rules/channels.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import QrCode from '../../components/QrCode';
import InlineError from '../../components/shared/InlineError';
import Sheet from '../../components/Sheet';
import { useIsWide } from '../../hooks/useIsWide';
import { timeOfDay } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { useAlertCodeMutation } from '../../redux/endpoints/notifications';
import { colors, radius, space } from '../../theme/tokens';

function Code({ channel, offer, onRenew }) {
  const { t } = useTexts();
  // On a computer, the account to link is on the agent's phone.
  const isWide = useIsWide();
  return (
    <>
      {isWide ? (
        <View style={styles.scan}>
          <QrCode text={offer.url} label={t('alerts.scan')} />
          <AppText variant="small" color="muted">
            {t('alerts.scan')}
          </AppText>
        </View>
      ) : null}
      <AppText variant="small" color="muted">
        {t(`alerts.${channel}.orSend`, { to: offer.to.replaceAll(' ', '\u00A0') })}
      </AppText>
      <AppText selectable centered variant="title" style={styles.code}>
        {offer.code}
      </AppText>
      <View style={styles.expiry}>
        <AppText variant="caption" color="muted" style={styles.until}>
          {t('alerts.worksUntil', { time: timeOfDay(offer.expiresAt) })}
        </AppText>
        <Button kind="link" label={t('alerts.newCode')} onPress={onRenew} />
      </View>
    </>
  );
}

/** Shows a one-time code, and says so by itself once the shop has had it. */
export default function LinkAlertsSheet({ channel, linkedTo, onClose }) {
  const { t, i18n } = useTexts();
  const [getCode, { data: offer, error, isLoading }] = useAlertCodeMutation();
  const { language } = i18n;
  const named = { channel: channelLimits[channel].label };
  const renew = () => getCode({ channel, language });
  useEffect(() => void getCode({ channel, language }), [getCode, channel, language]);

  const action = linkedTo ? (
    <Button label={t('alerts.done')} onPress={onClose} />
  ) : (
    <Button
      icon={Send}
      label={t('alerts.open', named)}
      busy={isLoading}
      disabled={!offer}
      onPress={() => Linking.openURL(offer.url)}
    />
  );

  return (
    <Sheet title={t(`alerts.${channel}.title`)} onClose={onClose} footer={action}>
      <View style={styles.body}>
        <AppText color="soft">{t('alerts.explanation', named)}</AppText>
        {linkedTo ? (
          <Banner tone="green" icon={CircleCheck} text={t('alerts.linkedTo', { name: linkedTo })} />
        ) : (
          offer && <Code channel={channel} offer={offer} onRenew={renew} />
        )}
        <InlineError error={error} onRetry={renew} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg },
  code: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.page },
  expiry: { flexDirection: 'row', alignItems: 'center', marginTop: -space.sm },
  scan: { alignItems: 'center', gap: space.xs },
  until: { flex: 1 },
});
