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
  template('spring_sale', 'en', [body('Half price this week.')], { status: 'PENDING' }),
];

const PAGE = 4;
const SLOT = /{{(\w+)}}/g;

export function listTemplates({ account: { templates = usualTemplates }, query }) {
  const start = Number(query.after ?? 0);
  const next = start + PAGE < templates.length ? 'https://graph.facebook.com/next' : undefined;
  return {
    data: templates.slice(start, start + PAGE),
    paging: { cursors: { before: String(start), after: String(start + PAGE) }, next },
  };
}

/** The words of a template that is being sent. `refuse(code, details)` throws. */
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

  return known.components
    .flatMap(({ type, text, buttons }) => {
      if (text) return fill(text, (given) => given.type === type.toLowerCase());
      if (!buttons) refuse(132012, 'header: Format mismatch, expected IMAGE');
      return buttons.map(({ text: label, url }, at) =>
        url ? fill(`${label}: ${url}`, ({ index }) => index === String(at)) : `[${label}]`,
      );
    })
    .join('\n');
}
