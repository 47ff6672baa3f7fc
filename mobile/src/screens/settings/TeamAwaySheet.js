import AgentAvatar from '../../components/AgentAvatar';
import { SwitchRow } from '../../components/Row';
import InlineError from '../../components/shared/InlineError';
import Sheet from '../../components/Sheet';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { useTexts } from '../../i18n/texts';
import { useSetAgentAwayMutation } from '../../redux/endpoints/agents';

/** A lead sets Away for whoever cannot do it themselves. */
export default function TeamAwaySheet({ onClose }) {
  const { t } = useTexts();
  const agents = useActiveAgents();
  const [setAway, { error }] = useSetAgentAwayMutation();

  return (
    <Sheet
      title={t('teamwork.whoIsAway')}
      onClose={onClose}
      footer={error && <InlineError error={error} />}
    >
      {agents.map((agent) => (
        <SwitchRow
          key={agent.id}
          leading={<AgentAvatar agent={agent} />}
          label={agent.displayName}
          value={agent.away}
          onChange={(away) => setAway({ id: agent.id, away })}
        />
      ))}
    </Sheet>
  );
}
