import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import IconButton from '../../components/IconButton';
import { selectConversation } from '../../redux/conversations';
import { colors, radius, sizes, space } from '../../theme/tokens';
import Bubble from './Bubble';
import MessageActions, { hasActions } from './MessageActions';
import MessageFooter from './MessageFooter';
import { isSameRun, needsOwnMark } from './runs';

const AVATAR = 34;

function Reactions({ emojis }) {
  const { t } = useTranslation();
  return (
    <View style={styles.reactions}>
      <AppText variant="small" aria-label={t('message.reactions', { emojis })}>
        {emojis}
      </AppText>
    </View>
  );
}

/** One message. `previous` and `next` are its neighbours, which tell where its run starts and ends. */
function MessageRow({ message, previous, next, onJump }) {
  const { t } = useTranslation();
  const customerName = useSelector(
    (state) => selectConversation(state, message.conversationId)?.customer.name ?? '',
  );
  const [isPointedAt, setIsPointedAt] = useState(false);
  const [actingOn, setActingOn] = useState(null);
  const isOut = message.direction === 'out';
  const endsRun = !isSameRun(message, next);
  const showActions = hasActions(message) ? () => setActingOn(message) : undefined;

  function hideActions() {
    setActingOn(null);
    setIsPointedAt(false);
  }

  return (
    <View
      onPointerEnter={() => setIsPointedAt(true)}
      onPointerLeave={() => setIsPointedAt(false)}
      style={[styles.row, endsRun && styles.last]}
    >
      <View
        // A browser would turn the lifted finger into a click, which closes the sheet just opened.
        onTouchEnd={(event) => actingOn && event.cancelable && event.preventDefault()}
        style={[styles.line, isOut && styles.lineOut]}
      >
        {isOut ? null : (
          <View style={styles.avatar}>
            {endsRun ? <Avatar name={customerName} size={AVATAR} /> : null}
          </View>
        )}
        <Bubble
          message={message}
          customerName={customerName}
          startsRun={!isSameRun(previous, message)}
          onLongPress={showActions}
          onJump={onJump}
        />
        <View style={styles.beside}>
          {showActions ? (
            // Always there for a keyboard or screen reader, but drawn only when pointed at.
            <IconButton
              icon={Ellipsis}
              label={t('message.actions')}
              color={isPointedAt ? 'muted' : 'transparent'}
              onFocus={() => setIsPointedAt(true)}
              onBlur={() => setIsPointedAt(false)}
              onPress={showActions}
            />
          ) : null}
        </View>
      </View>
      <View style={isOut ? styles.underOut : styles.underIn}>
        {message.reactions?.length > 0 ? <Reactions emojis={message.reactions.join(' ')} /> : null}
        <MessageFooter
          message={message}
          isSigned={endsRun}
          isMarked={isOut && (endsRun || needsOwnMark(message, next))}
        />
      </View>
      {actingOn ? <MessageActions message={actingOn} onClose={hideActions} /> : null}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: 2 },
  last: { paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -space.lg },
  lineOut: { flexDirection: 'row-reverse', marginLeft: space.sm, marginRight: 0 },
  avatar: { width: AVATAR + space.sm },
  beside: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: sizes.target,
    marginVertical: -1,
  },
  underIn: { alignItems: 'flex-start', marginLeft: AVATAR + space.sm },
  underOut: { alignItems: 'flex-end', marginLeft: sizes.target },
  reactions: {
    marginTop: -space.sm,
    marginHorizontal: space.sm,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.full,
    backgroundColor: colors.incoming,
  },
});
