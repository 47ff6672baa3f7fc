export default {
  organization: {
    code: 'Code for signing in: {{code}}',
    name: 'Shop name',
    country: 'Country',
    timezone: 'Time zone',
    currency: 'Currency',
    requireTwoStep: 'Require two-step sign-in',
    hints: {
      country: 'Two letters, such as VN. For phone numbers typed without a +.',
      timezone: 'Such as Asia/Ho_Chi_Minh. Days and months are cut there.',
      currency: 'Three letters, such as VND or USD.',
      requireTwoStep: 'Signs out whoever lacks it. They set it up as they sign in again.',
    },
    currencyTitle: 'Change the currency to {{currency}}?',
    currencyText: 'Amounts in {{currency}} are not converted: they keep their numbers.',
  },
  backup: {
    title: 'Backup',
    lastGood: 'Last good backup: {{time}}',
    none: 'No backup yet',
    daily: 'The server backs itself up every day.',
    unscheduled: 'Daily backups are off. Set BACKUP_DIR and BACKUP_PASSPHRASE on the server.',
    failed: 'The backup of {{time}} failed. The server’s log says why.',
  },
};
