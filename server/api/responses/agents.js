import * as z from 'zod';
import { defaultNotificationSettings } from '../../../rules/notifications.js';
import { roles } from '../../../rules/signIn.js';
import { id, record, version } from './fields.js';

export const agentSchema = record(
  {
    id,
    orgId: id,
    displayName: z.string(),
    email: z.string(),
    role: z.enum(roles),
    isAdmin: z.boolean(),
    avatarUrl: z.string().nullable(),
    pushEnabled: z.boolean(),
    notifications: z.record(z.enum(Object.keys(defaultNotificationSettings)), z.boolean()),
    hasTelegramAlerts: z.boolean(),
    away: z.boolean(),
    disabled: z.boolean(),
    version,
  },
  'Agent',
);

export const organizationSchema = record(
  {
    id,
    code: z.string(),
    name: z.string(),
    country: z.string(),
    timezone: z.string(),
    currency: z.string(),
    requireTwoStep: z.boolean(),
  },
  'Organization',
);

export const meSchema = agentSchema.extend({ organization: organizationSchema });

export const movedSchema = record({ moved: z.int() });
