import { ScrollView, StyleSheet } from 'react-native';
import { fold } from '../../../../rules/search.js';
import { Chip } from '../../components/Chips';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';
import { useSoldItemsQuery } from '../../redux/endpoints/orders';
import { space } from '../../theme/tokens';

/** What the shop has sold under a name like `typed`, or before anything is typed its most sold. */
export default function ItemOffers({ typed, onChoose }) {
  const { t } = useTexts();
  const { money } = useMoney();
  const q = useDebouncedValue(typed.trim().slice(0, 200)) || undefined;
  const words = fold(typed).split(/\s+/);
  // The last answer stands in, narrowed, while the next is on its way.
  const offers = (useSoldItemsQuery({ q }).data?.items ?? []).filter(({ name }) =>
    words.every((word) => fold(name).includes(word)),
  );
  if (offers.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('orders.soldBefore')}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.offers}
    >
      {offers.map((item) => (
        <Chip
          key={item.name}
          label={`${item.name} · ${money(item.unitPrice)}`}
          onPress={() => onChoose(item)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ offers: { columnGap: space.sm } });
