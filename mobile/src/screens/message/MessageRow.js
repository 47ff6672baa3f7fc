import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import { colors, radius, space } from '../../theme/tokens';
import MessageFooter from './MessageFooter';

const AVATAR = 34;

function MessageRow({ message, customerName, endsRun }) {
  const { t } = useTranslation();
  const isOut = message.direction === 'out';

  return (
    <View style={[styles.row, isOut && styles.rowOut]}>
      <View style={styles.line}>
        {isOut ? null : (
          <View style={styles.avatar}>
            {endsRun ? <Avatar name={customerName} size={AVATAR} /> : null}
          </View>
        )}
        <View style={[styles.bubble, isOut ? styles.out : styles.in]}>
          <AppText selectable variant="message" color={isOut ? 'onAccent' : 'text'}>
            {message.content ? t('message.unsupported') : message.text}
          </AppText>
        </View>
      </View>
      <View style={[styles.footer, !isOut && styles.underBubble]}>
        <MessageFooter message={message} />
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingBottom: space.sm },
  rowOut: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, maxWidth: '84%' },
  avatar: { width: AVATAR },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
    borderRadius: radius.bubble,
  },
  in: { borderBottomLeftRadius: radius.tail, backgroundColor: colors.incoming },
  out: { borderBottomRightRadius: radius.tail, backgroundColor: colors.accent },
  footer: { maxWidth: '84%', paddingTop: 2 },
  underBubble: { marginLeft: AVATAR + space.sm },
});
