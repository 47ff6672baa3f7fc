import * as z from 'zod';

/** WhatsApp refuses line breaks, tabs and runs of spaces in a field, so they become one space. */
export const templateValue = z
  .string('template_field_required')
  .overwrite((value) => value.replace(/\s+/g, ' ').trim())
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
