import { couponField, fieldsIn, sentValue } from '../../../rules/templates.js';
import { eachOf } from '../items.js';
import { wholeList } from '../meta/graph.js';
import { call, requireOwnNumber } from './account.js';

const HEADER_FILES = new Map(Object.entries({ IMAGE: 'photo', VIDEO: 'video', DOCUMENT: 'file' }));
const PLAIN_BUTTONS = ['QUICK_REPLY', 'URL', 'PHONE_NUMBER'];

/** Each part numbers its slots from 1, so all but the body's are told apart by a prefix. */
function part(prefix, text, component) {
  return {
    text: text.replace(/{{\s*(\w+)\s*}}/g, `{{${prefix}$1}}`),
    slots: fieldsIn(text)
      .sort((one, other) => one - other || 0)
      .map((name) => ({ name, field: prefix + name })),
    component,
  };
}

function readButton(button, index) {
  if (button.type === 'COPY_CODE') {
    const component = { type: 'button', sub_type: 'copy_code', index: String(index) };
    return part('', `${button.text ?? 'Copy code'}: {{${couponField(index + 1)}}}`, component);
  }
  if (!PLAIN_BUTTONS.includes(button.type)) return null;
  if (button.type !== 'URL') return [];
  const component = { type: 'button', sub_type: 'url', index: String(index) };
  return part(`button${index + 1}_`, `${button.text}: ${button.url}`, component);
}

/** Null for a part that an agent cannot fill, such as a carousel or a map. */
function readComponent({ type, format = 'TEXT', text, buttons }) {
  if (type === 'BUTTONS') return buttons.flatMap(readButton);
  if (HEADER_FILES.has(format)) return [];
  if (format !== 'TEXT' || !['HEADER', 'BODY', 'FOOTER'].includes(type)) return null;
  return part(type === 'HEADER' ? 'header_' : '', text, { type: type.toLowerCase() });
}

function readTemplate({ name, language, status, category, parameter_format: format, components }) {
  // A one-time code is listed like any link button, and is nothing for an agent to type.
  if (category === 'AUTHENTICATION') return null;
  const parts = components.flatMap(readComponent);
  if (status !== 'APPROVED' || parts.includes(null)) return null;
  return {
    name,
    language,
    text: parts.map(({ text }) => text).join('\n\n'),
    fields: parts.flatMap(({ slots }) => slots.map(({ field }) => field)),
    header: HEADER_FILES.get(components.find(({ type }) => type === 'HEADER')?.format) ?? null,
    isNamed: format === 'NAMED',
    parts: parts.filter(({ slots }) => slots.length > 0),
  };
}

/** The approved templates that an agent can complete. */
export async function listTemplates(client) {
  await requireOwnNumber(client);
  const path = `${client.settings.businessAccountId}/message_templates`;
  return eachOf(await wholeList((query) => call(client, path, { query })), readTemplate);
}

function parameterOf({ isNamed }, component, { name, field }, value) {
  if (component.sub_type === 'copy_code') return { type: 'coupon_code', coupon_code: value };
  const byName = isNamed && !/^\d+$/.test(name) && { parameter_name: name };
  return { type: 'text', text: sentValue(field, value), ...byName };
}

/** A template with its values, as `send` takes it. That adds the header's file. */
export const templateMessage = (template, values) => ({
  name: template.name,
  language: { code: template.language },
  components: template.parts.map(({ component, slots }) => ({
    ...component,
    parameters: slots.map((slot) => parameterOf(template, component, slot, values[slot.field])),
  })),
});
