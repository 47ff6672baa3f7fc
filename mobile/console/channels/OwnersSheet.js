import { View } from 'react-native';
import AppText from '../../src/components/AppText';
import { SwitchRow } from '../../src/components/Row';
import InlineError from '../../src/components/shared/InlineError';
import Sheet from '../../src/components/Sheet';
import { useTexts } from '../../src/i18n/texts';
import { useOwnersQuery } from '../endpoints';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';
import Loaded from '../parts/Loaded';

/** Who has attached the bot to their own Telegram account. Only the approved reach the Inbox. */
export default function OwnersSheet({ account, onClose }) {
  const { t } = useTexts();
  const query = useOwnersQuery(account.id, { pollingInterval: 3000 });
  const { run, error } = useAdminAction();
  const url = `/admin/channels/${account.id}/owners`;
  const describe = ({ id, username, mayReply }) =>
    [username && `@${username}`, id, !mayReply && t('owners.readOnly')].filter(Boolean).join(' · ');

  return (
    <Sheet title={t('owners.title')} onClose={onClose}>
      <View style={layout.padded}>
        <AppText variant="small" color="soft">
          {t('owners.about')}
        </AppText>
        <InlineError error={error} />
        {query.data?.items.length === 0 ? (
          <AppText color="muted">{t('owners.none')}</AppText>
        ) : null}
      </View>
      <Loaded query={query}>
        {({ items }) =>
          items.map((owner) => (
            <SwitchRow
              key={owner.id}
              label={owner.name ?? owner.id}
              detail={describe(owner)}
              value={owner.approved}
              onChange={(approved) => run({ url, data: { owner: owner.id, approved } })}
            />
          ))
        }
      </Loaded>
    </Sheet>
  );
}
