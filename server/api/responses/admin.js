import * as z from 'zod';
import { channelKinds } from '../../../rules/channels.js';
import { agentSchema } from './agents.js';
import { deviceSchema } from './auth.js';
import { importProgress } from './channelAccounts.js';
import { id, record, time } from './fields.js';

export const reviewedAgentSchema = agentSchema.extend({
  twoStep: z.boolean(),
  hasTemporaryPassword: z.boolean(),
  locked: z.boolean(),
  devices: z.array(deviceSchema.omit({ isCurrent: true })),
});

export const agentWithPasswordSchema = agentSchema.extend({ temporaryPassword: z.string() });

export const auditEntrySchema = record({
  id,
  createdAt: time,
  action: z.string(),
  by: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
});

const account = record({
  id,
  webhookPath: z.string(),
  kind: z.enum(channelKinds),
  name: z.string(),
  externalId: z.string().nullable(),
  problem: z.string().nullable(),
  problemDetail: z.string().nullable(),
  warning: z.string().nullable(),
  importing: importProgress,
  historyFailure: z.string().nullable(),
  removed: z.boolean(),
});

const dashboard = record({
  callbackUrl: z.string().nullable(),
  verifyToken: z.string().nullable(),
  fields: z.array(z.string()),
}).nullable();

export const consentSchema = record({ url: z.string(), redirectUrl: z.string() });

export const accountWithNotesSchema = account.extend({ notes: z.array(z.string()) });

export const savedAccountSchema = accountWithNotesSchema.extend({
  dashboard,
  consent: consentSchema.nullable(),
});

export const reviewedAccountSchema = account.extend({
  settings: z.record(z.string(), z.unknown()),
  dashboard,
  lastMessageAt: time.nullable(),
});

const question = record({
  setting: z.string(),
  message: z.string(),
  isSecret: z.boolean(),
  isYesNo: z.boolean(),
  choices: z.array(z.string()).nullable(),
});

export const channelKindsSchema = record({
  publicUrl: z.string().nullable(),
  isSimulated: z.boolean(),
  kinds: z.array(record({ kind: z.enum(channelKinds), questions: z.array(question) })),
});

const rowProblem = z.looseObject({ row: z.int(), code: z.string(), message: z.string() });
const text = z.string().nullable();

export const importOutcomeSchema = record({
  added: z.int(),
  existing: z.int(),
  refused: z.array(rowProblem),
  doubtful: z.array(rowProblem),
  columns: z.array(record({ header: z.string(), field: text })),
  preview: z.array(record({ name: text, phoneE164: text, address: text, notes: text })),
});

export const backupSchema = record({
  isScheduled: z.boolean(),
  lastGoodAt: time.nullable(),
  lastFailedAt: time.nullable(),
});

export const businessOwnerSchema = record({
  id,
  name: text,
  username: text,
  mayReply: z.boolean(),
  approved: z.boolean(),
});
