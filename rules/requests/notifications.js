import * as z from 'zod';
import { defaultNotificationSettings } from '../notifications.js';

const switches = ['pushEnabled', ...Object.keys(defaultNotificationSettings)];

export const notificationChanges = z.strictObject(
  Object.fromEntries(switches.map((name) => [name, z.boolean().optional()])),
);
