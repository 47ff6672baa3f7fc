import * as z from 'zod';
import { codePoints } from './text.js';

export const NAME_LENGTH = 80;

export const id = z.string().min(1).max(64);

export const clientId = z.string().min(1).max(64);

// The space bar of a Khmer keyboard types a zero-width space, which `trim` leaves.
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

const requiredText = (longest, whenEmpty, whenLong) =>
  z
    .string(whenEmpty)
    .trim()
    .normalize('NFC')
    .min(1, { error: whenEmpty, abort: true })
    .refine((text) => VISIBLE.test(text), whenEmpty)
    .refine((text) => codePoints(text) <= longest, whenLong);

export const personName = requiredText(NAME_LENGTH, 'name_required', 'name_too_long');

/** A deal's or task's title, or the name of an order's item. */
export const shortText = (whenEmpty) => requiredText(200, whenEmpty, 'title_too_long');

/** Free text that is null when blank. */
export const optionalText = (longest, whenLong) =>
  z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => codePoints(text) <= longest, whenLong)
    .transform((text) => text || null)
    .nullish();

export const address = optionalText(500, 'address_too_long');

export const typedPhone = z.string('phone_invalid').max(100, 'phone_invalid');

const unlessBlank = (value) => (value === '' ? undefined : value);

/** A query parameter that may be left out or left blank. */
export const optionalParameter = (schema) => z.preprocess(unlessBlank, schema.optional());

export const pageLimit = (usual) =>
  z.preprocess(unlessBlank, z.coerce.number().int().min(1).max(100).default(usual));

export const pageQuery = z.object({
  limit: pageLimit(30),
  cursor: optionalParameter(z.string().max(1000)),
});

export const searchQuery = optionalParameter(z.string().max(200));

export const idParameter = z.object({ id: z.string() });
