// Between an order and the texts in its form.
import { asTyped } from '../../../../rules/money.js';
import { showPhone } from '../../../../rules/phone.js';

export const BLANK_ITEM = { name: '', qty: '1', unitPrice: '' };

/** Three decimals would read as thousands, so a fourth is added. */
export function typedPrice(unitPrice, currency) {
  if (unitPrice === null || unitPrice === undefined) return '';
  return asTyped(String(unitPrice), currency).replace(/\.\d{3}$/, '$&0');
}

export const typedRecipient = ({ name, phoneE164, address }, country) => ({
  name: name ?? '',
  phone: phoneE164 ? showPhone(phoneE164, country) : '',
  address: address ?? '',
});

/** `values` with whatever `order`, or the part of one that a message gave, has in their place. */
export function filledFrom(values, { items, recipient, deliveryNote }, { country, currency }) {
  const given = Object.entries(typedRecipient(recipient ?? {}, country)).filter(([, text]) => text);
  return {
    items:
      items?.map(({ name, qty, unitPrice }) => ({
        name,
        qty: String(qty),
        unitPrice: typedPrice(unitPrice, currency),
      })) ?? values.items,
    recipient: { ...values.recipient, ...Object.fromEntries(given) },
    deliveryNote: deliveryNote || values.deliveryNote,
  };
}

export const blankOrder = (customer, country) => ({
  items: [BLANK_ITEM],
  recipient: typedRecipient(customer, country),
  deliveryNote: '',
});

export const asRequest = ({ name, phoneE164, address }) => ({ name, phone: phoneE164, address });
