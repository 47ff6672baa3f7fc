export const channelHealth = {
  titles: {
    reconnect: '{{channel}} needs reconnecting',
    consent: '{{channel}} is not connected yet',
    restricted: '{{channel}} is refusing replies',
    unreachable: '{{channel}} cannot be reached',
    moved: 'The {{channel}} number has moved',
    warning: 'Meta has warned your {{channel}} Page',
    importing: 'Bringing in recent {{channel}} chats',
    removed: '{{channel}} was disconnected',
  },
  details: {
    credentials: 'Replies from {{name}} cannot be sent. Tell your administrator.',
    subscription: 'Messages to {{name}} may not arrive. Tell your administrator.',
    unreachable:
      'Messages to and from {{name}} are held up. Replies that wait are sent when it is back.',
    consent: 'The owner of {{name}} still has to allow access.',
    moved: '{{name}} is in another business account now. Tell your administrator.',
    warning: '{{name}} may be blocked. Tell your administrator. Meta says: {{warning}}',
    importing_one: '{{count}} conversation from {{name}} so far',
    importing_other: '{{count}} conversations from {{name}} so far',
    removed: 'You can read this chat, but {{name}} can no longer reply.',
  },
};

export const outage = {
  failed_one: '{{count}} {{channel}} reply from {{name}} failed in an outage.',
  failed_other: '{{count}} {{channel}} replies from {{name}} failed in an outage.',
  retryAll: 'Retry all',
  question_one: 'Send {{count}} reply again?',
  question_other: 'Send {{count}} replies again?',
  mayDouble_one: '{{count}} may have been delivered already, and would then arrive twice.',
  mayDouble_other: '{{count}} may have been delivered already, and would then arrive twice.',
  confirm: 'Send again',
  retried_one: '{{count}} reply is on its way',
  retried_other: '{{count}} replies are on their way',
};
