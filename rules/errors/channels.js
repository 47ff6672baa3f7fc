export const channelErrors = {
  bad_signature: 'The signature is wrong or missing',
  bad_handshake: 'The verify token is wrong',
  outcome_unknown: 'May not have been delivered',
  platform_unreachable: 'The platform could not be reached',
  account_removed: 'This account is no longer connected',
};
