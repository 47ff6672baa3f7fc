import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { useTexts } from '../../i18n/texts';
import { useAvailabilityQuery } from '../../redux/endpoints/agents';
import { selectMe } from '../../redux/session';
import AgentAvatar from '../AgentAvatar';
import Icon from '../Icon';
import { ChoiceRow } from '../Row';

/** Oneself, each colleague and Unassigned, of those that `offers(assigneeId)` lets through. */
export default function AssigneeChoices({ value, offers, onChange }) {
  const { t } = useTexts();
  const myId = useSelector((state) => selectMe(state)?.id);
  const agents = useActiveAgents()
    .filter(({ id }) => offers(id))
    .sort((a, b) => (b.id === myId) - (a.id === myId));
  // No event tells of an agent coming or going.
  const { data: team } = useAvailabilityQuery(undefined, { pollingInterval: 10_000 });

  function describe({ id, away }) {
    const { presence, waiting } = team?.find(({ agentId }) => agentId === id) ?? {};
    if (!presence) return away ? t('triage.presence.away') : ' ';
    return `${t(`triage.presence.${presence}`)} · ${t('triage.waitingFor', { amount: waiting })}`;
  }

  return (
    <>
      {agents.map((agent) => (
        <ChoiceRow
          key={agent.id}
          leading={<AgentAvatar agent={agent} />}
          label={
            agent.id === myId ? t('assign.me', { name: agent.displayName }) : agent.displayName
          }
          detail={describe(agent)}
          chosen={value === agent.id}
          onPress={() => onChange(agent.id)}
        />
      ))}
      {offers(null) ? (
        <ChoiceRow
          leading={
            <View style={styles.nobody}>
              <Icon of={UserRoundX} size={20} color="muted" />
            </View>
          }
          label={t('inbox.views.unassigned')}
          chosen={value === null}
          onPress={() => onChange(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ nobody: { width: 32, alignItems: 'center' } });
