import * as z from 'zod';
import { personName } from './fields.js';
import { asciiDigits, codePoints } from './text.js';

export const roles = ['agent', 'lead'];

export const orgCode = z
  .string('code_required')
  .trim()
  .toLowerCase()
  .min(1, 'code_required')
  .max(64);

export const email = z
  .string('email_invalid')
  .trim()
  .toLowerCase()
  .max(254, 'email_invalid')
  .regex(/^[^\s@]+@[^\s@]+$/, 'email_invalid');

export const newPassword = z
  .string('password_required')
  .refine((text) => codePoints(text) >= 10 && codePoints(text) <= 128, 'password_length');

const password = z.string('password_required').min(1, 'password_required').max(1024);

/** A code without the spaces, dashes and capitals that it may be shown or typed with. */
export const bareCode = (text) =>
  asciiDigits(text)
    .toLowerCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');

const typedCode = (missing) =>
  z.string(missing).max(64, 'two_step_invalid').transform(bareCode).refine(Boolean, missing);

/** Six digits from an authenticator app, or a recovery code. */
export const twoStepCode = typedCode('two_step_required');

export const signInForm = z.object({ orgCode, email, password });

export const passwordForm = z.object({ password });

export const twoStepForm = z.object({ code: twoStepCode });

export const recoveryForm = z.object({ code: typedCode('recovery_code_required') });

export const passwordChange = z.object({ password, newPassword });

export const profileForm = z.object({ displayName: personName });

const ADDRESS = /^(?:(https?):\/\/)?([^\s/?#@\\:]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;

/** A server's origin from its name, or from any address copied out of its web app. */
export const serverAddress = ({ allowsHttp }) =>
  z
    .string('server_invalid')
    .trim()
    .toLowerCase()
    .regex(ADDRESS, 'server_invalid')
    .transform((text) => {
      const [, scheme = 'https', host, port = ''] = ADDRESS.exec(text);
      return `${scheme}://${host}${port}`;
    })
    .refine((origin) => allowsHttp || origin.startsWith('https:'), 'server_not_https');
