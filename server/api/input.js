import { invalid, parse } from '../core/errors.js';

const validatorOf =
  ({ schema }) =>
  (input) => {
    try {
      return { value: parse(schema, input ?? {}) };
    } catch (error) {
      return { error };
    }
  };

/**
 * Routes declare their input as zod schemas, and get it parsed. Given both of these, Fastify does
 * not load its own, which are some 450 files.
 */
export const compilersFactory = {
  buildValidator: () => validatorOf,
  buildSerializer: () => () => JSON.stringify,
};

export function acceptJson(app) {
  // Many clients send the JSON content type on a POST that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  // Others, such as axios in Node and curl, send the form type.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      done(
        body === ''
          ? null
          : invalid('invalid_input', { problem: 'send the body as application/json' }),
      ),
  );
}
