import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ITEMS } from '../../../../rules/orders.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { space } from '../../theme/tokens';

export const BLANK_ITEM = { name: '', qty: '1', unitPrice: '' };

export default function ItemFields({ form: { control, setFocus }, currency }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });

  const removeButton = (at) => (
    <IconButton
      icon={Trash}
      size={18}
      color="danger"
      label={t('orders.removeItem', { number: at + 1 })}
      onPress={() => remove(at)}
    />
  );

  return (
    <>
      {fields.map(({ id }, at) => (
        <Card
          key={id}
          title={t('orders.item', { number: at + 1 })}
          action={fields.length > 1 ? removeButton(at) : null}
          style={styles.item}
        >
          <TextField
            control={control}
            name={`items.${at}.name`}
            label={t('orders.itemName')}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus(`items.${at}.qty`)}
          />
          <View style={styles.numbers}>
            <TextField
              control={control}
              name={`items.${at}.qty`}
              label={t('orders.qty')}
              inputMode="numeric"
              selectTextOnFocus
              style={styles.qty}
            />
            <TextField
              control={control}
              name={`items.${at}.unitPrice`}
              label={t('orders.unitPrice', { currency })}
              inputMode="decimal"
              style={styles.price}
            />
          </View>
        </Card>
      ))}
      {fields.length < MAX_ITEMS ? (
        <Button
          compact
          kind="plain"
          icon={Plus}
          label={t('orders.addItem')}
          onPress={() => append(BLANK_ITEM)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.md, padding: space.md },
  numbers: { flexDirection: 'row', gap: space.md },
  qty: { flex: 1 },
  price: { flex: 2 },
});
