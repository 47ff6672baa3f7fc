const as = (role) => (text) => ({ role, text });
const [button, radio] = [as('button'), as('radio')];
const typing = (text, typed) => ({ text, typed });

const password = typing('twoStep.confirmPassword', 'jasmine kettle 42');
const options = button('conversation.more');
const attach = button('attach.choices');
const save = button('common.save');
const walkIn = button('Lina Tran');
const newLabel = button('labels.add');

/**
 * Every screen of the navigator with its sheets, dialogs and errors, for the browser's tests and
 * the phones'. A stop is the steps that reach it from its screen. A step presses or types into the
 * control whose name starts with `text`: a key of the language files, or words of the shop's own.
 */
export const tour = {
  Inbox: {
    status: [button('filters.status')],
    filters: [button('filters.title')],
    selecting: [
      button('selection.start'),
      button('selection.all'),
      button('selection.actions.assign'),
    ],
  },
  ForYou: {},
  OpeningHours: { week: [as('switch')('hours.weekly'), as('switch')('hours.awayReply')] },
  Conversation: {
    assign: [button('assign.title')],
    status: [button('status.title')],
    options: [options],
    labels: [options, button('labels.title')],
    find: [options, button('search.find')],
    snooze: [options, button('snooze.title')],
    messageActions: [button('message.actions')],
    photo: [button('media.openPhoto')],
    attach: [attach],
    templates: [attach, button('attach.template')],
    templateForm: [attach, button('attach.template'), button('Follow up')],
    templateWithFile: [attach, button('attach.template'), button('Invoice')],
    askOwner: [typing('composer.label', 'Hello'), button('composer.send')],
    askShortcut: [typing('composer.label', '/thankz'), button('composer.send')],
    savedReplies: [typing('composer.label', '/')],
    note: [radio('composer.kinds.note'), typing('composer.noteLabel', '@')],
    newOrder: [button('conversation.newOrder')],
  },
  Contacts: {
    startChat: [walkIn, button('customer.startChat')],
    deleteCustomer: [walkIn, button('customer.delete')],
    noResults: [typing('contacts.search', 'zzz')],
    tasks: [radio('contacts.lists.tasks')],
    deals: [radio('contacts.lists.deals')],
  },
  AddCustomer: { errors: [save] },
  Customer: { merge: [button('customer.mergeWith')] },
  EditCustomer: { merge: [typing('customer.phone', '090 123 4567'), save] },
  DealEditor: { errors: [save] },
  TaskEditor: { assignee: [button('task.assignee')] },
  OrderEditor: { errors: [save] },
  Orders: { days: [button('orders.days')], export: [button('courier.export')] },
  CorrectOrder: {},
  OrderConfirmation: {},
  Order: { cancel: [button('orders.cancel')] },
  Board: {},
  Reports: { dates: [radio('reports.periods.dates')], export: [button('reports.export')] },
  Settings: {
    whoIsAway: [button('teamwork.whoIsAway')],
    reassign: [button('teamwork.reassign')],
    telegramAlerts: [button('alerts.telegram.title')],
    teamReach: [button('alerts.team.title')],
    signOut: [button('account.signOut')],
  },
  Labels: {
    add: [newLabel],
    discard: [newLabel, typing('labels.name', 'VIP'), button('common.close')],
  },
  SavedReplies: { edit: [button('/hours')], delete: [button('/hours'), button('entry.delete')] },
  Profile: {},
  ChangePassword: { errors: [save] },
  Devices: { signOutOthers: [button('devices.signOutOthers')] },
  TwoStep: {
    password: [button('twoStep.setUp')],
    authenticator: [button('twoStep.setUp'), password, button('signIn.continue')],
  },
};

/** What a step's control is called, in the `texts` of one language. */
export function nameIn(texts, { text }) {
  const words = text.split('.').reduce((part, key) => part?.[key], texts) ?? text;
  return new RegExp(`^${words.replace(/[()]/g, '\\$&')}`);
}
