import * as z from 'zod';

export const secret = z.string('is missing').trim().min(1, 'is missing');

/** Platform ids are often pasted into JSON as numbers; one too long to survive that is refused. */
export const numericId = z
  .union([z.string().trim(), z.int().transform(String)], {
    error: ({ input }) =>
      input === undefined ? 'is missing' : 'must be given as a string of digits',
  })
  .pipe(z.string().regex(/^\d+$/, 'must be digits only'));

export const accountSettings = (shape) =>
  z.strictObject({
    ...shape,
    apiBase: z
      .url({ protocol: /^https?$/ })
      .transform((url) => url.replace(/\/+$/, ''))
      .optional(),
  });

export const listOf = (value) => (Array.isArray(value) ? value : []);

export const isSecretSetting = (name) => /token|secret/i.test(name);
