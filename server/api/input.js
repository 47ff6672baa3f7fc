import { parse } from '../core/errors.js';

/** Routes declare their input as zod schemas, and get it parsed. */
export function acceptJson(app) {
  app.setValidatorCompiler(({ schema }) => (input) => {
    try {
      return { value: parse(schema, input ?? {}) };
    } catch (error) {
      return { error };
    }
  });

  // Many clients send the JSON content type on a POST that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
