// How a call to a platform can fail. Any other error means that nobody knows what it did.

/** The platform said no, and would again. The message is its reason. */
export class Refused extends Error {}

/** The platform certainly did not take the call, so making it again cannot double anything. */
export class NotTaken extends Error {
  constructor(message, retryAfterMs) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}

const NEVER_CONNECTED = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT)$|CERT/;

/** Keeps only the code of a network error, because its text can hold an address with a token in it. */
export function networkFault(error) {
  const code = String(error?.code ?? error?.name ?? 'no answer');
  const neverConnected = NEVER_CONNECTED.test(code) || error?.syscall === 'connect';
  return neverConnected
    ? new NotTaken(`could not connect (${code})`)
    : new Error(`no usable answer (${code})`);
}
