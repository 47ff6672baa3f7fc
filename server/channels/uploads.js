import { FormData } from 'undici';
import { RetryableError, PlatformRejection } from './outcomes.js';

/** A multipart body with one file under `name`. Objects go as JSON, as all the platforms ask. */
export function formWith(name, file, fields) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) {
    if (value) form.set(field, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.set(name, file.blob, file.name);
  return form;
}

/** For an upload's `catch`: whatever became of the file, no message has gone yet. */
export function nothingWasSent(error) {
  throw error instanceof PlatformRejection || error instanceof RetryableError
    ? error
    : new RetryableError(error.message);
}
