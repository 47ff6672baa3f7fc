import Volume2 from 'lucide-react-native/icons/volume-2';
import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { pushGateway } from '../../push/pushGateway';
import { pushDeviceChanged, selectPushDevice } from '../../redux/pushDevice';

export default function SoundRow() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { isMuted } = useSelector(selectPushDevice);
  if (!pushGateway.setMuted) return null;

  return (
    <SwitchRow
      icon={Volume2}
      label={t('push.sound')}
      detail={t('push.soundDetail')}
      value={!isMuted}
      onChange={(isOn) => dispatch(pushDeviceChanged({ isMuted: !isOn }))}
    />
  );
}
