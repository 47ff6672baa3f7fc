export const followUpErrors = {
  title_required: 'Enter a title',
  title_too_long: 'Use up to 200 characters',
  date_invalid: 'Choose a valid date',
  due_required: 'Choose a due date and time',
  owner_disabled: 'Choose someone who still has access',
};
