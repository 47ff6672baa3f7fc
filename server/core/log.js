import pino from 'pino';

// A full disk or a closed pipe under the log costs its lines, and not the process.
process.stderr.on('error', () => {});

/** Logs go to standard error. An error's other fields can hold tokens or rows, so they stay out. */
export const createLog = (level) =>
  pino(
    {
      level,
      base: null,
      serializers: { err: ({ name, code, message, stack }) => ({ name, code, message, stack }) },
    },
    process.stderr,
  );
