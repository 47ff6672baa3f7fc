import { useState } from 'react';
import { channelKinds, channelLimits } from '../../../rules/channels.js';
import Card from '../../src/components/Card';
import ChannelMark from '../../src/components/ChannelMark';
import Row from '../../src/components/Row';
import { useTexts } from '../../src/i18n/texts';
import { useAccountsQuery } from '../endpoints';
import Loaded from '../parts/Loaded';
import AccountCard from './AccountCard';
import AccountSheet from './AccountSheet';
import OutcomeSheet from './OutcomeSheet';

export default function Channels() {
  const { t } = useTexts();
  const query = useAccountsQuery(undefined, { pollingInterval: 3000 });
  const [{ editing, outcome }, show] = useState({});
  const close = () => show({});
  const tell = (result) => show({ outcome: result });

  return (
    <>
      <Loaded query={query}>
        {({ items }) =>
          items.map((account) => (
            <AccountCard
              key={account.id}
              account={account}
              onEdit={() => show({ editing: account })}
              onOutcome={tell}
            />
          ))
        }
      </Loaded>
      <Card title={t('accounts.connect')}>
        {channelKinds.map((kind) => (
          <Row
            key={kind}
            opens
            leading={<ChannelMark channel={kind} size={32} />}
            label={t('accounts.connectKind', { platform: channelLimits[kind].label })}
            detail={t(`accounts.needs.${kind}`)}
            onPress={() => show({ editing: { kind } })}
          />
        ))}
      </Card>
      {editing ? <AccountSheet account={editing} onSaved={tell} onClose={close} /> : null}
      {outcome ? <OutcomeSheet outcome={outcome} onClose={close} /> : null}
    </>
  );
}
