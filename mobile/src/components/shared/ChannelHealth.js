import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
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
  consent: ['consent', 'consent'],
  removed: ['removed', 'removed'],
};

function Notice({ account: { kind, name, problem, removed } }) {
  const { t } = useTranslation();
  const [title, detail] = WORDING[removed ? 'removed' : problem] ?? WORDING.credentials;
  const { fill, text: color } = removed ? tones.grey : tones.rose;
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: fill }]}>
      <ChannelMark channel={kind} size={24} />
      <View style={styles.texts}>
        <AppText variant="small" font="bold" style={{ color }}>
          {t(`channelHealth.titles.${title}`, { channel: channelLimits[kind].label })}
        </AppText>
        <AppText variant="caption" style={{ color }}>
          {t(`channelHealth.details.${detail}`, { name })}
        </AppText>
      </View>
    </View>
  );
}

/** A banner for every account with a problem, or with `accountId` for that one, removed or ailing. */
export default function ChannelHealth({ accountId }) {
  const { data: accounts = [] } = useSelector(selectChannelsQuery);
  const isFocused = useIsFocused();
  const shown = accounts.filter(({ id, problem, removed }) =>
    accountId ? id === accountId && (problem || removed) : problem,
  );
  if (shown.length === 0 || !isFocused) return null;

  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.notices}>
      {shown.map((account) => (
        <Notice key={account.id} account={account} />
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
