import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Figure from '../../components/Figure';
import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

export default function Total({ amount }) {
  const { t } = useTexts();
  const { money } = useMoney();
  return (
    <View aria-live="polite" style={styles.total}>
      <AppText variant="name" color="soft">
        {t('orders.total')}
      </AppText>
      <Figure variant="display" color="accent">
        {money(amount)}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
