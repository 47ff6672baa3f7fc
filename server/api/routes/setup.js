import * as z from 'zod';
import { firstAdministrator, newOrganization } from '../../../rules/admin.js';
import { checkSetupLink, setUp } from '../../services/admin/firstRun.js';
import { open } from '../guard.js';
import { withNoContent } from '../noContent.js';
import { organizationSchema } from '../responses/agents.js';
import { created, noContent } from '../responses/fields.js';

const link = z.object({ token: z.string().max(200) });
const body = link.extend({ organization: newOrganization, administrator: firstAdministrator });

export default function setupRoutes(app, context) {
  app.post(
    '/setup/check',
    { ...open, schema: { body: link, response: noContent } },
    withNoContent((request) => checkSetupLink(context, request.body.token)),
  );

  app.post(
    '/setup',
    { ...open, schema: { body, response: created(organizationSchema) } },
    async (request, reply) => reply.code(201).send(await setUp(context, request.body)),
  );
}
