import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDispatch, useSelector } from 'react-redux';
import Row, { SwitchRow } from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { background } from '../../push/background';
import { pushDeviceChanged, selectPushDevice } from '../../redux/pushDevice';
import { useFromSystem } from './useFromSystem';

const ICONS = { battery: BatteryCharging, maker: Smartphone, alarms: AlarmClockCheck };

/** Android's switch, and the system settings that would defeat it. */
export default function StayConnectedRows() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const isOn = Boolean(useSelector(selectPushDevice).staysConnected);
  const [obstacles] = useFromSystem(background.obstacles);
  if (!background.canStayConnected) return null;

  return (
    <>
      <SwitchRow
        icon={Radio}
        label={t('push.stay.title')}
        detail={t('push.stay.detail')}
        value={isOn}
        onChange={(staysConnected) => dispatch(pushDeviceChanged({ staysConnected }))}
      />
      {obstacles
        ?.filter(({ name }) => isOn || name === 'alarms')
        .map(({ name, open }) => (
          <Row
            key={name}
            opens
            icon={ICONS[name]}
            label={t(`push.obstacles.${name}`)}
            detail={t(`push.obstacles.${name}Detail`)}
            onPress={open}
          />
        ))}
    </>
  );
}
