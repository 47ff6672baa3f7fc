import * as z from 'zod';
import { alertChannels, alertObstacles } from '../../../rules/alerts.js';
import { id, record, time } from './fields.js';

const channel = z.enum(alertChannels);
const reach = {
  by: z.enum([...alertChannels, 'app']).nullable(),
  obstacle: z.enum(alertObstacles).nullable(),
};

export const alertsSchema = record({
  channels: z.array(channel),
  link: record({
    channel,
    name: z.string(),
    worksUntil: time.nullable(),
    failure: z.string().nullable(),
  }).nullable(),
  ...reach,
});

export const reachSchema = record({ agentId: id, displayName: z.string(), ...reach });

const code = { code: z.string(), url: z.string(), expiresAt: time };

export const linkCodeSchema = record({ ...code, to: z.string() });

export const alertTemplateSchema = record({
  template: z.string().nullable(),
  dailyCap: z.int(),
  sentToday: z.int(),
});

export const alertTemplateChoicesSchema = alertTemplateSchema.extend({
  choices: z.array(record({ name: z.string(), text: z.string(), languages: z.array(z.string()) })),
});

export const telegramAlertsSchema = record({
  available: z.boolean(),
  linkedTo: z.string().nullable(),
});

export const telegramCodeSchema = record({ ...code, bot: z.string() });
