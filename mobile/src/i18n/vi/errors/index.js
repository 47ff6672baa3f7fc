import admin from './admin';
import channels from './channels';
import conversations from './conversations';
import customers from './customers';
import general from './general';
import inboxSettings from './inboxSettings';
import messages from './messages';
import notifications from './notifications';
import platforms from './platforms';
import signIn from './signIn';
import spreadsheets from './spreadsheets';

export const errors = {
  ...general,
  ...signIn,
  ...admin,
  ...conversations,
  ...inboxSettings,
  ...channels,
  ...platforms,
  ...messages,
  ...customers,
  ...spreadsheets,
  ...notifications,
};
