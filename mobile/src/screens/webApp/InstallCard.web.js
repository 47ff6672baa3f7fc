import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QrCode from '../../components/QrCode';
import Row from '../../components/Row';
import CopyButton from '../../components/shared/CopyButton';
import Sheet from '../../components/Sheet';
import { installation, isInstalled } from '../../device/webApp';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

const isOnlyOnThisComputer = () => /^(localhost$|127\.|\[::1\])/.test(window.location.hostname);

function InstallSheet({ onClose }) {
  const { t } = useTexts();
  const install = useSyncExternalStore(installation.subscribe, installation.get);
  const address = `${window.location.origin}/app/`;
  const isOutOfReach = isOnlyOnThisComputer() || !window.isSecureContext;

  return (
    <Sheet
      title={t('webApp.install')}
      onClose={onClose}
      footer={install && <Button label={t('webApp.installHere')} onPress={install} />}
    >
      <View style={styles.body}>
        {isOutOfReach ? <Banner role="note" text={t('webApp.needsHttps')} /> : null}
        <View style={styles.address}>
          <QrCode text={address} label={t('webApp.qrCode')} />
          <AppText selectable centered variant="small" color="soft">
            {address}
          </AppText>
          <CopyButton label={t('webApp.copy')} text={address} />
        </View>
        {['iphone', 'android'].map((phone) => (
          <View key={phone}>
            <AppText variant="name">{t(`webApp.${phone}`)}</AppText>
            <AppText color="soft">{t(`webApp.${phone}Steps`)}</AppText>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** How to put the web app on a home screen. An installed app can still show a colleague. */
export default function InstallCard() {
  const { t } = useTexts();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <Row
        opens
        icon={Smartphone}
        label={t('webApp.install')}
        detail={t(isInstalled() ? 'webApp.installed' : 'webApp.installDetail')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <InstallSheet onClose={() => setIsOpen(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg },
  address: { alignItems: 'center', gap: space.xs },
});
