import { invalid, Refusal } from '../core/errors.js';

/** Any error as the refusal that a client is told. What we did not expect is logged, not shown. */
export function asRefusal({ log }, error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal(413, 'too_large');
  if (error.statusCode === 404) return new Refusal(404, 'not_found');
  if (error.statusCode < 500) return invalid('invalid_input', { problem: error.message });
  log.error({ err: error }, 'a request failed');
  return new Refusal(500, 'server_error');
}

export const answerError = (context) => (error, _request, reply) => {
  const refusal = asRefusal(context, error);
  if (refusal.details.retryAfter) reply.header('retry-after', refusal.details.retryAfter);
  return reply.code(refusal.status).send(refusal.toJSON());
};
