/** Doubles with each failure, and is spread out so that phones do not all return at once. */
export const backOffMs = ({ firstWaitMs, longestWaitMs }, failures) =>
  Math.min(longestWaitMs, firstWaitMs * 2 ** failures) * (0.5 + Math.random() / 2);

/** No answer, or only a proxy's. */
export const isUnreachable = ({ status }) => [0, 502, 503, 504].includes(status);

/** The server has judged the request itself, so sending it again unchanged cannot help. */
export const isRefusal = ({ status, code }) =>
  status === 413 ||
  (status >= 400 && status < 500 && ![401, 408, 429].includes(status) && code !== 'server_error');
