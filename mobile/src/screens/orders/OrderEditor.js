import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import { mayCancelOrder } from '../../../../rules/permissions.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { SwitchRow } from '../../components/Row';
import RecordForm from '../../components/shared/RecordForm';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useToastOnError } from '../../hooks/useToastOnError';
import { useTexts } from '../../i18n/texts';
import { useCancelOrderMutation, useSaveOrderMutation } from '../../redux/endpoints/orders';
import { currentSeenSeq } from '../../redux/seen';
import { sendMessage } from '../../redux/sendQueue';
import { selectMe } from '../../redux/session';
import { useAskOwner } from '../conversation/useAskOwner';
import ItemFields from './ItemFields';
import OrderSummary from './OrderSummary';
import { asRequest } from './orderValues';
import RecipientFields from './RecipientFields';
import RepeatQuestion from './RepeatQuestion';
import { useConfirmation } from './useConfirmation';
import { useOrderDraft } from './useOrderDraft';

const NO_CHAT = { assigneeId: null };

export default function OrderEditor({ title, conversation, onDone, ...from }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const me = useSelector(selectMe);
  const toastOnError = useToastOnError();
  const { customer, conversationId, original } = from;
  const draft = useOrderDraft(from);
  const confirmation = useConfirmation();
  const { ask, question } = useAskOwner(conversation ?? NO_CHAT);
  const [saveOrder] = useSaveOrderMutation();
  const [cancelOrder] = useCancelOrderMutation();
  const [replacesOriginal, setReplacesOriginal] = useState(false);
  // What the customer writes while the form hides the chat is not answered by the confirmation.
  const [seenSeq] = useState(() => dispatch(currentSeenSeq(conversationId)));
  const mayReplace = me && original?.status === 'active' && mayCancelOrder(me, original);

  const saving = useSaveRecord(draft.form, {
    clientId: draft.clientId,
    newPhoneIn: ({ recipient }) =>
      recipient.phoneE164 !== customer.phoneE164 && recipient.phoneE164,
    savedText: t('orders.saved'),

    save(body, { isRepeatMeant }) {
      draft.keep();
      return saveOrder({
        ...body,
        recipient: asRequest(body.recipient),
        customerId: customer.id,
        conversationId,
        refuseRepeat: !isRepeatMeant && !replacesOriginal,
      }).unwrap();
    },

    onSaved(order, { confirms }) {
      draft.drop();
      if (replacesOriginal && mayReplace) toastOnError(cancelOrder(original.id));
      if (confirms) {
        const text = confirmation.fill(order, channelLimits[conversation.channel].textLength);
        dispatch(sendMessage(conversationId, { text, seenSeq }));
      }
      onDone(order);
    },
  });

  const repeated = saving.error?.code === 'order_repeated' && saving.error;
  const andConfirm = conversation && {
    label: t('orders.saveAndConfirm'),
    icon: Send,
    disabled: confirmation.query.isLoading,
    onPress: () => ask(() => saving.submit({ confirms: true })),
  };

  return (
    <RecordForm
      title={title}
      subtitle={customer.name}
      // The draft keeps what is typed, so leaving needs no question.
      saving={{ ...saving, hasUnsaved: false, error: repeated ? null : saving.error }}
      summary={<OrderSummary control={draft.form.control} />}
      mainAction={andConfirm}
    >
      {draft.isRestored ? (
        <Banner role="status" tone="cyan" text={t('orders.draftRestored')}>
          <Button kind="link" label={t('orders.startOver')} onPress={draft.startOver} />
        </Banner>
      ) : null}
      {mayReplace ? (
        <Card>
          <SwitchRow
            label={t('orders.replace', { number: original.number })}
            value={replacesOriginal}
            onChange={setReplacesOriginal}
          />
        </Card>
      ) : null}
      <ItemFields form={draft.form} />
      <RecipientFields form={draft.form} customer={customer} />
      {question}
      {repeated ? (
        <RepeatQuestion
          earlier={repeated}
          onConfirm={() => saving.again({ isRepeatMeant: true })}
          onCancel={saving.clearError}
        />
      ) : null}
    </RecordForm>
  );
}
