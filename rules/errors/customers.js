export const customerErrors = {
  name_required: 'Enter a name',
  name_too_long: 'Use a name of up to 80 characters',
  phone_invalid: 'Enter a valid phone number',
};
