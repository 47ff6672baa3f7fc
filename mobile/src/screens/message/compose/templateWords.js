import {
  fillTemplate,
  isCouponField,
  linkButtonOf,
  sentValue,
} from '../../../../../rules/templates.js';

/** `order_ready` as "Order ready". */
export const inWords = (name) =>
  name.replace(/_+/g, ' ').replace(/^./, (first) => first.toUpperCase());

export function fieldLabel(t, field) {
  if (/^\d+$/.test(field)) return t('templates.field', { field });
  if (/^header_\d+$/.test(field)) return t('templates.heading');
  if (isCouponField(field)) return t('templateExtras.coupon');
  const button = linkButtonOf(field);
  return button ? t('templates.buttonLink', { button }) : inWords(field);
}

/** A template's text with `values` in the order of its fields, and the label of each one missing. */
export const withBlanks = (t, { text, fields }, values = []) =>
  fillTemplate(
    text,
    Object.fromEntries(
      fields.map((field, at) => [
        field,
        values[at] ? sentValue(field, values[at]) : `[${fieldLabel(t, field)}]`,
      ]),
    ),
  );
