export const channelHealth = {
  titles: {
    reconnect: '{{channel}} needs reconnecting',
    consent: '{{channel}} is not connected yet',
    restricted: '{{channel}} is refusing replies',
    unreachable: '{{channel}} cannot be reached',
    removed: '{{channel}} was disconnected',
  },
  details: {
    credentials: 'Replies from {{name}} cannot be sent. Tell your administrator.',
    subscription: 'Messages to {{name}} may not arrive. Tell your administrator.',
    consent: 'The owner of {{name}} still has to allow access.',
    removed: 'You can read this chat, but {{name}} can no longer reply.',
  },
};
