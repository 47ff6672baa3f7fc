export const generalErrors = {
  invalid_input: 'Invalid input: {{problem}}',
  invalid_cursor: 'That page cursor is not valid',
  not_found: 'Not found',
  no_web_build: 'The web app is not built; run: npm run build',
  too_many_requests: 'Too many requests. Try again in {{retryAfter}} seconds.',
  too_large: 'That is too large to send',
  too_many_frames: 'Too much was sent at once. Send it again in a moment.',
  events_expired: 'Those events are no longer kept; load the lists again',
  server_error: 'Something went wrong on the server. Try again.',
};
