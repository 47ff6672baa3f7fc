import { useState } from 'react';
import Button from '../../src/components/Button';
import { useTexts } from '../../src/i18n/texts';
import Channels from '../channels/Channels';
import { openInbox } from '../parts/appAddress';
import Page from '../parts/Page';
import Team from '../team/Team';

/** The end of the first set-up: a channel, then the agents. */
export default function FirstSteps({ onDone }) {
  const { t } = useTexts();
  const [isAtAgents, setIsAtAgents] = useState(false);

  return isAtAgents ? (
    <Page title={t('setup.agents')} subtitle={t('setup.step', { step: 4 })}>
      <Team />
      <Button label={t('console.openInbox')} onPress={openInbox} />
      <Button kind="link" label={t('setup.stay')} onPress={onDone} />
    </Page>
  ) : (
    <Page title={t('setup.channel')} subtitle={t('setup.step', { step: 3 })}>
      <Channels />
      <Button kind="plain" label={t('setup.next')} onPress={() => setIsAtAgents(true)} />
    </Page>
  );
}
