import * as z from 'zod';
import { channelKinds } from '../../../rules/channels.js';
import { id, money, record, time } from './fields.js';

const date = z.iso.date();
const measure = z.number().nullable();

const shape = {
  newChats: z.int(),
  replies: z.int(),
  answers: z.int(),
  medianReplySeconds: measure,
  p90ReplySeconds: measure,
  answeredInTime: measure,
  orders: z.int(),
  sales: money,
  conversion: measure,
};

const figures = record(shape, 'Figures');

export const reportSchema = record({
  from: date,
  to: date,
  answerWithinMinutes: z.int().nullable(),
  team: figures,
  previous: record({ from: date, to: date, team: figures }),
  agents: z.array(record({ agentId: id, displayName: z.string(), ...shape })),
  channels: z.array(record({ channel: z.enum(channelKinds), ...shape })),
  days: z.array(record({ date, ...shape })),
  hours: z.array(figures).length(168),
});

export const presentLoadSchema = record({
  waiting: z.int(),
  notSent: z.int(),
  longestWaitingSince: time.nullable(),
  agents: z.array(record({ agentId: id.nullable(), chats: z.int(), waiting: z.int() })),
});
