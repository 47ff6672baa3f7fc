import * as z from 'zod';
import { codePoints } from './text.js';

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

export const signInForm = z.object({
  orgCode,
  email,
  password: z.string('password_required').min(1, 'password_required').max(1024),
});
