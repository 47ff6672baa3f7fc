import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import QrCode from '../../src/components/QrCode';
import Sheet from '../../src/components/Sheet';
import { useTexts } from '../../src/i18n/texts';
import { selectOrganization } from '../../src/redux/session';
import { space } from '../../src/theme/tokens';
import { useChannelKindsQuery } from '../endpoints';
import { appAddress } from '../parts/appAddress';
import CopyValue from '../parts/CopyValue';
import { layout } from '../parts/layout';

/** All that an agent needs for a first sign-in. The password is never shown again. */
export default function PasswordHandOver({ agent, onClose }) {
  const { t } = useTexts();
  const { code } = useSelector(selectOrganization);
  const address = appAddress(useChannelKindsQuery().data?.publicUrl);

  return (
    <Sheet
      title={t('team.handOver', { name: agent.displayName })}
      onClose={onClose}
      footer={<Button label={t('console.done')} onPress={onClose} />}
    >
      <View style={layout.padded}>
        <AppText color="soft">{t('team.shownOnce')}</AppText>
        <View style={styles.beside}>
          <View style={styles.values}>
            <CopyValue label={t('team.temporaryPassword')} value={agent.temporaryPassword} />
            <CopyValue label={t('signIn.email')} value={agent.email} />
            <CopyValue label={t('signIn.orgCode')} value={code} />
            <CopyValue label={t('team.address')} value={address} />
          </View>
          <QrCode text={address} label={t('team.qr')} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.lg },
  values: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: space.sm },
});
