import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import { useTexts } from '../../src/i18n/texts';
import { useTeamQuery } from '../endpoints';
import Loaded from '../parts/Loaded';
import AddAgentSheet from './AddAgentSheet';
import AgentRow from './AgentRow';
import AgentSheet from './AgentSheet';
import PasswordHandOver from './PasswordHandOver';

export default function Team() {
  const { t } = useTexts();
  const query = useTeamQuery(undefined, { pollingInterval: 15_000 });
  const [{ isAdding, agentId, withPassword }, show] = useState({});
  const close = () => show({});
  const handOver = (agent) => show({ withPassword: agent });
  const team = query.data?.items ?? [];
  const chosen = team.find(({ id }) => id === agentId);

  return (
    <>
      <Button
        kind="plain"
        icon={UserPlus}
        label={t('team.add')}
        onPress={() => show({ isAdding: true })}
      />
      <Loaded query={query}>
        {({ items }) => (
          <Card>
            {[...items]
              .sort((a, b) => a.disabled - b.disabled)
              .map((agent) => (
                <AgentRow
                  key={agent.id}
                  agent={agent}
                  onPress={() => show({ agentId: agent.id })}
                />
              ))}
          </Card>
        )}
      </Loaded>
      {isAdding ? <AddAgentSheet onAdded={handOver} onClose={close} /> : null}
      {chosen ? (
        <AgentSheet agent={chosen} team={team} onPassword={handOver} onClose={close} />
      ) : null}
      {withPassword ? <PasswordHandOver agent={withPassword} onClose={close} /> : null}
    </>
  );
}
