import * as z from 'zod';
import { exportOptions, importOptions, MAX_IMPORT_BYTES } from '../../../rules/spreadsheets.js';
import { exportCustomers } from '../../services/spreadsheets/exportCustomers.js';
import { importCustomers } from '../../services/spreadsheets/importCustomers.js';
import { importOutcomeSchema } from '../responses/admin.js';
import { notJson, ok } from '../responses/fields.js';
import { sendFile } from '../sendFile.js';

const importQuery = importOptions.extend({ dryRun: z.stringbool().default(false) });

export default function adminCustomerRoutes(app, context) {
  app.get(
    '/admin/customers/export',
    { schema: { querystring: exportOptions, response: notJson } },
    async ({ agent, query }, reply) =>
      sendFile(reply, await exportCustomers(context, agent, query)),
  );

  app.register(async (uploads) => {
    // The body is the file itself, whatever type it is labelled with.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);
    uploads.post(
      '/admin/customers/import',
      {
        bodyLimit: MAX_IMPORT_BYTES,
        schema: { querystring: importQuery, response: ok(importOutcomeSchema) },
      },
      ({ agent, query, body: bytes = Buffer.alloc(0) }) =>
        importCustomers(context, agent, { ...query, bytes }),
    );
  });
}
