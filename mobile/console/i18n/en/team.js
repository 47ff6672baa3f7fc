export default {
  team: {
    add: 'Add an agent',
    create: 'Create account',
    role: 'Role',
    emailHint: 'They sign in with it. No e-mail is sent.',
    adminHint: 'Can use this console, with two-step sign-in.',
    devices_one: 'signed in on {{count}} device',
    devices_other: 'signed in on {{count}} devices',
    marks: {
      disabled: 'Disabled',
      locked: 'Locked',
      hasTemporaryPassword: 'Temporary password',
      isAdmin: 'Administrator',
      twoStep: 'Two-step',
    },
    actions: {
      unlock: 'Unlock',
      'reset-password': 'Reset password',
      'reset-two-step': 'Reset two-step',
      'sign-out': 'Sign out everywhere',
      enable: 'Enable',
      disable: 'Disable',
    },
    effects: {
      unlock: '{{name}} can try their password again at once.',
      'reset-password':
        '{{name}} is signed out everywhere, and you get a temporary password for them.',
      'reset-two-step': '{{name}} is signed out everywhere, and can then sign in without a code.',
      'sign-out': '{{name}} is signed out on every device, and can sign in again.',
      enable: '{{name}} can sign in again with their old password.',
      disable:
        '{{name}} is signed out at once and their devices are wiped. Their history and points stay.',
    },
    disableTitle: 'Disable {{name}}',
    heir: 'Who gets their open chats and tasks?',
    noHeir: 'Nobody in particular',
    noHeirHint: 'Chats become unassigned, and tasks go to a lead.',
    handOver: 'Give this to {{name}}',
    shownOnce:
      'The password is shown only now. It works for 7 days, and is changed at the first sign-in.',
    temporaryPassword: 'Temporary password',
    address: 'App address',
    qr: 'QR code of the app’s address',
  },
};
