export const alerts = {
  title: 'With the phone locked',
  reached: 'You will be reached, on {{channel}}.',
  reachedUntil:
    "You will be reached on {{channel}} until {{time}}. Each message that you send to the shop's number gives 24 more hours.",
  reachedByApp: 'You will be reached, as long as your Android phone stays connected.',
  notReached: 'You will not be reached.',
  obstacles: {
    signedOut: 'Sign in again.',
    notificationsOff: 'Notifications for your chats are off.',
    away: 'Alerts pause while you are away.',
    notLinked: 'One step is missing.',
    noChannel: "Ask your administrator to connect the shop's WhatsApp number or Telegram bot.",
    accountProblem: "The shop's {{channel}} account cannot send. Tell your administrator.",
    windowClosed:
      "Write to the shop's WhatsApp number for 24 more hours of alerts, or ask your administrator to choose a template.",
    capReached:
      "Today's WhatsApp alerts are used up. Write to the shop's number to get them again.",
    lastFailed: '{{channel}} did not deliver the last alert: {{reason}}',
  },
  steps: {
    turnOn: 'Turn notifications on',
    stay: 'Turn on Stay connected',
    link: 'Link {{channel}}',
    write: 'Write to the shop',
  },

  telegram: {
    title: 'Telegram alerts',
    orSend: 'Open Telegram and tap Start, or send this code to {{to}}:',
  },
  whatsapp: {
    title: 'WhatsApp alerts',
    orSend: 'Open WhatsApp and tap Send, or send this code to {{to}}:',
  },
  detail: 'Be told on your own {{channel}} when you miss a notification',
  instead: 'Get your alerts on {{channel}} instead',
  explanation:
    'When you miss a notification, the shop tells you on your own {{channel}}. Alerts never quote a customer, and pause while you are away.',
  open: 'Open {{channel}}',
  scan: "Scan with your phone's camera",
  worksUntil: 'Works once, until {{time}}',
  newCode: 'New code',
  linkedTo: 'Linked to {{name}}',
  done: 'Done',
  unlink: 'Unlink',
  unlinkQuestion: 'Unlink {{channel}}?',
  unlinkText: 'Alerts will no longer be sent to your {{channel}}.',

  test: 'Send me a test',
  testBody: 'This is a test. Notifications arrive here.',
  testSent: 'A test is on its way to your {{channel}}.',
  testShown: 'A test notification was shown on this device.',
  testBlocked: 'This device does not allow notifications yet.',

  team: {
    title: 'Who can be reached',
    all: 'Everybody on the team',
    unreached: 'Not reached: {{names}}',
    yes: 'Reached',
    no: 'Not reached',
    obstacles: {
      signedOut: 'Signed in nowhere',
      notificationsOff: 'Has turned notifications off',
      away: 'Away',
      notLinked: 'No alerts linked, and no phone that stays connected',
      accountProblem: "The shop's account cannot send",
      windowClosed: 'WhatsApp alerts need a template from the administrator',
      capReached: "Today's WhatsApp alerts are used up",
      lastFailed: 'The last alert was not delivered',
    },
  },
};
