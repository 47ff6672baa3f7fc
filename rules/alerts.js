import * as z from 'zod';

/** The shop's own accounts that can carry an alert to an agent's phone. */
export const alertChannels = ['whatsapp', 'telegram'];

export const alertLanguages = ['en', 'vi'];

/** Why an agent would not be reached with the phone locked, in the order of what to fix first. */
export const alertObstacles = [
  'signedOut',
  'notificationsOff',
  'away',
  'notLinked',
  'accountProblem',
  'windowClosed',
  'capReached',
  'lastFailed',
];

/** Any message from the agent opens WhatsApp's reply window, inside which alerts need no template. */
export const isFixedByWriting = (obstacle) => ['windowClosed', 'capReached'].includes(obstacle);

/** Meta bills each template, so a number sends at most this many a day unless told otherwise. */
export const DEFAULT_DAILY_CAP = 50;

export const alertTemplateChoice = z.object({
  template: z.string().trim().min(1).max(512).nullable().optional(),
  dailyCap: z
    .int('alert_cap_invalid')
    .min(0, 'alert_cap_invalid')
    .max(10_000, 'alert_cap_invalid')
    .optional(),
});
