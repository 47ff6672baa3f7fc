import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { daysForm } from '../../../../rules/orders.js';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Sheet from '../../components/Sheet';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

export default function DaysSheet({ days: { from = null, to = null }, onChoose, onClose }) {
  const { t } = useTexts();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(daysForm),
    defaultValues: { from, to },
  });

  function choose(days) {
    onChoose({ from: days.from ?? undefined, to: days.to ?? undefined });
    onClose();
  }

  return (
    <Sheet
      title={t('orders.days')}
      onClose={onClose}
      footer={
        <>
          <Button compact label={t('orders.showDays')} onPress={handleSubmit(choose)} />
          <Button compact kind="plain" label={t('orders.anyDay')} onPress={() => choose({})} />
        </>
      }
    >
      <View style={styles.fields}>
        <DateField optional control={control} name="from" label={t('orders.firstDay')} />
        <DateField optional control={control} name="to" label={t('orders.lastDay')} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
