import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListCard from '../../components/ListCard';
import Row from '../../components/Row';
import { useAgent } from '../../hooks/useAgent';
import { useMoney } from '../../hooks/useMoney';
import { selectMe } from '../../redux/session';
import { space } from '../../theme/tokens';

export default function BoardRow({ standing: { agentId, displayName, points, rank } }) {
  const { t } = useTranslation();
  const isMine = useSelector(selectMe)?.id === agentId;
  const photo = useAgent(agentId)?.avatarUrl;
  const shown = useMoney().signed(points);

  return (
    <ListCard highlighted={isMine}>
      <Row
        accessible
        role="group"
        aria-label={t('board.standing', { rank, name: displayName, points: shown })}
        label={displayName}
        detail={isMine ? t('board.you') : null}
        leading={
          <>
            <AppText
              variant="heading"
              color={rank === 1 ? 'accent' : 'muted'}
              centered
              style={styles.rank}
            >
              {rank}
            </AppText>
            <Avatar name={displayName} photo={photo} size={42} ring={rank === 1} />
          </>
        }
      >
        <AppText variant="title" color={points > 0 ? 'accent' : 'soft'}>
          {shown}
        </AppText>
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: space.xl } });
