import { createHmac } from 'node:crypto';
import * as z from 'zod';
import { randomToken } from '../../core/secrets.js';
import { secret } from '../fields.js';

/** The settings that belong to the Meta app, whichever product the account is on. */
export const appSettings = {
  appSecret: secret,
  verifyToken: secret.default(() => randomToken(18)),
  graphVersion: z
    .string()
    .regex(/^v\d+\.\d+$/, 'must look like v26.0')
    .optional(),
};

export const appSecretQuestion = {
  setting: 'appSecret',
  message: 'App secret (App Dashboard > App settings > Basic)',
};

/**
 * Meta checks this parameter whenever it is given. Without it, a wrong app secret would show only
 * later, as webhooks that all fail their signature.
 */
export const proofOf = (token, appSecret) => ({
  appsecret_proof: createHmac('sha256', appSecret).update(token).digest('hex'),
});

/** Advice for a refused check: about the app secret, the token, or else `otherwise`. */
export const adviceFor = (tokenName, otherwise) => (error) => {
  if (/require an appsecret_proof/i.test(error.message))
    return 'Switch off "Require app secret" under App settings > Advanced';
  if (/appsecret_proof/i.test(error.message))
    return `appSecret is not the secret of the app that ${tokenName} was made for`;
  return error.problem === 'credentials' ? `${tokenName} is wrong, expired or revoked` : otherwise;
};
