import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../src/components/Banner';
import Card from '../../src/components/Card';
import Row from '../../src/components/Row';
import { dateAndTime } from '../../src/i18n/dates';
import { useTexts } from '../../src/i18n/texts';
import { selectEmail, selectOrganization } from '../../src/redux/session';
import { checkSignIn } from '../../src/redux/signIn';
import { useBackupQuery } from '../endpoints';
import { openInbox } from '../parts/appAddress';
import Loaded from '../parts/Loaded';
import OrganizationForm from './OrganizationForm';

function Backup({ isScheduled, lastGoodAt, lastFailedAt }) {
  const { t } = useTexts();
  return (
    <>
      <Card title={t('backup.title')}>
        <Row
          icon={DatabaseBackup}
          label={
            lastGoodAt ? t('backup.lastGood', { time: dateAndTime(lastGoodAt) }) : t('backup.none')
          }
          detail={t(isScheduled ? 'backup.daily' : 'backup.unscheduled')}
        />
      </Card>
      {lastFailedAt ? (
        <Banner tone="rose" text={t('backup.failed', { time: dateAndTime(lastFailedAt) })} />
      ) : null}
    </>
  );
}

export default function Organization() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const organization = useSelector(selectOrganization);
  const email = useSelector(selectEmail);
  const backup = useBackupQuery();

  // The stored copy may be older than a change that was made elsewhere.
  useEffect(() => {
    dispatch(checkSignIn());
  }, [dispatch]);

  return (
    <>
      <Loaded query={backup}>{(status) => <Backup {...status} />}</Loaded>
      <OrganizationForm organization={organization} />
      <Card title={email}>
        <Row
          opens
          icon={Inbox}
          label={t('console.openInbox')}
          detail={t('console.ownSettings')}
          onPress={openInbox}
        />
      </Card>
    </>
  );
}
