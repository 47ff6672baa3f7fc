export const channelErrors = {
  bad_signature: 'The signature is wrong or missing',
  bad_handshake: 'The verify token is wrong',
  outcome_unknown: 'May not have been delivered',
  platform_unreachable: 'The platform could not be reached',
  discarded: 'Discarded before it was sent',
  number_has_new_holder:
    'Somebody else now writes from this number. Open their chat, and merge the two if they are one person.',
  number_given_up:
    "This chat's number is now another customer's. Start a new chat from the customer's page.",
  account_removed: 'This account is no longer connected',
};
