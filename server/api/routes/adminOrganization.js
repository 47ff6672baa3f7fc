import { auditFilters, organizationChanges } from '../../../rules/admin.js';
import { pageLimit } from '../../../rules/fields.js';
import { passwordForm } from '../../../rules/signIn.js';
import { readAuditLog } from '../../services/admin/auditLog.js';
import { reviewBackup } from '../../services/admin/backup.js';
import { updateOrganization } from '../../services/admin/organizations.js';
import { confirmPassword } from '../../services/auth/signIn.js';
import { withNoContent } from '../noContent.js';
import { auditEntrySchema, backupSchema } from '../responses/admin.js';
import { organizationSchema } from '../responses/agents.js';
import { noContent, ok, pageOf } from '../responses/fields.js';

export default function adminOrganizationRoutes(app, context) {
  app.post(
    '/admin/password',
    { schema: { body: passwordForm, response: noContent } },
    withNoContent(({ agent, body }) => confirmPassword(context, agent, body.password)),
  );

  app.patch(
    '/admin/organization',
    { schema: { body: organizationChanges, response: ok(organizationSchema) } },
    ({ agent, body }) => updateOrganization(context, agent, body),
  );

  app.get('/admin/backup', { schema: { response: ok(backupSchema) } }, ({ agent }) =>
    reviewBackup(context, agent),
  );

  const querystring = auditFilters.extend({ limit: pageLimit(50) });
  app.get(
    '/admin/audit',
    { schema: { querystring, response: ok(pageOf(auditEntrySchema)) } },
    ({ agent, query }) => readAuditLog(context, agent, query),
  );
}
