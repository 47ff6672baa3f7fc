import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { dateAndTime } from '../../src/i18n/dates';
import { space } from '../../src/theme/tokens';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';

export default function AccountCard({ account, onEdit, onOutcome }) {
  const { t } = useTranslation();
  const { run, isBusy, error } = useAdminAction();
  const [isRemoving, setIsRemoving] = useState(false);
  const { kind, name, problem, problemDetail, lastMessageAt } = account;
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
              ? t('accounts.lastMessage', { time: dateAndTime(lastMessageAt) })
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
          {isRemoving ? null : <InlineError error={error} />}
          <View style={layout.wrapped}>
            <Button kind="link" label={t('accounts.check')} busy={isBusy} onPress={check} />
            <Button kind="link" label={t('accounts.update')} onPress={onEdit} />
            {kind === 'tiktok' ? (
              <Button kind="link" label={t('accounts.newConsent')} onPress={offerConsent} />
            ) : null}
            <Button kind="link" label={t('accounts.remove')} onPress={() => setIsRemoving(true)} />
          </View>
        </View>
      </Card>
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
