import { invalid, ApiError } from '../core/errors.js';

/** Any error as the refusal that a client is told. What we did not expect is logged, not shown. */
export function asApiError({ log }, error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError(413, 'too_large');
  if (error.statusCode === 404) return new ApiError(404, 'not_found');
  if (error.statusCode < 500) return invalid('invalid_input', { problem: error.message });
  log.error({ err: error }, 'a request failed');
  return new ApiError(500, 'server_error');
}

export const answerError = (context) => (error, _request, reply) => {
  const apiError = asApiError(context, error);
  if (apiError.details.retryAfter) reply.header('retry-after', apiError.details.retryAfter);
  return reply.code(apiError.status).send(apiError.toJSON());
};
