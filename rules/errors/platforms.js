// What one platform's own rules refuse.
export const platformErrors = {
  // `message` is the platform's own reason, which comes in English.
  refused: 'The platform refused this reply: {{message}}',
  refused_window: 'Too long has passed since the customer last wrote. “{{message}}”',
  refused_recipient: 'The customer has blocked the shop, or cannot be reached here. “{{message}}”',
  refused_marketing: 'WhatsApp is holding back marketing messages to this customer. “{{message}}”',
  refused_file: 'The platform did not take this file. “{{message}}”',
  refused_template: 'WhatsApp does not take this template as it is. “{{message}}”',
  refused_rules:
    'TikTok allows only so many replies, for a limited time. Wait for the customer to write again. “{{message}}”',
  refused_account: "The shop's account cannot send. Tell your administrator. “{{message}}”",
  tiktok_app_only: 'TikTok takes an answer to this only in its own app',
  held_by_other_app: 'Another app is answering this chat, so Messenger refused the reply',
  control_refused:
    "Meta did not hand this chat over. Ask your administrator to let this app take control, in the Page's conversation routing. Meta says: {{reason}}",
  business_window_closed: "Telegram takes replies here for 24 hours after the customer's message",
  business_chat_not_shared: "The account's owner has not shared this chat with the bot",
  business_disconnected: "The account's owner has detached the bot, or does not let it reply",
  business_not_approved: "The account's owner is no longer approved by your administrator",
  owners_telegram_only: 'Only a Telegram bot has Business owners',
  owner_unknown: 'Nobody called "{{owner}}" has attached this bot; give their user id',
  template_needs_photo: 'This template needs a photo',
  template_needs_video: 'This template needs an MP4 video',
  template_needs_file: 'This template needs a PDF document',
  template_coupon_too_long: 'Use up to 20 characters in a coupon code',
};
