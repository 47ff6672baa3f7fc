export const deal = {
  section: 'Deals',
  none: 'No deals yet',
  add: 'Add deal',
  edit: 'Edit deal',
  amount: 'Amount ({{currency}})',
  stage: 'Stage',
  stages: { new: 'New', negotiating: 'Negotiating', won: 'Won', lost: 'Lost' },
  expectedClose: 'Expected close date',
  noneAtStage: 'No deals at this stage',
  addHint: 'Add a deal from a customer’s page.',
};

export const task = {
  section: 'Tasks',
  none: 'No tasks yet',
  add: 'Add task',
  edit: 'Edit task',
  due: 'Due',
  reminder: 'The assignee is reminded at this time.',
  past: 'This time has passed, so there will be no reminder.',
  assignee: 'Assignee',
  done: 'Done',
  overdue: 'Overdue',
  views: { mine: 'Mine', overdue: 'Overdue', today: 'Today' },
  noneIn: {
    mine: 'You have no open tasks',
    overdue: 'Nothing is overdue',
    today: 'Nothing is due today',
  },
  addHint: 'Add a task from a customer’s page.',
};
