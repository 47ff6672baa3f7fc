export const push = {
  newMessage: 'New message',
  late: 'Waiting longer than the time to answer. See Late in the Inbox for any others.',
  assigned: 'Assigned to you',
  mentioned: 'You were mentioned in a note',
  mentionedIn: 'Note: {{text}}',
  summary_one: '{{count}} chat needs you',
  summary_other: '{{count}} chats need you',
  taskDue: 'A task is due',
  followUp: 'Follow up with {{name}}',
  reply: 'Reply',
  replyHint: 'Reply to the customer',
  send: 'Send',
  unsent: 'Your reply was not sent',
  unsentTo: 'Your reply to {{name}} may not have arrived. Open the chat to see why.',
  unsentOffline: 'It goes out when the app next reaches the server.',
  channels: { chats: 'Chats', reminders: 'Task reminders' },

  title: 'Notifications',
  everywhere: 'On all your devices',
  needsConnection: 'Changing these needs a connection',
  notSaved: 'Not saved. {{reason}}',
  switches: {
    pushEnabled: 'Notify me',
    mine: 'Messages in my chats',
    unassigned: 'Messages in unassigned chats',
    assigned: 'Chats given to me',
    mention: 'Mentions',
    reminder: 'Task reminders',
    hideText: 'Hide message text',
  },
  sound: 'Sound',
  soundDetail: 'In this browser, while the app is open',

  allow: 'Allow',
  notNow: 'Not now',
  openSettings: 'Open settings',
  permission: {
    unasked: 'Get notified when a customer writes.',
    denied: 'Notifications are blocked on this phone. The app still updates while it is open.',
    deniedInBrowser:
      'Notifications are blocked in this browser. Allow them in the site settings, beside the address. The app still updates while it is open.',
    unsupported:
      'This browser cannot show notifications here. The app still updates while it is open.',
  },

  stay: {
    title: 'Stay connected',
    detail: 'Messages arrive at once. Uses a little more battery.',
    question: 'Stay connected?',
    explanation:
      'Team Inbox keeps running in the background, so you hear from customers at once. It shows a quiet notice and uses a little more battery.',
    accept: 'Turn on',
    running: 'Listening for customers',
  },
  obstacles: {
    battery: 'Battery optimization',
    batteryDetail: 'Turn it off for Team Inbox, or Android may cut the connection.',
    maker: 'Background limits',
    makerDetail: 'This phone has its own. Let Team Inbox start and keep running.',
    alarms: 'Reminders on time',
    alarmsDetail: 'Allow alarms and reminders, or they may come late.',
  },
};
