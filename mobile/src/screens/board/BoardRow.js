import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Figure from '../../components/Figure';
import ListCard from '../../components/ListCard';
import { useAgent } from '../../hooks/useAgent';
import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';
import { selectMe } from '../../redux/session';
import { space } from '../../theme/tokens';

export default function BoardRow({ standing: { agentId, displayName, points, rank } }) {
  const { t } = useTexts();
  const isMine = useSelector(selectMe)?.id === agentId;
  const photo = useAgent(agentId)?.avatarUrl;
  const shown = useMoney().signed(points);

  return (
    <ListCard highlighted={isMine}>
      <View
        accessible
        role="group"
        aria-label={t('board.standing', { rank, name: displayName, points: shown })}
        style={styles.row}
      >
        <AppText
          variant="heading"
          color={rank === 1 ? 'accent' : 'muted'}
          centered
          style={styles.rank}
        >
          {rank}
        </AppText>
        <Avatar name={displayName} photo={photo} size={42} ring={rank === 1} />
        <View style={styles.standing}>
          <View style={styles.who}>
            <AppText>{displayName}</AppText>
            {isMine ? (
              <AppText variant="caption" color="muted">
                {t('board.you')}
              </AppText>
            ) : null}
          </View>
          <Figure variant="title" color={points > 0 ? 'accent' : 'soft'} style={styles.points}>
            {shown}
          </Figure>
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  rank: { minWidth: space.xl },
  // Points in dong run to ten digits; they drop to a line of their own rather than crush the name.
  standing: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  who: { flexShrink: 1 },
  points: { marginLeft: 'auto' },
});
