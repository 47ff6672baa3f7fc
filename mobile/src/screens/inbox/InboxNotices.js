import CirclePause from 'lucide-react-native/icons/circle-pause';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useIsShort } from '../../hooks/useIsShort';
import { useToastOnError } from '../../hooks/useToastOnError';
import { useTexts } from '../../i18n/texts';
import { useSetAwayMutation } from '../../redux/endpoints/agents';
import { selectHeldElsewhere } from '../../redux/heldReplies';
import { selectMe } from '../../redux/session';
import { space } from '../../theme/tokens';
import NotificationOffer from '../notifications/NotificationOffer';
import UpdateNotice from '../webApp/UpdateNotice';
import OutageNotices from './OutageNotices';
import { useHeldText } from './useHeldReplyToast';

/** What an agent must not forget: a reply that waits for their decision, being away, and notifications. */
export default function InboxNotices({ onOpen }) {
  const { t } = useTexts();
  const isAway = useSelector((state) => selectMe(state)?.away);
  const held = useSelector((state) => selectHeldElsewhere(state)[0]);
  const heldText = useHeldText(held);
  const isShort = useIsShort();
  const toastOnError = useToastOnError();
  const [setAway, { isLoading }] = useSetAwayMutation();

  return (
    <>
      {held ? (
        <Banner icon={CirclePause} text={heldText} style={styles.notice}>
          <Button
            kind="link"
            label={t('held.review')}
            onPress={() => onOpen(held.conversationId)}
          />
        </Banner>
      ) : null}
      <OutageNotices style={styles.notice} />
      {isAway ? (
        <Banner icon={Moon} tone="grey" text={t('teamwork.youAreAway')} style={styles.notice}>
          <Button
            kind="link"
            label={t('teamwork.imBack')}
            busy={isLoading}
            onPress={() => toastOnError(setAway(false))}
          />
        </Banner>
      ) : null}
      <UpdateNotice style={styles.notice} />
      {isShort ? null : <NotificationOffer style={styles.notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginTop: space.sm },
});
