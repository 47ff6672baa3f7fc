import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { confirmationSlots, orderSettings } from '../../../../rules/confirmation.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import InlineError from '../../components/shared/InlineError';
import RecordForm from '../../components/shared/RecordForm';
import TextField from '../../components/TextField';
import { following, useSaveRecord } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import { useOrdersInfiniteQuery, useSaveOrderSettingsMutation } from '../../redux/endpoints/orders';
import { space } from '../../theme/tokens';
import { useConfirmation } from './useConfirmation';

const SLOTS = confirmationSlots.map((slot) => `{${slot}}`).join(' ');

export default function ConfirmationScreen({ navigation }) {
  const { t } = useTexts();
  const { query, usual, text, fill } = useConfirmation();
  const latest = rowsOf(useOrdersInfiniteQuery({}).currentData).find((order) => order.recipient);
  const [saveSettings] = useSaveOrderSettingsMutation();
  const form = useForm({
    resolver: zodResolver(orderSettings),
    ...following({ confirmationText: text }),
  });
  const typed = useWatch({ control: form.control, name: 'confirmationText' });
  const saving = useSaveRecord(form, {
    save: ({ confirmationText }) => saveSettings({ confirmationText }).unwrap(),
    savedText: t('confirmation.saved'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <RecordForm title={t('confirmation.title')} saving={saving}>
      <InlineError error={query.error} onRetry={query.refetch} />
      <TextField
        multiline
        numberOfLines={8}
        control={form.control}
        name="confirmationText"
        label={t('confirmation.text')}
      />
      <AppText variant="caption" color="muted" selectable>
        {t('confirmation.hint', { slots: SLOTS })}
      </AppText>
      {latest ? (
        <Card title={t('confirmation.preview')} style={styles.preview}>
          <AppText>{fill(latest, Infinity, typed?.trim() || usual)}</AppText>
        </Card>
      ) : null}
    </RecordForm>
  );
}

const styles = StyleSheet.create({ preview: { padding: space.lg } });
