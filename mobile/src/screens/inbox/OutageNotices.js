import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import { mayManageInbox } from '../../../../rules/permissions.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useMay } from '../../hooks/useMay';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { selectChannelsQuery } from '../../redux/endpoints/channels';
import { useOutagesQuery, useRetryAfterOutageMutation } from '../../redux/endpoints/failedReplies';
import { toastShown } from '../../redux/toast';

function Notice({ outage: { accountId, count, unknownCount }, account: { kind, name }, style }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const [retryAll, { isLoading, error }] = useRetryAfterOutageMutation();

  async function retry() {
    const { data } = await retryAll(accountId);
    if (!data) return;
    setIsAsking(false);
    dispatch(toastShown(t('outage.retried', { count: data.retried })));
  }

  return (
    <Banner
      icon={RotateCw}
      text={t('outage.failed', { count, name, channel: channelLimits[kind].label })}
      style={style}
    >
      <Button kind="link" label={t('outage.retryAll')} onPress={() => setIsAsking(true)} />
      {isAsking ? (
        <ConfirmDialog
          title={t('outage.question', { count })}
          text={unknownCount > 0 ? t('outage.mayDouble', { count: unknownCount }) : null}
          confirmLabel={t('outage.confirm')}
          busy={isLoading}
          error={error}
          onConfirm={retry}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </Banner>
  );
}

/** For a lead: the replies that an outage failed on each account, to send again all at once. */
export default function OutageNotices({ style }) {
  const isOffline = useSelector(selectIsOffline);
  const skip = !useMay(mayManageInbox) || isOffline;
  const { currentData: outages = [] } = useOutagesQuery(undefined, { skip });
  const { data: accounts = [] } = useSelector(selectChannelsQuery);

  return outages.map((outage) => {
    const account = accounts.find(({ id }) => id === outage.accountId);
    if (!account || account.removed) return null;
    return <Notice key={account.id} outage={outage} account={account} style={style} />;
  });
}
