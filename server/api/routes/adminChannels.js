import * as z from 'zod';
import { accountName } from '../../../rules/admin.js';
import { channelKinds } from '../../../rules/channels.js';
import { idParameter as params } from '../../../rules/fields.js';
import { approveBusinessOwner, listBusinessOwners } from '../../services/admin/businessOwners.js';
import * as channels from '../../services/admin/channels.js';
import {
  accountWithNotesSchema,
  businessOwnerSchema,
  channelKindsSchema,
  consentSchema,
  reviewedAccountSchema,
  savedAccountSchema,
} from '../responses/admin.js';
import { created, ok } from '../responses/fields.js';
import { shortList } from '../shortLists.js';

const account = z.object({ name: accountName, settings: z.record(z.string(), z.unknown()) });
const newAccount = account.extend({ kind: z.enum(channelKinds) });
const approval = z.object({ owner: z.string().max(64), approved: z.boolean() });

export default function adminChannelRoutes(app, context) {
  app.get('/admin/channel-kinds', { schema: { response: ok(channelKindsSchema) } }, ({ agent }) =>
    channels.describeChannelKinds(context, agent),
  );

  app.get('/admin/channels', shortList(reviewedAccountSchema), ({ agent }) =>
    channels.reviewChannels(context, agent),
  );

  app.post(
    '/admin/channels',
    { schema: { body: newAccount, response: created(savedAccountSchema) } },
    async ({ agent, body }, reply) =>
      reply.code(201).send(await channels.connectChannel(context, agent, body)),
  );

  app.patch(
    '/admin/channels/:id',
    { schema: { params, body: account.partial(), response: ok(savedAccountSchema) } },
    (request) =>
      channels.updateChannel(context, request.agent, { ...request.body, ...request.params }),
  );

  app.delete(
    '/admin/channels/:id',
    { schema: { params, response: ok(accountWithNotesSchema) } },
    (request) => channels.removeChannel(context, request.agent, request.params),
  );

  app.post(
    '/admin/channels/:id/check',
    { schema: { params, response: ok(accountWithNotesSchema) } },
    async (request) => (await channels.checkChannels(context, request.agent, request.params))[0],
  );

  app.post(
    '/admin/channels/:id/consent',
    { schema: { params, response: ok(consentSchema) } },
    (request) => channels.offerChannelConsent(context, request.agent, request.params),
  );

  app.get(
    '/admin/channels/:id/owners',
    shortList(businessOwnerSchema, { params }),
    async (request) => ({
      items: await listBusinessOwners(context, request.agent, request.params),
      nextCursor: null,
    }),
  );

  app.post(
    '/admin/channels/:id/owners',
    { schema: { params, body: approval, response: ok(businessOwnerSchema) } },
    (request) =>
      approveBusinessOwner(context, request.agent, { ...request.body, ...request.params }),
  );
}
