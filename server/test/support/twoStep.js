import { TOTP } from 'otpauth';
import { PASSWORD } from './shop.js';

/** What an authenticator app shows now for a key. */
export const codeFor = (shop, key) =>
  new TOTP({ secret: key.replaceAll(' ', '') }).generate({ timestamp: shop.now() });

/** Sets two-step up for a signed-in agent, then lets the code that confirmed it go out of date. */
export async function turnOnTwoStep(shop, agent) {
  const { key } = (await agent.post('/me/two-step/key', { password: PASSWORD })).body;
  const { body } = await agent.post('/me/two-step', { code: codeFor(shop, key) });
  shop.passTime(30_000);
  return { key, recoveryCodes: body.recoveryCodes };
}
