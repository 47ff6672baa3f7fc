export const message = {
  sending: 'Sending',
  sent: 'Sent',
  failed: 'Failed',
  unsupported: 'This kind of message cannot be shown here',
};
