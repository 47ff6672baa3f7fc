import * as z from 'zod';

// Routes declare what they answer with these. The server does not check its own answers: the tests
// do, strictly, and docs/openapi.json is written from them.

export const id = z.string();
export const time = z.iso.datetime();
export const money = z.string().regex(/^-?\d+\.\d{2,4}$/);
export const version = z.int();

/** An object with exactly these fields. With a `name` it is described once, under that name. */
export const record = (shape, name) =>
  name ? z.strictObject(shape).meta({ id: name }) : z.strictObject(shape);

export const pageOf = (item) => record({ items: z.array(item), nextCursor: z.string().nullable() });

/** Values for a route's `schema.response`. */
export const ok = (schema) => ({ 200: schema });
export const created = (schema) => ({ 201: schema });
export const createdOnce = (schema) => ({ 200: schema, 201: schema });
export const noContent = { 204: z.undefined() };
/** A file, a page or plain text. */
export const notJson = { 200: z.undefined() };
