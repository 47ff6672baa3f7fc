import { fieldsIn } from '../../../rules/templates.js';
import { listOf } from '../fields.js';
import { eachOf } from '../items.js';
import { call } from './account.js';

// An account has at most 6,000 templates.
const MAX_PAGES = 30;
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
  if (!PLAIN_BUTTONS.includes(button.type)) return null;
  if (button.type !== 'URL') return [];
  const component = { type: 'button', sub_type: 'url', index: String(index) };
  return part(`button${index + 1}_`, `${button.text}: ${button.url}`, component);
}

/** Null for a part that needs more than words, such as a picture or a one-time code. */
function readComponent({ type, format = 'TEXT', text, buttons }) {
  if (type === 'BUTTONS') return buttons.flatMap(readButton);
  if (format !== 'TEXT' || !['HEADER', 'BODY', 'FOOTER'].includes(type)) return null;
  return part(type === 'HEADER' ? 'header_' : '', text, { type: type.toLowerCase() });
}

function readTemplate({ name, language, status, parameter_format: format, components }) {
  const parts = components.flatMap(readComponent);
  if (status !== 'APPROVED' || parts.includes(null)) return null;
  return {
    name,
    language,
    text: parts.map(({ text }) => text).join('\n\n'),
    fields: parts.flatMap(({ slots }) => slots.map(({ field }) => field)),
    isNamed: format === 'NAMED',
    parts: parts.filter(({ slots }) => slots.length > 0),
  };
}

/** The approved templates that an agent can complete by typing. */
export async function listTemplates(client) {
  const path = `${client.settings.businessAccountId}/message_templates`;
  const listed = [];
  let after;
  for (let page = 0; page < MAX_PAGES; page += 1) {
    const query = { limit: 200, ...(after && { after }) };
    const { data, paging } = await call(client, path, { query });
    listed.push(...listOf(data));
    if (!paging?.next) break;
    after = paging.cursors.after;
  }
  return eachOf(listed, readTemplate);
}

/** A template with its values, as `send` takes it. */
export const templateMessage = ({ name, language, isNamed, parts }, values) => ({
  name,
  language: { code: language },
  components: parts.map(({ component, slots }) => ({
    ...component,
    parameters: slots.map((slot) => ({
      type: 'text',
      text: values[slot.field],
      ...(isNamed && !/^\d+$/.test(slot.name) && { parameter_name: slot.name }),
    })),
  })),
});
