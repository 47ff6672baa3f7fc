import * as z from 'zod';
import { agentSchema, organizationSchema } from './agents.js';
import { id, record, time } from './fields.js';

export const signInStateSchema = record({
  agent: agentSchema,
  organization: organizationSchema,
  nextStep: z.enum(['password', 'twoStep']).nullable(),
});

export const renewedSignInSchema = signInStateSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
});

export const newSignInSchema = renewedSignInSchema.extend({
  signOutKey: z.string(),
  deviceKey: z.string().nullable(),
});

export const deviceSchema = record({
  id,
  deviceName: z.string().nullable(),
  address: z.string().nullable(),
  createdAt: time,
  lastActiveAt: time,
  isCurrent: z.boolean(),
});

export const passwordChangeSchema = record({ clientId: z.string().nullable() });

export const twoStepStateSchema = record({
  isOn: z.boolean(),
  isRequired: z.boolean(),
  recoveryCodesLeft: z.int(),
});

export const authenticatorKeySchema = record({ key: z.string(), uri: z.string() });

export const recoveryCodesSchema = record({ recoveryCodes: z.array(z.string()) });

export const twoStepTurnedOnSchema = signInStateSchema.extend(recoveryCodesSchema.shape);
