import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { colors, radius, sizes, space } from '../../theme/tokens';
import { asOneMessage } from './albums';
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

/**
 * One message, or an `album` of photos that ends with it. `previous` and `next` are its neighbours,
 * which tell where its run starts and ends.
 */
export default function MessageRow({ message, album, previous, next, customerName }) {
  const { t } = useTranslation();
  const [isPointedAt, setIsPointedAt] = useState(false);
  const [actingOn, setActingOn] = useState(null);
  const shown = album ? asOneMessage(album) : message;
  const isOut = message.direction === 'out';
  const endsRun = !isSameRun(message, next);
  const isMarked = isOut && (endsRun || needsOwnMark(message, next));
  const hasReactions = message.reactions?.length > 0;
  const showActions = hasActions(message)
    ? () => setActingOn(album?.find(({ text }) => text) ?? message)
    : undefined;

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
        style={[styles.line, isOut ? styles.lineOut : !endsRun && styles.indented]}
      >
        {endsRun && !isOut ? (
          <View style={styles.avatar}>
            <Avatar name={customerName} size={AVATAR} />
          </View>
        ) : null}
        <Bubble
          message={shown}
          album={album}
          customerName={customerName}
          startsRun={!isSameRun(previous, shown)}
          onLongPress={showActions}
          onActOn={showActions && setActingOn}
        />
        {showActions ? (
          // Always there for a keyboard or screen reader, but drawn only when pointed at.
          <Tappable
            aria-label={t('message.actions')}
            onFocus={() => setIsPointedAt(true)}
            onBlur={() => setIsPointedAt(false)}
            onPress={showActions}
            style={styles.beside}
          >
            {isPointedAt ? <Icon of={Ellipsis} color="muted" /> : null}
          </Tappable>
        ) : (
          <View style={styles.beside} />
        )}
      </View>
      {hasReactions || endsRun || isMarked || message.editedAt ? (
        <View style={isOut ? styles.underOut : [styles.underIn, styles.indented]}>
          {hasReactions ? <Reactions emojis={message.reactions.join(' ')} /> : null}
          <MessageFooter message={message} isSigned={endsRun} isMarked={isMarked} />
        </View>
      ) : null}
      {actingOn ? <MessageActions message={actingOn} onClose={hideActions} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: 2 },
  last: { paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -space.lg },
  lineOut: { flexDirection: 'row-reverse', marginLeft: space.sm, marginRight: 0 },
  avatar: { width: AVATAR + space.sm },
  indented: { marginLeft: AVATAR + space.sm },
  beside: { alignSelf: 'center', alignItems: 'center', width: sizes.target, marginVertical: -1 },
  underIn: { alignItems: 'flex-start' },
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
