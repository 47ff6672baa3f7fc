import { reportQuery } from '../../../rules/reports.js';
import { translatedExportOptions } from '../../../rules/spreadsheets.js';
import { getPresentLoad, getReport } from '../../services/reports/reports.js';
import { exportReport } from '../../services/spreadsheets/exportReport.js';
import { notJson, ok } from '../responses/fields.js';
import { presentLoadSchema, reportSchema } from '../responses/reports.js';
import { sendFile } from '../sendFile.js';

const exportQuery = reportQuery.extend(translatedExportOptions.shape);

export default function reportRoutes(app, context) {
  app.get(
    '/reports',
    { schema: { querystring: reportQuery, response: ok(reportSchema) } },
    ({ agent, query }) => getReport(context, agent, query),
  );

  app.get('/reports/now', { schema: { response: ok(presentLoadSchema) } }, ({ agent }) =>
    getPresentLoad(context, agent),
  );

  app.get(
    '/reports/export',
    { schema: { querystring: exportQuery, response: notJson } },
    async ({ agent, query }, reply) =>
      sendFile(reply, await exportReport(await getReport(context, agent, query), query)),
  );
}
