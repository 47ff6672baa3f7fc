import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import InlineError from '../../components/shared/InlineError';
import OnlineButton from '../../components/shared/OnlineButton';
import Pill from '../../components/Pill';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import SkeletonRows from '../../components/SkeletonRows';
import { dateAndTime, fullDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { useDevicesQuery, useSignOutDeviceMutation } from '../../redux/endpoints/account';

function DeviceRow({ device, onSignOut }) {
  const { t } = useTexts();
  const name = device.deviceName ?? t('devices.unknown');
  const title = t('devices.signOutOne', { name });
  const facts = [
    !device.isCurrent && t('devices.active', { time: dateAndTime(device.lastActiveAt) }),
    t('devices.since', { time: fullDate(device.createdAt) }),
    device.address,
  ];

  return (
    <Row icon={MonitorSmartphone} label={name} detail={facts.filter(Boolean).join('\n')}>
      {device.isCurrent ? (
        <Pill tone="cyan" label={t('devices.current')} />
      ) : (
        <IconButton
          icon={LogOut}
          color="danger"
          label={title}
          onPress={() => onSignOut({ id: device.id, title })}
        />
      )}
    </Row>
  );
}

function SignOutQuestion({ id, title, onDone, onCancel }) {
  const { t } = useTexts();
  const [signOutDevice, { error, isLoading }] = useSignOutDeviceMutation();
  return (
    <ConfirmDialog
      danger
      title={title}
      text={t('devices.question')}
      confirmLabel={t('account.signOut')}
      busy={isLoading}
      error={error}
      onConfirm={async () => (await signOutDevice(id)).error || onDone()}
      onCancel={onCancel}
    />
  );
}

export default function DevicesScreen() {
  const { t } = useTexts();
  const { data: devices, error, isLoading, refetch } = useDevicesQuery();
  const [asked, setAsked] = useState(null);
  const everyOther = t('devices.signOutOthers');

  function onDone() {
    setAsked(null);
    refetch();
  }

  return (
    <FormScreen header={<Header back title={t('devices.title')} />}>
      <InlineError error={error} isAlone={!devices} onRetry={refetch} />
      {isLoading ? <SkeletonRows count={2} /> : null}
      {devices?.map((device) => (
        <Card key={device.id}>
          <DeviceRow device={device} onSignOut={setAsked} />
        </Card>
      ))}
      {devices?.length === 1 ? (
        <AppText variant="small" color="muted" centered>
          {t('devices.alone')}
        </AppText>
      ) : null}
      {devices?.length > 1 ? (
        <OnlineButton
          kind="plain"
          label={everyOther}
          onPress={() => setAsked({ title: everyOther })}
        />
      ) : null}
      {asked ? (
        <SignOutQuestion {...asked} onDone={onDone} onCancel={() => setAsked(null)} />
      ) : null}
    </FormScreen>
  );
}
