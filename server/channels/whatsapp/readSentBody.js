import { fillTemplate } from '../../../rules/templates.js';
import { listOf } from '../fields.js';
import { bodyOr } from '../items.js';
import { readBody } from './readBody.js';

const lines = (parts) => parts.filter(Boolean).join('\n');
const button = (label, url) => label && [`[${label}]`, url].filter(Boolean).join(' ');

function wordsOfInteractive({ header, body, footer, action = {} }) {
  const { display_text: linkLabel, flow_cta: flowLabel, url } = action.parameters ?? {};
  const rows = listOf(action.sections).flatMap((section) => listOf(section.rows));
  const choices = [...listOf(action.buttons).map(({ reply }) => reply), ...rows];
  return lines([
    ...[header, body, footer].map((part) => part?.text),
    ...choices.map((choice) => button(choice?.title)),
    button(linkLabel ?? flowLabel, url),
  ]);
}

/** The values that a template was sent with, in its `definition` if that came along. */
function wordsOfTemplate(sent, definition) {
  const valuesOf = (type) =>
    listOf(listOf(sent.components).find((part) => part.type.toUpperCase() === type)?.parameters);
  if (!definition) return lines(valuesOf('BODY').map(({ text }) => text));

  const filled = ({ type, text }) => {
    const named = valuesOf(type).map((value, at) => [value.parameter_name ?? at + 1, value.text]);
    return text && fillTemplate(text, Object.fromEntries(named));
  };
  return lines(listOf(definition.components).map(filled));
}

/** A message as a business sends it, which differs from a customer's in these kinds. */
export function readSentBody(message, definition) {
  const { type = 'text', [type]: content } = message;
  if (type === 'interactive') return bodyOr(type, () => ({ text: wordsOfInteractive(content) }));
  if (type === 'template')
    return bodyOr(type, () => ({ text: wordsOfTemplate(content, definition) }));
  // A file on the sender's own host, which we do not fetch from.
  if (content?.link)
    return bodyOr(type, () => ({
      text: content.caption,
      content: { type: 'link', url: content.link },
    }));
  return readBody({ ...message, type });
}
