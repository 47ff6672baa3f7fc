import { useState } from 'react';
import { View } from 'react-native';
import AgentAvatar from '../../src/components/AgentAvatar';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import { ChoiceRow } from '../../src/components/Row';
import InlineError from '../../src/components/shared/InlineError';
import Sheet from '../../src/components/Sheet';
import { useTexts } from '../../src/i18n/texts';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';

export default function DisableSheet({ agent, team, onClose }) {
  const { t } = useTexts();
  const { run, isBusy, error } = useAdminAction();
  const [heirId, setHeirId] = useState(null);
  const name = agent.displayName;
  const heirs = team.filter(({ id, disabled }) => id !== agent.id && !disabled);
  const disable = async () =>
    (await run({ url: `/admin/agents/${agent.id}/disable`, data: { heirId } })) && onClose();

  return (
    <Sheet
      title={t('team.disableTitle', { name })}
      onClose={onClose}
      footer={
        <>
          <InlineError error={error} />
          <Button kind="danger" label={t('team.actions.disable')} busy={isBusy} onPress={disable} />
        </>
      }
    >
      <View style={layout.padded}>
        <AppText color="soft">{t('team.effects.disable', { name })}</AppText>
        <AppText variant="label">{t('team.heir')}</AppText>
      </View>
      <View role="radiogroup" aria-label={t('team.heir')}>
        <ChoiceRow
          label={t('team.noHeir')}
          detail={t('team.noHeirHint')}
          chosen={heirId === null}
          onPress={() => setHeirId(null)}
        />
        {heirs.map((heir) => (
          <ChoiceRow
            key={heir.id}
            leading={<AgentAvatar agent={heir} />}
            label={heir.displayName}
            chosen={heirId === heir.id}
            onPress={() => setHeirId(heir.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
