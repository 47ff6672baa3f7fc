import { View } from 'react-native';
import { channelLimits } from '../../../rules/channels.js';
import AppText from '../../src/components/AppText';
import Banner from '../../src/components/Banner';
import Button from '../../src/components/Button';
import Sheet from '../../src/components/Sheet';
import { useTexts } from '../../src/i18n/texts';
import CopyValue from '../parts/CopyValue';
import { layout } from '../parts/layout';

function MetaValues({ dashboard: { callbackUrl, verifyToken, fields }, webhookPath }) {
  const { t } = useTexts();
  return (
    <>
      <AppText color="soft">{t('accounts.enterAtMeta')}</AppText>
      <CopyValue
        label={t('accounts.callbackUrl')}
        value={callbackUrl ?? window.location.origin + webhookPath}
      />
      {verifyToken ? <CopyValue label={t('accounts.verifyToken')} value={verifyToken} /> : null}
      <CopyValue label={t('accounts.webhookFields')} value={fields.join(', ')} />
    </>
  );
}

/** What the platform said of an account, and what is left to do there. */
export default function OutcomeSheet({ outcome, onClose }) {
  const { t } = useTexts();
  const { kind, name, problemDetail, removed, notes = [], dashboard, consent } = outcome;

  return (
    <Sheet
      title={`${channelLimits[kind].label} · ${name}`}
      onClose={onClose}
      footer={<Button label={t('console.done')} onPress={onClose} />}
    >
      <View style={layout.padded}>
        {consent || removed ? null : (
          <Banner
            tone={problemDetail ? 'rose' : 'green'}
            text={problemDetail ?? t('accounts.accepted')}
          />
        )}
        {notes.map((note) => (
          <AppText key={note} selectable color="soft">
            {note}
          </AppText>
        ))}
        {dashboard ? <MetaValues {...outcome} /> : null}
        {consent ? (
          <>
            <AppText color="soft">{t('accounts.sendConsent')}</AppText>
            <CopyValue label={t('accounts.consentLink')} value={consent.url} />
            <CopyValue label={t('accounts.redirectUrl')} value={consent.redirectUrl} />
          </>
        ) : null}
      </View>
    </Sheet>
  );
}
