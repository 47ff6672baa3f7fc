import * as z from 'zod';
import { clientId, idParameter } from '../../../rules/fields.js';
import { passwordChange, passwordForm, profileForm, twoStepForm } from '../../../rules/signIn.js';
import { removePhoto, setPhoto } from '../../services/agents/photos.js';
import * as account from '../../services/agents/profile.js';
import * as twoStep from '../../services/auth/twoStep.js';
import { servingStep } from '../guard.js';
import { withNoContent } from '../noContent.js';
import { shortList } from '../shortLists.js';
import { agentSchema, meSchema } from '../responses/agents.js';
import {
  authenticatorKeySchema,
  deviceSchema,
  passwordChangeSchema,
  recoveryCodesSchema,
  signInStateSchema,
  twoStepStateSchema,
  twoStepTurnedOnSchema,
} from '../responses/auth.js';
import { noContent, ok } from '../responses/fields.js';

const PHOTO_REQUEST_BYTES = 4 * 1024 * 1024;

export default function accountRoutes(app, context) {
  app.get('/me', { schema: { response: ok(meSchema) } }, ({ agent }) =>
    account.describeMe(context, agent),
  );

  app.patch(
    '/me',
    { schema: { body: profileForm, response: ok(agentSchema) } },
    ({ agent, body }) => account.rename(context, agent, body.displayName),
  );

  app.put(
    '/me/photo',
    {
      bodyLimit: PHOTO_REQUEST_BYTES,
      schema: { body: z.object({ base64: z.string() }), response: ok(agentSchema) },
    },
    ({ agent, body }) => setPhoto(context, agent, Buffer.from(body.base64, 'base64')),
  );
  app.delete('/me/photo', { schema: { response: ok(agentSchema) } }, ({ agent }) =>
    removePhoto(context, agent),
  );

  app.post(
    '/me/password',
    {
      ...servingStep('password'),
      schema: {
        body: passwordChange.partial({ password: true }).extend({ clientId: clientId.optional() }),
        response: ok(signInStateSchema),
      },
    },
    ({ agent, body }) => account.changePassword(context, agent, body),
  );

  app.get('/me/password', { schema: { response: ok(passwordChangeSchema) } }, ({ agent }) =>
    account.lastPasswordChange(context, agent),
  );

  app.get('/me/devices', shortList(deviceSchema), ({ agent }) =>
    account.listDevices(context, agent),
  );
  app.delete(
    '/me/devices',
    { schema: { response: noContent } },
    withNoContent(({ agent }) => account.signOutOtherDevices(context, agent)),
  );
  app.delete(
    '/me/devices/:id',
    { schema: { params: idParameter, response: noContent } },
    withNoContent(({ agent, params }) => account.signOutDevice(context, agent, params.id)),
  );

  app.get('/me/two-step', { schema: { response: ok(twoStepStateSchema) } }, ({ agent }) =>
    twoStep.describeTwoStep(context, agent),
  );
  app.post(
    '/me/two-step/key',
    {
      ...servingStep('twoStep'),
      schema: { body: passwordForm.partial(), response: ok(authenticatorKeySchema) },
    },
    ({ agent, body }) => twoStep.startTwoStep(context, agent, body.password),
  );
  app.post(
    '/me/two-step',
    {
      ...servingStep('twoStep'),
      schema: { body: twoStepForm, response: ok(twoStepTurnedOnSchema) },
    },
    ({ agent, body }) => twoStep.confirmTwoStep(context, agent, body.code),
  );
  app.post(
    '/me/two-step/recovery-codes',
    { schema: { body: passwordForm, response: ok(recoveryCodesSchema) } },
    ({ agent, body }) => twoStep.renewRecoveryCodes(context, agent, body.password),
  );
  app.post(
    '/me/two-step/off',
    { schema: { body: passwordForm, response: noContent } },
    withNoContent(({ agent, body }) => twoStep.turnOffTwoStep(context, agent, body.password)),
  );
}
