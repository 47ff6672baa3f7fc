import * as z from 'zod';
import { idParameter } from '../../../rules/fields.js';
import { passwordChange, passwordForm, profileForm, twoStepForm } from '../../../rules/signIn.js';
import { removePhoto, setPhoto } from '../../services/agentPhotos.js';
import * as account from '../../services/ownAccount.js';
import * as twoStep from '../../services/twoStep.js';
import { servingStep } from '../guard.js';
import { shortList } from '../shortLists.js';

const PHOTO_REQUEST_BYTES = 4 * 1024 * 1024;

const taking = (body, options) => ({ ...options, schema: { body } });

const withNoContent = (act) => async (request, reply) => {
  await act(request);
  return reply.code(204).send();
};

export default function accountRoutes(app, context) {
  app.get('/me', ({ agent }) => account.describeMe(context, agent));

  app.patch('/me', taking(profileForm), ({ agent, body }) =>
    account.rename(context, agent, body.displayName),
  );

  app.put(
    '/me/photo',
    taking(z.object({ base64: z.string() }), { bodyLimit: PHOTO_REQUEST_BYTES }),
    ({ agent, body }) => setPhoto(context, agent, Buffer.from(body.base64, 'base64')),
  );
  app.delete('/me/photo', ({ agent }) => removePhoto(context, agent));

  app.post(
    '/me/password',
    taking(passwordChange.partial({ password: true }), servingStep('password')),
    ({ agent, body }) => account.changePassword(context, agent, body),
  );

  app.get('/me/devices', shortList(), ({ agent }) => account.listDevices(context, agent));
  app.delete(
    '/me/devices',
    withNoContent(({ agent }) => account.signOutOtherDevices(context, agent)),
  );
  app.delete(
    '/me/devices/:id',
    { schema: { params: idParameter } },
    withNoContent(({ agent, params }) => account.signOutDevice(context, agent, params.id)),
  );

  app.get('/me/two-step', ({ agent }) => twoStep.describeTwoStep(context, agent));
  app.post(
    '/me/two-step/key',
    taking(passwordForm.partial(), servingStep('twoStep')),
    ({ agent, body }) => twoStep.startTwoStep(context, agent, body.password),
  );
  app.post('/me/two-step', taking(twoStepForm, servingStep('twoStep')), ({ agent, body }) =>
    twoStep.confirmTwoStep(context, agent, body.code),
  );
  app.post('/me/two-step/recovery-codes', taking(passwordForm), ({ agent, body }) =>
    twoStep.renewRecoveryCodes(context, agent, body.password),
  );
  app.post(
    '/me/two-step/off',
    taking(passwordForm),
    withNoContent(({ agent, body }) => twoStep.turnOffTwoStep(context, agent, body.password)),
  );
}
