import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Pill from '../../components/Pill';
import { SwitchRow } from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useTexts } from '../../i18n/texts';
import { selectUsesSingleKeys, singleKeysSwitched } from '../../redux/shortcuts';
import { space } from '../../theme/tokens';
import { shortcutKeys } from './keys';

export default function ShortcutsSheet({ onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const usesSingleKeys = useSelector(selectUsesSingleKeys);

  return (
    <Sheet title={t('shortcuts.title')} onClose={onClose}>
      {Object.entries(shortcutKeys).map(([name, keys]) => (
        <View key={name} style={styles.line}>
          <AppText style={styles.name}>{t(`shortcuts.names.${name}`)}</AppText>
          {[...new Set(Object.values(keys))].map((label) => (
            <Pill key={label} label={label} tone="grey" />
          ))}
        </View>
      ))}
      <SwitchRow
        label={t('shortcuts.singleKeys')}
        detail={t('shortcuts.singleKeysMeaning')}
        value={usesSingleKeys}
        onChange={(isOn) => dispatch(singleKeysSwitched(isOn))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  name: { flex: 1 },
});
