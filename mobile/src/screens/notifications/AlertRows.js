import { useState } from 'react';
import { useSelector } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import ChannelMark from '../../components/ChannelMark';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useUnlinkAlertsMutation } from '../../redux/endpoints/notifications';

/** A row for each of the shop's channels that can carry alerts. One of them may be linked. */
export default function AlertRows({ alerts: { channels, link }, onLink }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const [unlink, unlinking] = useUnlinkAlertsMutation();
  const [isAsking, setIsAsking] = useState(false);
  const named = (channel) => ({ channel: channelLimits[channel].label });
  const unlinked = link ? 'alerts.instead' : 'alerts.detail';

  return (
    <>
      {channels.map((channel) => {
        const isLinked = link?.channel === channel;
        return (
          <Row
            key={channel}
            opens
            leading={<ChannelMark channel={channel} size={20} />}
            label={t(`alerts.${channel}.title`)}
            detail={
              isLinked ? t('alerts.linkedTo', { name: link.name }) : t(unlinked, named(channel))
            }
            disabled={isOffline}
            onPress={() => (isLinked ? setIsAsking(true) : onLink(channel))}
          />
        );
      })}
      {isAsking && link ? (
        <ConfirmDialog
          danger
          title={t('alerts.unlinkQuestion', named(link.channel))}
          text={t('alerts.unlinkText', named(link.channel))}
          confirmLabel={t('alerts.unlink')}
          busy={unlinking.isLoading}
          error={unlinking.error}
          onConfirm={async () => (await unlink()).error || setIsAsking(false)}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
