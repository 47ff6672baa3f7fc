export const labels = {
  title: 'Labels',
  one: 'Label',
  done: 'Done',
  empty: 'No labels yet',
  emptyHint: 'Labels sort conversations into groups, such as Wholesale or Complaint.',
  askLead: 'A lead can add labels in Settings.',
  add: 'Add label',
  edit: 'Edit label',
  name: 'Name',
  tone: 'Colour',
  tones: { cyan: 'Blue', green: 'Green', orange: 'Orange', rose: 'Pink', grey: 'Grey' },
  deleteText: 'It is taken off every conversation that has it.',
};
