// How a call to a platform can fail. Any other error means that nobody knows what it did.
import { errorText } from '../../rules/errors/index.js';

/**
 * The platform said no, and would again. The message is its reason; `code` and `subcode` are its own.
 * A common refusal has a `failureCode`, by which the app explains it in the agent's language.
 */
export class PlatformRejection extends Error {
  constructor(message, { code, subcode, failureCode = 'refused' } = {}) {
    super(message);
    this.code = code;
    this.subcode = subcode;
    this.failureCode = failureCode;
  }
}

/**
 * A refusal that is the account's fault, not one message's. `problem` is `credentials`, `restricted`
 * (it may not send), `subscription`, `moved` (it has left the business account in its settings), or
 * `conflict` (another program gets its messages).
 */
export class AccountRejection extends PlatformRejection {
  constructor(problem, message, codes) {
    super(message, { ...codes, failureCode: 'refused_account' });
    this.problem = problem;
  }
}

/** A refusal that the app words itself, and may offer a way out of. */
export class ChatRejection extends PlatformRejection {
  constructor(failureCode, codes) {
    super(errorText(failureCode), { ...codes, failureCode });
  }
}

/** The platform certainly did not take the call, so making it again cannot double anything. */
export class RetryableError extends Error {
  constructor(message, retryAfterMs) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}

const NEVER_CONNECTED = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT)$|CERT/;

/** Keeps only the code of a network error, because its text can hold an address with a token in it. */
export function networkFault(error) {
  const code = typeof error?.code === 'string' ? error.code : (error?.type ?? error?.name);
  const neverConnected = NEVER_CONNECTED.test(code) || error?.syscall === 'connect';
  return neverConnected
    ? new RetryableError(`could not connect (${code})`)
    : new Error(`no usable answer (${code})`);
}

/** For a promise's `catch`: adds to a refusal what the administrator should do about it. */
export const advising = (adviceFor) => (error) => {
  if (error instanceof PlatformRejection) error.advice ??= adviceFor(error);
  throw error;
};
