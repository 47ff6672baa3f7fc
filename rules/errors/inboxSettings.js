export const inboxSettingsErrors = {
  time_invalid: 'Enter a time such as 08:30',
  too_many_spans: 'A day takes up to 4 sets of hours',
  holiday_invalid: 'Enter a holiday as a date such as 2027-02-06',
  too_many_holidays: 'There can be up to 366 holidays',
  away_reply_required: 'Write the away reply, or turn it off',
  away_reply_too_long: 'An away reply takes up to 1,000 characters',
  answer_time_invalid: 'The time to answer is from 1 minute to a week, in whole minutes',
};
