import { pageOf } from './graph.js';

const body = (text) => ({ type: 'BODY', text });
const template = (name, language, components, more) => ({
  name,
  language,
  status: 'APPROVED',
  category: 'UTILITY',
  parameter_format: 'POSITIONAL',
  components,
  ...more,
});

/** Every simulated account has these, unless it is given `templates` of its own. */
export const usualTemplates = [
  template('order_ready', 'en', [body('Hello {{1}}, your order {{2}} is ready for pickup.')]),
  template('order_ready', 'vi', [body('Chào {{1}}, đơn hàng {{2}} của bạn đã sẵn sàng.')]),
  template(
    'follow_up',
    'en',
    [
      body('Hi {{customer_name}}, we are sorry we missed you. Can we still help?'),
      { type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text: 'Yes, please' }] },
    ],
    { parameter_format: 'NAMED' },
  ),
  template('shipped', 'en', [
    { type: 'HEADER', format: 'TEXT', text: 'Order {{1}}' },
    body('Your parcel left us today and should arrive by {{1}}.'),
    { type: 'FOOTER', text: 'Thank you for your order' },
    {
      type: 'BUTTONS',
      buttons: [{ type: 'URL', text: 'Track', url: 'https://example.com/t/{{1}}' }],
    },
  ]),
  template('new_arrivals', 'en', [{ type: 'HEADER', format: 'IMAGE' }, body('New teas are in.')]),
  template('invoice', 'en', [{ type: 'HEADER', format: 'DOCUMENT' }, body('Invoice {{1}}.')]),
  template('how_to_brew', 'en', [{ type: 'HEADER', format: 'VIDEO' }, body('How to brew it.')]),
  template('coupon', 'en', [
    body('Here is 10% off your next order.'),
    { type: 'BUTTONS', buttons: [{ type: 'COPY_CODE', text: 'Copy offer code' }] },
  ]),
  template(
    'sign_in_code',
    'en',
    [
      body('{{1}} is your verification code.'),
      {
        type: 'BUTTONS',
        buttons: [{ type: 'URL', text: 'Copy code', url: 'https://www.whatsapp.com/otp/{{1}}' }],
      },
    ],
    { category: 'AUTHENTICATION' },
  ),
  template('spring_sale', 'en', [body('Half price this week.')], { status: 'PENDING' }),
];

const PAGE = 4;
const SLOT = /{{(\w+)}}/g;

export const listTemplates = ({ account: { templates = usualTemplates }, query }) =>
  pageOf(templates, query, PAGE);

/** The words of a template that is being sent, and its header's file. `refuse(code, details)` throws. */
export function renderTemplate({ templates = usualTemplates }, sent, refuse) {
  const known = templates.find(
    ({ name, language, status }) =>
      name === sent.name && language === sent.language?.code && status === 'APPROVED',
  );
  if (!known) refuse(132001, `template name (${sent.name}) does not exist in that language`);

  function fill(text, fits) {
    const parameters = sent.components?.find(fits)?.parameters ?? [];
    if (parameters.length !== new Set(text.match(SLOT)).size)
      refuse(132000, 'number of parameters does not match the expected number');
    if (parameters.some((given) => !given.text || /[\n\t]| {5}/.test(given.text)))
      refuse(132018, 'Param text cannot have new-line/tab characters or more than 4 spaces');
    return text.replace(SLOT, (_slot, name) => {
      const given = parameters[name - 1] ?? parameters.find((one) => one.parameter_name === name);
      return given?.text ?? refuse(100, 'Parameter name is missing or empty');
    });
  }

  function wordsOfButton({ type, text: label, url }, at) {
    const isIt = ({ index }) => index === String(at);
    if (url) return fill(`${label}: ${url}`, isIt);
    if (type !== 'COPY_CODE') return `[${label}]`;
    const { sub_type: kind, parameters = [] } = sent.components?.find(isIt) ?? {};
    const code = kind === 'copy_code' && parameters[0]?.coupon_code;
    return code ? `${label}: ${code}` : refuse(131008, 'buttons: copy_code requires a coupon_code');
  }

  const { format = 'TEXT' } = known.components.find(({ type }) => type === 'HEADER') ?? {};
  const header = sent.components?.find(({ type }) => type === 'header')?.parameters[0];
  if (format !== 'TEXT' && header?.type !== format.toLowerCase())
    refuse(132012, `header: Format mismatch, expected ${format}`);

  const lines = known.components.flatMap(({ type, text, buttons = [] }) =>
    text ? fill(text, (given) => given.type === type.toLowerCase()) : buttons.map(wordsOfButton),
  );
  return { text: lines.join('\n'), header: format === 'TEXT' ? undefined : header };
}
