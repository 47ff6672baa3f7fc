import { adminErrors } from './admin.js';
import { channelErrors } from './channels.js';
import { conversationErrors } from './conversations.js';
import { customerErrors } from './customers.js';
import { followUpErrors } from './followUps.js';
import { generalErrors } from './general.js';
import { inboxSettingsErrors } from './inboxSettings.js';
import { messageErrors } from './messages.js';
import { notificationErrors } from './notifications.js';
import { orderErrors } from './orders.js';
import { platformErrors } from './platforms.js';
import { signInErrors } from './signIn.js';
import { spreadsheetErrors } from './spreadsheets.js';

/** The English text of every error code. `{{name}}` is filled from the error's details. */
export const errorTexts = {
  ...generalErrors,
  ...signInErrors,
  ...adminErrors,
  ...conversationErrors,
  ...inboxSettingsErrors,
  ...channelErrors,
  ...platformErrors,
  ...messageErrors,
  ...customerErrors,
  ...followUpErrors,
  ...orderErrors,
  ...spreadsheetErrors,
  ...notificationErrors,
};

/** As in the app's translations, `details.context` chooses a variant of the text. */
export const errorText = (code, details = {}) =>
  (errorTexts[`${code}_${details.context}`] ?? errorTexts[code]).replace(
    /{{(\w+)}}/g,
    (_, name) => details[name],
  );
