export const entry = {
  delete: 'Delete',
  deleteTitle: 'Delete “{{name}}”?',
};

export const teamwork = {
  whoIsAway: 'Who is away',
  setAway: 'Set {{name}} to Away',
  title: 'Inbox',
  away: 'Away',
  awayMeaning: 'New and reopened conversations go to the others',
  youAreAway: 'You are away.',
  imBack: 'I am back',
  roundRobin: 'Round-robin',
  roundRobinMeaning: 'Share new and waiting conversations among agents who are on',
  reassign: 'Reassign conversations',
  reassignFrom: 'Whose conversations?',
  reassignTo: 'Give the conversations of {{name}} to',
  nobodyHasChats: 'Nobody has a conversation that is not closed.',
  chats_one: '{{count}} conversation',
  chats_other: '{{count}} conversations',
  move: 'Reassign',
  moved_one: '{{count}} conversation reassigned',
  moved_other: '{{count}} conversations reassigned',
};

export const language = { title: 'Language', device: 'Same as this device' };
