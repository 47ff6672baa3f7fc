import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { markedLine, searchedText } from '../../../../rules/messageSearch.js';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Tappable from '../../components/Tappable';
import { useAgent } from '../../hooks/useAgent';
import { dayName } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { selectLatestOf } from '../../redux/messages';
import { messageWanted } from '../../redux/wantedMessage';
import { colors, space } from '../../theme/tokens';
import MorePages from './MorePages';

function FoundMessage({ message, terms, onPress }) {
  const { t } = useTexts();
  const { customer, channel, kind, direction, createdAt } = message;
  const { text, attachments, deletedAt } = useSelector((state) => selectLatestOf(state, message));
  const agent = useAgent(message.sentBy);
  if (deletedAt) return null;

  const pieces = markedLine(searchedText(text, attachments), terms);
  const author = direction === 'out' && (agent?.displayName ?? t('search.team'));
  const lead = [author, kind === 'note' && t('search.note')].filter(Boolean).join(' · ');

  return (
    <Tappable role="link" onPress={onPress} style={styles.row}>
      <Avatar name={customer.name} channel={channel} size={40} />
      <View style={styles.fill}>
        <View style={styles.head}>
          <AppText variant="name" numberOfLines={1} style={styles.fill}>
            {customer.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {dayName(createdAt)}
          </AppText>
        </View>
        <AppText variant="small" color="muted" numberOfLines={2}>
          {lead ? `${lead}: ` : ''}
          {pieces.map((piece, at) =>
            piece.isMatch ? (
              <AppText key={at} variant="small" font="bold" color="accent" style={styles.match}>
                {piece.text}
              </AppText>
            ) : (
              piece.text
            ),
          )}
        </AppText>
      </View>
    </Tappable>
  );
}

/** What `useFoundMessages` has `found`. Pressing one asks its chat to show it, and calls `onOpen`. */
export default function FoundMessages({ found, title, onOpen }) {
  const { t } = useTexts();
  const dispatch = useDispatch();

  function open(message) {
    dispatch(messageWanted(message));
    onOpen(message.conversationId);
  }

  if (found.isOffline) {
    return (
      <AppText variant="small" color="muted" centered style={styles.title}>
        {t('search.offline')}
      </AppText>
    );
  }
  return (
    <View>
      {title && found.messages.length > 0 ? (
        <AppText role="heading" variant="label" color="soft" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {found.messages.map((message) => (
        <FoundMessage
          key={message.id}
          message={message}
          terms={found.terms}
          onPress={() => open(message)}
        />
      ))}
      <MorePages query={found.query} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  match: { backgroundColor: colors.wash },
});
