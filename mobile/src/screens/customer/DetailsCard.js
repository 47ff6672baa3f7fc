import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

/** A customer's address and notes, if they have any. */
function DetailsCard({ customer }) {
  const { t } = useTexts();
  const known = ['address', 'notes'].filter((name) => customer[name]);
  if (known.length === 0) return null;

  return (
    <Card style={styles.card}>
      {known.map((name) => (
        <View key={name}>
          <AppText variant="caption" color="muted">
            {t(`customer.${name}`)}
          </AppText>
          <AppText selectable>{customer[name]}</AppText>
        </View>
      ))}
    </Card>
  );
}

export default memo(DetailsCard);

const styles = StyleSheet.create({ card: { gap: space.md, padding: space.lg } });
