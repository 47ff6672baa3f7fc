import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import InlineError from '../../components/shared/InlineError';
import { useAgent } from '../../hooks/useAgent';
import { useTexts } from '../../i18n/texts';
import { usePresentLoadQuery } from '../../redux/endpoints/reports';
import { filtersChanged, FIRST_FILTERS } from '../../redux/inboxFilters';
import { space } from '../../theme/tokens';
import { useWait } from '../inbox/Wait';
import { Tile, Tiles } from './Tile';

const wordLongestWait = (t, unit, amount) => t(`reports.units.${unit}`, { amount });

function AgentLoad({ load: { agentId, chats, waiting }, onPress }) {
  const { t } = useTexts();
  const agent = useAgent(agentId);
  return (
    <Tile
      width={100}
      label={agentId ? agent?.displayName : t('inbox.views.unassigned')}
      value={t('reports.now.chats', { count: chats })}
      note={t('reports.now.ofThemWaiting', { waiting })}
      noteColor={waiting > 0 ? 'warning' : 'muted'}
      onPress={onPress}
    />
  );
}

/** Who waits at this moment. Each figure opens the Inbox on just those chats. */
function PresentLoad() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { data: now, error, refetch } = usePresentLoadQuery();
  const longest = useWait(now?.longestWaitingSince, wordLongestWait);
  if (!now) return <InlineError error={error} onRetry={refetch} />;

  const opening = (filters) => () => {
    dispatch(filtersChanged(FIRST_FILTERS));
    dispatch(filtersChanged(filters));
    navigation.popTo('Tabs', { screen: 'Inbox' });
  };
  const figures = [
    ['waiting', now.waiting, 'waiting', 'warning'],
    ['longest', longest, 'waiting', 'warning'],
    ['notSent', now.notSent, 'notSent', 'danger'],
  ];

  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('reports.now.title')}
      </AppText>
      <Tiles>
        {figures.map(([name, value, needs, color]) => (
          <Tile
            key={name}
            width={100}
            label={t(`reports.now.${name}`)}
            value={value ?? '–'}
            color={value ? color : 'text'}
            onPress={opening({ needs })}
          />
        ))}
      </Tiles>
      <Tiles>
        {now.agents.map((load) => (
          <AgentLoad
            key={load.agentId}
            load={load}
            onPress={opening(load.agentId ? { assigneeId: load.agentId } : { view: 'unassigned' })}
          />
        ))}
      </Tiles>
    </View>
  );
}

export default memo(PresentLoad);

const styles = StyleSheet.create({ section: { gap: space.sm } });
