import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { orderFromMessage } from '../../../../rules/orderMessages.js';
import { orderForm } from '../../../../rules/orders.js';
import { orderDraftChanged, orderDraftDropped, selectOrderDraft } from '../../redux/orderDrafts';
import { selectOrganization } from '../../redux/session';
import { blankOrder, filledFrom } from './orderValues';

/**
 * The order form, which starts from the `customer`, an `original` order or a `message`, and keeps
 * what is typed on the device until `drop` is called.
 */
export function useOrderDraft({ customer, conversationId, message, original }) {
  const dispatch = useDispatch();
  const store = useStore();
  const organization = useSelector(selectOrganization);
  const { country, currency } = organization;
  const withMessage = (values) =>
    message
      ? filledFrom(values, orderFromMessage(message, organization, customer.name), organization)
      : values;
  const fresh = () =>
    withMessage(filledFrom(blankOrder(customer, country), original ?? {}, organization));

  const [start, setStart] = useState(() => {
    const key = original?.id ?? conversationId ?? customer.id;
    const draft = selectOrderDraft(store.getState(), key);
    if (!draft) return { key, clientId: nanoid(), messageId: message?.id, values: fresh() };
    // A message that the draft has already taken must not undo what was corrected since.
    const values = draft.messageId === message?.id ? draft.values : withMessage(draft.values);
    return { ...draft, key, messageId: message?.id ?? draft.messageId, values, isRestored: true };
  });
  const form = useForm({
    // Built when the order is first checked, and not at each render.
    resolver: (...checked) => zodResolver(orderForm(currency, country))(...checked),
    defaultValues: start.values,
  });
  const { key, clientId, messageId } = start;
  const customerId = customer.id;
  const isDropped = useRef(false);

  useEffect(() => {
    let kept;
    function keepIfChanged(values) {
      const typed = JSON.stringify(values);
      if (typed === kept || isDropped.current) return;
      kept = typed;
      dispatch(
        orderDraftChanged({ key, customerId, clientId, messageId, values: JSON.parse(typed) }),
      );
    }

    // What a message gave is kept at once, so that details sent in several messages add up.
    if (messageId) keepIfChanged(form.getValues());
    else kept = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => keepIfChanged(values),
    });
  }, [form, dispatch, key, customerId, clientId, messageId]);

  return {
    form,
    clientId,
    isRestored: Boolean(start.isRestored),

    /** Before a save, so that even an order on which nothing was typed keeps its `clientId`. */
    keep() {
      const values = JSON.parse(JSON.stringify(form.getValues()));
      dispatch(orderDraftChanged({ key, customerId, clientId, messageId, values }));
    },

    drop() {
      isDropped.current = true;
      dispatch(orderDraftDropped(key));
    },

    startOver() {
      const values = fresh();
      form.reset(values);
      dispatch(orderDraftDropped(key));
      setStart({ key, clientId: nanoid(), messageId: message?.id, values });
    },
  };
}
