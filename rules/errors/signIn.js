export const signInErrors = {
  invalid_credentials: 'Wrong organization code, e-mail or password',
  sign_in_required: 'Sign in again',
  account_disabled: 'Your access was removed',
  code_required: 'Enter your organization code',
  email_invalid: 'Enter a valid e-mail address',
  password_required: 'Enter your password',
  password_length: 'Use a password of 10 to 128 characters',
};
