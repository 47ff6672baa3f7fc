import { fillTemplate } from '../../../../../rules/templates.js';

/** `order_ready` as "Order ready". */
export const inWords = (name) =>
  name.replace(/_+/g, ' ').replace(/^./, (first) => first.toUpperCase());

export function fieldLabel(t, field) {
  if (/^\d+$/.test(field)) return t('templates.field', { field });
  if (/^header_\d+$/.test(field)) return t('templates.heading');
  const button = /^button(\d+)_/.exec(field)?.[1];
  return button ? t('templates.buttonLink', { button }) : inWords(field);
}

/** A template's text with `values` in the order of its fields, and the label of each one missing. */
export const withBlanks = (t, { text, fields }, values = []) =>
  fillTemplate(
    text,
    Object.fromEntries(
      fields.map((field, at) => [field, values[at] ?? `[${fieldLabel(t, field)}]`]),
    ),
  );
