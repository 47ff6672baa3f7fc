import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm } from 'react-hook-form';
import { dealForm, stages } from '../../../../rules/followUps.js';
import { asTyped } from '../../../../rules/money.js';
import ChoiceField from '../../components/ChoiceField';
import DateField from '../../components/DateField';
import RecordForm from '../../components/shared/RecordForm';
import RecordLoader from '../../components/shared/RecordLoader';
import TextField from '../../components/TextField';
import { useMoney } from '../../hooks/useMoney';
import { following } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import { useDealQuery, useSaveDealMutation } from '../../redux/endpoints/followUps';
import { useFollowUpSaving } from './useFollowUpSaving';

function DealEditor({ deal }) {
  const { t } = useTexts();
  const { currency } = useMoney();
  const form = useForm({
    resolver: zodResolver(dealForm(currency)),
    ...following({
      title: deal?.title ?? '',
      amount: deal ? asTyped(deal.amount, currency) : '',
      stage: deal?.stage ?? 'new',
      expectedClose: deal?.expectedClose ?? null,
    }),
  });
  const { control, setFocus } = form;
  const editor = useFollowUpSaving(form, deal, useSaveDealMutation());

  return (
    <RecordForm title={t(deal ? 'deal.edit' : 'deal.add')} {...editor}>
      <TextField
        control={control}
        name="title"
        label={t('editor.title')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('amount')}
      />
      <TextField
        control={control}
        name="amount"
        label={t('deal.amount', { currency })}
        inputMode="decimal"
      />
      <ChoiceField
        control={control}
        name="stage"
        label={t('deal.stage')}
        values={stages}
        labelOf={(stage) => t(`deal.stages.${stage}`)}
      />
      <DateField optional control={control} name="expectedClose" label={t('deal.expectedClose')} />
    </RecordForm>
  );
}

export default function DealEditorScreen({ route }) {
  const { t } = useTexts();
  const { dealId } = route.params;
  const query = useDealQuery(dealId ?? skipToken);
  if (!dealId) return <DealEditor />;

  return (
    <RecordLoader title={t('deal.edit')} query={query} id={dealId} listedIn="customerDeals">
      {(deal) => <DealEditor deal={deal} />}
    </RecordLoader>
  );
}
