import AgentAvatar from '../../components/AgentAvatar';
import { SwitchRow } from '../../components/Row';
import InlineError from '../../components/shared/InlineError';
import Sheet from '../../components/Sheet';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { useTexts } from '../../i18n/texts';
import {
  useInboxSettingsQuery,
  useSaveInboxSettingsMutation,
} from '../../redux/endpoints/inboxSettings';

/** Who round-robin deals to. */
export default function TurnsSheet({ onClose }) {
  const { t } = useTexts();
  const agents = useActiveAgents();
  const { data: settings, isFetching } = useInboxSettingsQuery();
  const [save, { error, isLoading }] = useSaveInboxSettingsMutation();
  const leftOut = settings?.roundRobinExcludedIds ?? [];

  const change = (id, isIn) =>
    save({ roundRobinExcludedIds: isIn ? leftOut.filter((one) => one !== id) : [...leftOut, id] });

  return (
    <Sheet title={t('hours.turns')} onClose={onClose} footer={<InlineError error={error} />}>
      {agents.map((agent) => (
        <SwitchRow
          key={agent.id}
          leading={<AgentAvatar agent={agent} />}
          label={agent.displayName}
          value={!leftOut.includes(agent.id)}
          // Each change is built on the last answer.
          disabled={isLoading || isFetching}
          onChange={(isIn) => change(agent.id, isIn)}
        />
      ))}
    </Sheet>
  );
}
