import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import { useTexts } from '../../i18n/texts';
import { selectChannelsQuery } from '../../redux/endpoints/channels';
import { radius, space, tones } from '../../theme/tokens';
import AppText from '../AppText';
import ChannelMark from '../ChannelMark';

// The title and the detail that each problem is told with.
const WORDING = {
  credentials: ['reconnect', 'credentials'],
  subscription: ['reconnect', 'subscription'],
  conflict: ['reconnect', 'subscription'],
  restricted: ['restricted', 'credentials'],
  unreachable: ['unreachable', 'unreachable'],
  moved: ['moved', 'moved'],
  consent: ['consent', 'consent'],
  removed: ['removed', 'removed'],
};

function healthOf({ problem, removed }) {
  const [title, detail] = WORDING[removed ? 'removed' : problem] ?? WORDING.credentials;
  return { title, detail, tone: removed ? 'grey' : 'rose' };
}

const WARNING = { title: 'warning', detail: 'warning', tone: 'orange' };
const IMPORTING = { title: 'importing', detail: 'importing', tone: 'cyan', isProgress: true };

/** What is said of an account in the Inbox, or in one of its own chats. */
const noticesOf = (account, isInChat) =>
  [
    (account.problem || (isInChat && account.removed)) && healthOf(account),
    !isInChat && account.warning && WARNING,
    !isInChat && account.importing?.chats > 0 && IMPORTING,
  ].flatMap((notice) => (notice ? { ...notice, account } : []));

function Notice({ account: { kind, name, warning, importing }, title, detail, tone, isProgress }) {
  const { t } = useTexts();
  const { fill, text: color } = tones[tone];
  const facts = isProgress ? { name, count: importing.chats } : { name, warning };
  return (
    <View role={isProgress ? 'status' : 'alert'} style={[styles.notice, { backgroundColor: fill }]}>
      <ChannelMark channel={kind} size={24} />
      <View style={styles.texts}>
        <AppText variant="small" font="bold" style={{ color }}>
          {t(`channelHealth.titles.${title}`, { channel: channelLimits[kind].label })}
        </AppText>
        <AppText variant="caption" style={{ color }}>
          {t(`channelHealth.details.${detail}`, facts)}
        </AppText>
      </View>
      {isProgress ? <ActivityIndicator size={18} color={color} aria-hidden /> : null}
    </View>
  );
}

/** Banners for every account's problem, warning and import, or with `accountId` for that one's health. */
export default function ChannelHealth({ accountId }) {
  const { data: accounts = [] } = useSelector(selectChannelsQuery);
  const isFocused = useIsFocused();
  const shown = accounts
    .filter(({ id }) => !accountId || id === accountId)
    .flatMap((account) => noticesOf(account, Boolean(accountId)));
  if (shown.length === 0 || !isFocused) return null;

  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.notices}>
      {shown.map((notice) => (
        <Notice key={notice.account.id + notice.title} {...notice} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Many at once must leave room for the conversations.
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '30%', marginVertical: space.sm },
  notices: { gap: space.xs, paddingHorizontal: space.lg },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  texts: { flex: 1 },
});
