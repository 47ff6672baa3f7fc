import pino from 'pino';

/** Logs go to standard error. An error's other fields can hold tokens or rows, so they stay out. */
export const createLog = (level) =>
  pino(
    {
      level,
      base: null,
      serializers: { err: ({ name, code, message, stack }) => ({ name, code, message, stack }) },
    },
    pino.destination({ dest: 2, sync: true }),
  );
