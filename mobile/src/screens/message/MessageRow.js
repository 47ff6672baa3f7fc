import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AfterPaint from '../../components/AfterPaint';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { useTexts } from '../../i18n/texts';
import { colors, radius, sizes, space } from '../../theme/tokens';
import { asOneMessage } from './albums';
import Bubble from './Bubble';
import MessageActions, { hasActions } from './MessageActions';
import MessageFooter from './MessageFooter';
import { isSameRun, needsOwnMark } from './runs';

const AVATAR = 34;
const INDENT = space.lg + AVATAR + space.sm;
const GAP = 2;

function Reactions({ emojis }) {
  const { t } = useTexts();
  return (
    <View style={styles.reactions}>
      <AppText variant="small" aria-label={t('message.reactions', { emojis })}>
        {emojis}
      </AppText>
    </View>
  );
}

/** Always there for a keyboard or screen reader, but drawn only when pointed at. */
const ActionsButton = memo(function ActionsButton({ isOut, isPointedAt, onPointAt, onPress }) {
  const { t } = useTexts();
  return (
    <Tappable
      aria-label={t('message.actions')}
      onFocus={() => onPointAt(true)}
      onBlur={() => onPointAt(false)}
      onPress={onPress}
      style={[styles.beside, isOut ? styles.besideOut : styles.besideIn]}
    >
      {isPointedAt ? <Icon of={Ellipsis} color="muted" /> : null}
    </Tappable>
  );
});

/**
 * One message, or an `album` of photos that ends with it. `previous` and `next` are its neighbours,
 * which tell where its run starts and ends.
 */
export default function MessageRow({ message, album, previous, next, customerName }) {
  const [isPointedAt, setIsPointedAt] = useState(false);
  const [actingOn, setActingOn] = useState(null);
  const shown = album ? asOneMessage(album) : message;
  const isOut = message.direction === 'out';
  const endsRun = !isSameRun(message, next);
  const isMarked = isOut && (endsRun || needsOwnMark(message, next));
  const hasReactions = message.reactions?.length > 0;
  const hasFooter = hasReactions || endsRun || isMarked || Boolean(message.editedAt);
  const subject = album?.find(({ text }) => text) ?? message;
  const actOnSubject = useCallback(() => setActingOn(subject), [subject]);
  const showActions = hasActions(message) ? actOnSubject : undefined;

  function hideActions() {
    setActingOn(null);
    setIsPointedAt(false);
  }

  return (
    <>
      <View
        onPointerEnter={() => setIsPointedAt(true)}
        onPointerLeave={() => setIsPointedAt(false)}
        // A browser would turn the lifted finger into a click, which closes the sheet just opened.
        onTouchEnd={(event) => actingOn && event.cancelable && event.preventDefault()}
        style={[
          styles.line,
          isOut ? styles.lineOut : !endsRun && styles.indented,
          !hasFooter && styles.gap,
        ]}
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
          <AfterPaint>
            <ActionsButton
              {...{ isOut, isPointedAt }}
              onPointAt={setIsPointedAt}
              onPress={showActions}
            />
          </AfterPaint>
        ) : null}
      </View>
      {hasFooter ? (
        <View
          style={[isOut ? styles.underOut : styles.underIn, endsRun ? styles.last : styles.gap]}
        >
          {hasReactions ? <Reactions emojis={message.reactions.join(' ')} /> : null}
          <MessageFooter message={message} isSigned={endsRun} isMarked={isMarked} />
        </View>
      ) : null}
      {actingOn ? <MessageActions message={actingOn} onClose={hideActions} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  // It keeps room for the actions button, which so moves nothing when it comes.
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: sizes.target - GAP,
    paddingLeft: space.lg,
    paddingRight: sizes.target,
  },
  lineOut: {
    flexDirection: 'row-reverse',
    paddingLeft: space.lg + space.sm + sizes.target,
    paddingRight: space.lg,
  },
  indented: { paddingLeft: INDENT },
  gap: { marginBottom: GAP },
  last: { marginBottom: space.sm },
  avatar: { width: AVATAR + space.sm },
  beside: {
    alignSelf: 'center',
    alignItems: 'center',
    width: sizes.target,
    marginVertical: -GAP / 2,
  },
  besideIn: { marginRight: -sizes.target },
  besideOut: { marginLeft: -sizes.target },
  underIn: { alignItems: 'flex-start', paddingLeft: INDENT, paddingRight: space.lg },
  underOut: {
    alignItems: 'flex-end',
    paddingLeft: space.lg + sizes.target,
    paddingRight: space.lg,
  },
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
