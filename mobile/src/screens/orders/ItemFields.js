import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_ITEMS } from '../../../../rules/orders.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import ItemOffers from './ItemOffers';
import { BLANK_ITEM, typedPrice } from './orderValues';

function Item({ form: { control, setFocus, setValue }, at, onRemove }) {
  const { t } = useTexts();
  const { currency } = useMoney();
  const path = `items.${at}`;
  const { name = '', unitPrice } = useWatch({ control, name: path }) ?? {};
  const [isNaming, setIsNaming] = useState(false);
  const number = at + 1;

  function choose(sold) {
    const asIfTyped = { shouldDirty: true, shouldValidate: true };
    setValue(`${path}.name`, sold.name, asIfTyped);
    setValue(`${path}.unitPrice`, typedPrice(sold.unitPrice, currency), asIfTyped);
    setIsNaming(false);
  }

  const removeButton = onRemove && (
    <IconButton
      icon={Trash}
      size={18}
      color="danger"
      label={t('orders.removeItem', { number })}
      onPress={onRemove}
    />
  );

  return (
    <Card title={t('orders.item', { number })} action={removeButton} style={styles.item}>
      <TextField
        control={control}
        name={`${path}.name`}
        label={t('orders.itemName')}
        autoComplete="off"
        enterKeyHint="next"
        onChange={() => setIsNaming(true)}
        onSubmitEditing={() => setFocus(`${path}.qty`)}
      />
      {isNaming || !unitPrice ? <ItemOffers typed={name} onChoose={choose} /> : null}
      <View style={styles.numbers}>
        <TextField
          control={control}
          name={`${path}.qty`}
          label={t('orders.qty')}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.qty}
        />
        <TextField
          control={control}
          name={`${path}.unitPrice`}
          label={t('orders.unitPrice', { currency })}
          inputMode="decimal"
          style={styles.price}
        />
      </View>
    </Card>
  );
}

function ItemFields({ form }) {
  const { t } = useTexts();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });

  return (
    <>
      {fields.map(({ id }, at) => (
        <Item key={id} form={form} at={at} onRemove={fields.length > 1 ? () => remove(at) : null} />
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

export default memo(ItemFields);

const styles = StyleSheet.create({
  item: { gap: space.md, padding: space.md },
  numbers: { flexDirection: 'row', gap: space.md },
  qty: { flex: 1 },
  price: { flex: 2 },
});
