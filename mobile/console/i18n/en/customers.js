export default {
  importing: {
    title: 'Import customers',
    about:
      'An Excel or CSV file with a name and a phone column. You see what it would do before anything is stored. A known number is never added twice.',
    choose: 'Choose a file',
    another: 'Choose another file',
    would:
      '{{name}}: {{added}} to add, {{existing}} already known, {{refused}} refused. Nothing is stored yet.',
    done: 'Imported: {{added}} added, {{existing}} already known, {{refused}} refused.',
    columns: 'Columns',
    fields: {
      id: 'record id',
      name: 'name',
      phone: 'phone',
      address: 'address',
      notes: 'notes',
      source: 'source',
      unused: 'not used',
    },
    first: 'The first new customers',
    refused: 'Refused rows',
    doubtful: 'Added, but check the number',
    row: 'Row {{row}}: {{cause}}',
    more: 'Show more ({{left}} left)',
    source: 'How they made contact, where the file does not say',
    store: 'Import',
  },
  exporting: {
    title: 'Export customers',
    about:
      'Every customer, with phone, address and notes. The export is recorded in the audit log.',
    xlsx: 'Excel file',
    csv: 'CSV file',
  },
  erasing: {
    title: 'Erase a customer',
    about: 'For someone who asks to be forgotten. It cannot be undone.',
    search: 'Find by name or phone',
    question: 'Erase {{name}}?',
    goes: 'Their name, numbers, addresses, notes, messages, files, deals and tasks are deleted, here and on the team’s devices. Backups made earlier still hold them.',
    stays:
      'Their chats and orders remain as “Erased customer”, so totals and points do not change.',
    sure: 'I understand that this cannot be undone',
    erase: 'Erase for good',
    done: 'The customer was erased',
  },
};
