import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { channelLimits } from '../../../rules/channels.js';
import Banner from '../../src/components/Banner';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import ChannelMark from '../../src/components/ChannelMark';
import ConfirmDialog from '../../src/components/ConfirmDialog';
import Pill from '../../src/components/Pill';
import Row from '../../src/components/Row';
import InlineError from '../../src/components/shared/InlineError';
import { shortMoment } from '../../src/i18n/dates';
import { useTexts } from '../../src/i18n/texts';
import { space } from '../../src/theme/tokens';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';
import AlertTemplateSheet from './AlertTemplateSheet';
import OwnersSheet from './OwnersSheet';

/** What only one platform has to set. */
const EXTRAS = {
  telegram: { label: 'owners.title', Extra: OwnersSheet },
  whatsapp: { label: 'alertTemplate.title', Extra: AlertTemplateSheet },
};

export default function AccountCard({ account, onEdit, onOutcome }) {
  const { t } = useTexts();
  const { run, isBusy, error } = useAdminAction();
  const [isRemoving, setIsRemoving] = useState(false);
  const [isExtraOpen, setIsExtraOpen] = useState(false);
  const { kind, name, problem, problemDetail, lastMessageAt } = account;
  const { warning, importing, historyFailure } = account;
  const { label: extraLabel, Extra } = EXTRAS[kind] ?? {};
  const url = `/admin/channels/${account.id}`;
  const title = `${channelLimits[kind].label} · ${name}`;

  async function check() {
    const checked = await run({ url: `${url}/check` });
    if (checked) onOutcome({ ...account, ...checked });
  }

  async function offerConsent() {
    const consent = await run({ url: `${url}/consent` });
    if (consent) onOutcome({ ...account, consent });
  }

  async function remove() {
    const removed = await run({ method: 'DELETE', url });
    if (removed?.notes.length > 0) onOutcome(removed);
  }

  return (
    <View role="group" aria-label={title}>
      <Card>
        <Row
          leading={<ChannelMark channel={kind} size={40} />}
          label={title}
          detail={
            lastMessageAt
              ? t('accounts.lastMessage', { time: shortMoment(lastMessageAt) })
              : t('accounts.noMessage')
          }
        >
          <Pill
            tone={problem ? 'rose' : 'green'}
            label={t(problem ? 'accounts.ailing' : 'accounts.healthy')}
          />
        </Row>
        <View style={styles.body}>
          {problemDetail ? <Banner tone="rose" text={problemDetail} /> : null}
          {warning ? <Banner text={warning} /> : null}
          {importing ? (
            <Banner tone="cyan" role="status" text={t('accounts.importing', importing)} />
          ) : null}
          {historyFailure ? (
            <Banner text={t('accounts.historyFailure', { historyFailure })} />
          ) : null}
          {isRemoving ? null : <InlineError error={error} />}
          <View style={layout.wrapped}>
            <Button kind="link" label={t('accounts.check')} busy={isBusy} onPress={check} />
            <Button kind="link" label={t('accounts.update')} onPress={onEdit} />
            {Extra ? (
              <Button kind="link" label={t(extraLabel)} onPress={() => setIsExtraOpen(true)} />
            ) : null}
            {kind === 'tiktok' ? (
              <Button kind="link" label={t('accounts.newConsent')} onPress={offerConsent} />
            ) : null}
            <Button kind="link" label={t('accounts.remove')} onPress={() => setIsRemoving(true)} />
          </View>
        </View>
      </Card>
      {isExtraOpen ? <Extra account={account} onClose={() => setIsExtraOpen(false)} /> : null}
      {isRemoving ? (
        <ConfirmDialog
          danger
          title={t('accounts.removeTitle', { name: title })}
          text={t('accounts.removeText')}
          confirmLabel={t('accounts.remove')}
          busy={isBusy}
          error={error}
          onConfirm={remove}
          onCancel={() => setIsRemoving(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
});
