export const notificationErrors = {
  no_telegram_bot: 'Your organization has no Telegram bot. Ask your administrator to connect one.',
  no_whatsapp_number:
    'Your organization has no WhatsApp number. Ask your administrator to connect one.',
  alerts_not_linked: 'Link WhatsApp or Telegram first.',
  alert_window_closed:
    "Send any message to the shop's WhatsApp number first, or ask your administrator to choose a template for alerts.",
  alert_cap_reached:
    "Today's WhatsApp alerts are used up. Send any message to the shop's number to get them again.",
  alert_cap_invalid: 'The daily cap is a whole number from 0 to 10,000.',
  alert_template_not_whatsapp: 'Only a WhatsApp account has a template for alerts.',
  alert_template_unfit:
    'No approved template named "{{name}}" fits an alert. It takes text alone, with at most one blank, in its body.',
};
