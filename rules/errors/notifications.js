export const notificationErrors = {
  no_telegram_bot: 'Your organization has no Telegram bot. Ask your administrator to connect one.',
};
