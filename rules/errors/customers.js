export const customerErrors = {
  name_required: 'Enter a name',
  name_too_long: 'Use a name of up to 80 characters',
  phone_invalid: 'Enter a valid phone number',
  address_too_long: 'Use an address of up to 500 characters',
  notes_too_long: 'Use notes of up to 2,000 characters',
  source_required: 'Choose how the customer made contact',
  phone_taken: '{{name}} already has this number',
  merge_needs_lead: 'Only a lead can merge a customer who has a phone number',
  merge_into_self: 'A customer cannot be merged into themselves',
  customer_has_orders: 'A customer who has orders cannot be deleted',
  customer_has_conversations: 'A customer who has conversations cannot be deleted',
};
