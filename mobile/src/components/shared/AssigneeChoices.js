import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { selectMe } from '../../redux/session';
import AgentAvatar from '../AgentAvatar';
import Icon from '../Icon';
import { ChoiceRow } from '../Row';

/** Oneself, each colleague and Unassigned, of those that `offers(assigneeId)` lets through. */
export default function AssigneeChoices({ value, offers, onChange }) {
  const { t } = useTranslation();
  const myId = useSelector((state) => selectMe(state)?.id);
  const agents = useActiveAgents()
    .filter(({ id }) => offers(id))
    .sort((a, b) => (b.id === myId) - (a.id === myId));

  return (
    <>
      {agents.map((agent) => (
        <ChoiceRow
          key={agent.id}
          leading={<AgentAvatar agent={agent} />}
          label={
            agent.id === myId ? t('assign.me', { name: agent.displayName }) : agent.displayName
          }
          detail={agent.away ? t('teamwork.away') : null}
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
