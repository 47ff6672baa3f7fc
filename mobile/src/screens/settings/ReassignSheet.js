import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AgentAvatar from '../../components/AgentAvatar';
import AssigneeChoices from '../../components/shared/AssigneeChoices';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import InlineError from '../../components/shared/InlineError';
import Row, { SwitchRow } from '../../components/Row';
import Sheet from '../../components/Sheet';
import SkeletonRows from '../../components/SkeletonRows';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { useTexts } from '../../i18n/texts';
import { useReassignChatsMutation, useSetAgentAwayMutation } from '../../redux/endpoints/agents';
import { useInboxCountsQuery } from '../../redux/endpoints/conversations';
import { toastShown } from '../../redux/toast';
import { space } from '../../theme/tokens';

/** The agents who have chats that are not closed, with how many. */
function Owners({ onChoose }) {
  const { t } = useTexts();
  const active = useInboxCountsQuery({ status: 'active' });
  const snoozed = useInboxCountsQuery({ status: 'snoozed' });
  const agents = useActiveAgents();
  const failed = [active, snoozed].find(({ error }) => error);
  if (failed) return <InlineError isAlone error={failed.error} onRetry={failed.refetch} />;
  if (!active.data || !snoozed.data) return <SkeletonRows count={2} />;

  const countOf = ({ id }) =>
    (active.data.byAssignee[id] ?? 0) + (snoozed.data.byAssignee[id] ?? 0);
  const owners = agents.filter(countOf);
  if (owners.length === 0)
    return <EmptyState icon={UsersRound} title={t('teamwork.nobodyHasChats')} />;
  return owners.map((agent) => (
    <Row
      opens
      key={agent.id}
      leading={<AgentAvatar agent={agent} />}
      label={agent.displayName}
      detail={t('teamwork.chats', { count: countOf(agent) })}
      onPress={() => onChoose(agent)}
    />
  ));
}

/** A lead picks whose chats to move, then who gets them. */
export default function ReassignSheet({ onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [from, setFrom] = useState(null);
  const [assigneeId, setAssigneeId] = useState(undefined);
  const [reassign, { isLoading, error }] = useReassignChatsMutation();
  const [setAway, away] = useSetAgentAwayMutation();
  // Their closed chats are not moved, and would come back to them.
  const [alsoAway, setAlsoAway] = useState(true);

  async function move() {
    if (alsoAway && !from.away && (await setAway({ id: from.id, away: true })).error) return;
    const { data } = await reassign({ fromId: from.id, assigneeId });
    if (!data) return;
    dispatch(toastShown(t('teamwork.moved', { count: data.moved })));
    onClose();
  }

  const footer = from && (
    <>
      {from.away ? null : (
        <View style={styles.fullWidth}>
          <SwitchRow
            label={t('teamwork.setAway', { name: from.displayName })}
            detail={t('teamwork.awayMeaning')}
            value={alsoAway}
            onChange={setAlsoAway}
          />
        </View>
      )}
      <InlineError error={error ?? away.error} />
      <Button
        compact
        label={t('teamwork.move')}
        disabled={assigneeId === undefined}
        busy={isLoading || away.isLoading}
        onPress={move}
      />
    </>
  );
  return (
    <Sheet
      title={
        from ? t('teamwork.reassignTo', { name: from.displayName }) : t('teamwork.reassignFrom')
      }
      onClose={onClose}
      footer={footer}
    >
      {from ? (
        <AssigneeChoices
          value={assigneeId}
          offers={(id) => id !== from.id}
          onChange={setAssigneeId}
        />
      ) : (
        <Owners onChoose={setFrom} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
