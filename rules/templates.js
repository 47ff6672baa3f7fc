import * as z from 'zod';
import { fileProblem, PHOTO_TYPES } from './channels.js';

/** WhatsApp refuses line breaks, tabs and runs of spaces in a field, so they become one space. */
export const templateValue = z
  .string('template_field_required')
  // Half an emoji is dropped too, as it cannot be encoded for a link.
  .overwrite((value) =>
    value
      .replace(/\p{Cs}/gu, '')
      .replace(/\s+/g, ' ')
      .trim(),
  )
  .min(1, 'template_field_required')
  .max(1024, 'template_field_too_long');

export const templateChoice = z.object({
  name: z.string().min(1).max(512),
  language: z.string().min(1).max(32),
  values: z.record(z.string().max(100), templateValue).default({}),
});

const SLOT = /{{\s*(\w+)\s*}}/g;

export const fieldsIn = (text) => [...new Set([...text.matchAll(SLOT)].map(([, field]) => field))];

/** A field without a value keeps its slot, so a preview shows what is still missing. */
export const fillTemplate = (text, values) =>
  text.replace(SLOT, (slot, field) => (Object.hasOwn(values, field) && values[field]) || slot);

export const couponField = (button) => `coupon_button${button}`;
export const isCouponField = (field) => /^coupon_button\d+$/.test(field);

/** The number of the button whose link a field completes, if it does. */
export const linkButtonOf = (field) => /^button(\d+)_/.exec(field)?.[1];

const couponCode = templateValue.max(20, 'template_coupon_too_long');

export const ruleOfField = (field) => (isCouponField(field) ? couponCode : templateValue);

/** WhatsApp adds a link's value to its address as it is, where a space, `&` or `#` would break it. */
export const sentValue = (field, value) =>
  linkButtonOf(field) ? encodeURIComponent(value) : value;

/** A template's text as the customer gets it. */
export const filledTemplate = ({ text }, values) =>
  fillTemplate(
    text,
    Object.fromEntries(Object.entries(values).map(([at, value]) => [at, sentValue(at, value)])),
  );

const HEADER_TYPES = { photo: PHOTO_TYPES, video: ['video/mp4'], file: ['application/pdf'] };

/** Why `file` cannot head a template that has a `header`, as an error code; null when it can. */
export function headerProblem({ header }, file) {
  if (!HEADER_TYPES[header].includes(file?.mimeType)) return { code: `template_needs_${header}` };
  return fileProblem(file, 'whatsapp');
}
