import { Api, GrammyError } from 'grammy';
import { networkFault, NotTaken, Refused } from '../outcomes.js';

function botFault(error) {
  if (!(error instanceof GrammyError)) return networkFault(error.error);
  if (error.error_code === 429)
    return new NotTaken(error.description, (error.parameters.retry_after ?? 1) * 1000);
  return error.error_code >= 500 ? new Error(error.description) : new Refused(error.description);
}

/** Runs `use` with the account's Bot API, turning grammy's errors (which can hold the token) into ours. */
export async function callBot({ settings, timeoutMs }, use) {
  const options = {
    apiRoot: settings.apiBase ?? 'https://api.telegram.org',
    timeoutSeconds: timeoutMs / 1000,
  };
  try {
    return await use(new Api(settings.botToken, options));
  } catch (error) {
    throw botFault(error);
  }
}
